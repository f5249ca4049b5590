import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import english from './assets/native-texts/en.json';
import { version } from './package.json';

// Settings come from `.env`, since Xcode and Android Studio read this file again. See docs/phone.md.
const { SERVER_URL, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE, EAS_PROJECT_ID } = process.env;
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
const server = SERVER_URL ? new URL(SERVER_URL) : undefined;
// Phones hand a web link to an app only over HTTPS.
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

/** expo-task-manager always asks for `fetch`, and Apple refuses a background mode that is not used. */
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    mod.modResults.UIBackgroundModes = (mod.modResults.UIBackgroundModes as string[]).filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupRule = URLResourceValues()
    backupRule.isExcludedFromBackup = true
    try? documents.setResourceValues(backupRule)`;

/** iOS's counterpart of `allowBackup` below. No Expo module can set it, so the app does as it starts. */
const withoutIosBackup: ConfigPlugin = (base) =>
  withAppDelegate(base, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'no-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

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
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: GOOGLE_SERVICES_FILE || undefined,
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
  experiments: {
    baseUrl: WEB_PATH,
    reactCompiler: true,
    // Otherwise, whatever two later downloads share is moved into the first.
    chunking: { mode: 'granular' },
  },
  extra: {
    serverUrl: server?.origin,
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
    ...(EAS_PROJECT_ID && { eas: { projectId: EAS_PROJECT_ID } }),
  },
  plugins: [
    // The web app is split by role instead, in src/shell/downloads, so that no screen waits for its code.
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
    [
      'expo-notifications',
      {
        defaultChannel: 'jobs',
        icon: NOTIFICATION_ICON,
        color: YELLOW,
        sounds: ['./assets/sounds/new_job.wav'],
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BLACK }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['react-native-localize', { locales: ['en', 'es'] }],
    '@react-native-community/datetimepicker',
  ],
};

// Changes that are added first run last, after those of the libraries.
export default withoutBackgroundFetch(withoutIosBackup(config));
