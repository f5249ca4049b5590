/** Passengers are often visitors, so they are spoken to in more languages than the app has. Each by its own name. */
export const PASSENGER_LANGUAGES = {
  es: 'Español',
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
} as const;
export type PassengerLanguage = keyof typeof PASSENGER_LANGUAGES;

const isSpoken = (code: string): code is PassengerLanguage => code in PASSENGER_LANGUAGES;

/** Whoever reads Catalan, Galician or Basque is better served in Spanish than in English. */
export const preferredLanguage = (tags: readonly string[]): PassengerLanguage =>
  tags
    .map((tag) =>
      tag
        .toLowerCase()
        .replace(/[-_].*/, '')
        .replace(/^(ca|gl|eu)$/, 'es'),
    )
    .find(isSpoken) ?? 'en';

const CALLING_CODES: [PassengerLanguage, RegExp][] = [
  ['es', /^\+(34|376|5[1-46-8]|50[2-7]|59[1358])/],
  ['fr', /^\+(33|352|377|21[236])/],
  ['de', /^\+(49|43|423)/],
  ['pt', /^\+(351|55|238|244|258)/],
];

/** A text has only the number to go by. A country of several languages, such as Belgium, gets English. */
export const languageOfNumber = (international: string): PassengerLanguage =>
  CALLING_CODES.find(([, codes]) => codes.test(international))?.[0] ?? 'en';
