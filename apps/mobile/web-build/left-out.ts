// Metro keeps every module that a library's index names. These are bundled empty, since the app never uses them.

const EVERYWHERE = [
  // zod's messages, in some fifty languages. The app words every error itself.
  /\/zod\/v4\/locales\/index\./,
];

const ON_THE_WEB = [
  /\/zod\/v4\/\w+\/(compile|serialize|deserialize|from-json-schema)\./,
  /\/react-i18next\/dist\/es\/(Icu)?Trans(WithoutContext)?\./,
  // Lists are FlashLists.
  /\/react-native-web\/dist\/exports\/(FlatList|SectionList|VirtualizedList|CheckBox|Picker|ProgressBar)\//,
  /\/react-native-web\/dist\/.*\/Animated(Flat|Section)List\./,
  // The shell has its own stack and its own fallbacks.
  /\/expo-router\/build\/(views\/(ErrorBoundary|Sitemap)\.|layouts\/experimental-stack\/|.*\/NativeStackView\.)/,
];

/** The Inbox imports the tabs by their own path, which puts them in the office's download. */
const isRoutersOwnTabs = (file: string, importer: string) =>
  file.endsWith('/expo-router/build/layouts/Tabs.js') && importer.endsWith('/expo-router/build/exports.js');

export function isLeftOut(filePath: string, importerPath: string, platform: string | null) {
  const [file, importer] = [filePath.replaceAll('\\', '/'), importerPath.replaceAll('\\', '/')];
  const isIn = (patterns: RegExp[]) => patterns.some((pattern) => pattern.test(file));
  return isIn(EVERYWHERE) || (platform === 'web' && (isIn(ON_THE_WEB) || isRoutersOwnTabs(file, importer)));
}
