// Browsers also name those that they descend from, so the more particular come first.
const BROWSERS = {
  Edge: /Edg(e|A|iOS)?\//,
  Opera: /OPR\//,
  Samsung: /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
// The phone apps send their HTTP library's name and nothing else.
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  iOS: /CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const firstMatch = (names: Record<string, RegExp>, userAgent: string) =>
  Object.entries(names).find(([, pattern]) => pattern.test(userAgent))?.[0];

/** "Chrome · Windows", or the empty string when the user agent tells nothing. */
export const deviceName = (userAgent: string) =>
  [firstMatch(BROWSERS, userAgent), firstMatch(SYSTEMS, userAgent)].filter(Boolean).join(' · ');
