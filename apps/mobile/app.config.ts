import type { ExpoConfig } from 'expo/config';
import english from './assets/native-texts/en.json';

const {
  APP_ID = 'es.taxidispatch.app',
  SERVER_URL,
  GOOGLE_MAPS_API_KEY,
  GOOGLE_SERVICES_FILE,
  APNS_ENVIRONMENT,
} = process.env;

const config: ExpoConfig = {
  name: 'Taxi Dispatch',
  slug: 'taxi-dispatch',
  scheme: 'taxidispatch',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/native-texts/en.json', es: './assets/native-texts/es.json' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID, googleServicesFile: GOOGLE_SERVICES_FILE },
  web: { output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { serverUrl: SERVER_URL, hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    // A lazily loaded screen would be blank when first opened offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { defaultChannel: 'jobs', mode: APNS_ENVIRONMENT }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['react-native-localize', { locales: ['en', 'es'] }],
  ],
};

export default config;
