export const getLocales = () => [
  { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false },
];
export const getTimeZone = () => 'Europe/Madrid';
