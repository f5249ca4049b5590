/** In a browser, react-native-localize keeps its first answer for good. */
export const getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
