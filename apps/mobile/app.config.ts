import type { ExpoConfig } from 'expo/config';
import english from './assets/native-texts/en.json';
import { version } from './package.json';

// docs/phone.md explains these settings.
const { SERVER_URL, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE } = process.env;
const appId = process.env.APP_ID || 'es.taxidispatch.app';
const buildNumber = process.env.BUILD_NUMBER || '1';

// From src/ui/theme/tokens.ts, which Expo cannot load while it reads this file.
const YELLOW = '#FFCB05';
const BLACK = '#0B0B0A';
const WEB_PATH = '/app';
const NOTIFICATION_ICON = './assets/icons/notification.png';

if (SERVER_URL && !/^https?:\/\/[^/]/.test(SERVER_URL)) {
  throw new Error(`SERVER_URL must be an address such as https://taxi.example.com, not "${SERVER_URL}".`);
}
// Phones hand a web link to an app only over HTTPS.
const linkHosts = SERVER_URL?.startsWith('https:') ? [new URL(SERVER_URL).hostname] : [];

const config: ExpoConfig = {
  name: 'Taxi Dispatch',
  slug: 'taxi-dispatch',
  scheme: 'taxidispatch',
  version,
  icon: './assets/icons/app.png',
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/native-texts/en.json', es: './assets/native-texts/es.json' },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: BLACK,
    },
    // The cache holds passengers' names, and a restored queue would be sent from a second phone.
    allowBackup: false,
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: `${WEB_PATH}/` }],
    })),
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  experiments: { baseUrl: WEB_PATH, reactCompiler: true },
  extra: { serverUrl: SERVER_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    // A lazily loaded screen would be blank when first opened offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: english.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { defaultChannel: 'jobs', icon: NOTIFICATION_ICON, color: YELLOW }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BLACK }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['react-native-localize', { locales: ['en', 'es'] }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
