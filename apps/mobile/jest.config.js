/** Libraries whose native half is played by a file of test/device. Everything else is the real code. */
const DEVICE_LIBRARIES = {
  '@react-native-community/datetimepicker': 'date-picker',
  '@react-native-community/netinfo': 'network',
  'expo-battery': 'battery',
  'expo-crypto': 'crypto',
  'expo-image-manipulator': 'camera',
  'expo-image-picker': 'camera',
  'expo-location': 'gps',
  'expo-notifications': 'notifications',
  'expo-print': 'printer',
  'expo-secure-store': 'keychain',
  'expo-sqlite/kv-store': 'disk',
  'expo-task-manager': 'tasks',
  'react-native-localize': 'locale',
  'react-native-maps': 'maps',
};

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [expoPackages, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [
      expoPackages.replace('(?!(', '(?!(@shopify/flash-list|nanoid|sonner-native|'),
      ...neverTransformed,
    ],
    moduleNameMapper: {
      ...Object.fromEntries(
        Object.entries(DEVICE_LIBRARIES).map(([name, file]) => [
          `^${name}$`,
          `<rootDir>/test/device/${file}`,
        ]),
      ),
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  maxWorkers: 2,
  testTimeout: 180_000,
};
