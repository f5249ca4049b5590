/** Libraries whose native half is played by a file of test/device. Everything else is the real code. */
const DEVICE_LIBRARIES = {
  '@react-native-community/datetimepicker': 'date-picker',
  '@react-native-community/netinfo': 'network',
  'expo-application': 'build',
  'expo-battery': 'battery',
  'expo-crypto': 'crypto',
  'expo-image-manipulator': 'camera',
  'expo-image-picker': 'camera',
  'expo-location': 'gps',
  'expo-notifications': 'notifications',
  'expo-print': 'printer',
  'expo-secure-store': 'keychain',
  'expo-sharing': 'share-sheet',
  'expo-sqlite/kv-store': 'disk',
  'expo-task-manager': 'tasks',
  'react-native-localize': 'locale',
  'react-native-maps': 'maps',
};

const SOURCE_FILES = '\\.[jt]sx?$';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [expoPackages, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/suite.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      [SOURCE_FILES]: [
        '<rootDir>/test/transform.js',
        { babelJest: preset.transform[SOURCE_FILES], platform },
      ],
    },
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
  // A worker that holds the whole app needs more than the default half second to end on a busy machine.
  workerGracefulExitTimeout: 10_000,
  testTimeout: 180_000,
};
