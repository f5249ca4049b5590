import { useTranslation } from 'react-i18next';
import { getLocales, getTimeZone } from 'react-native-localize';
import { createFormats, type Formats } from './formats';
import { i18n } from './index';

// Building Intl formatters is slow, and every row of a list asks for them.
const formatsByLanguage = new Map<string, Formats>();

/** The device's own variety of the language, such as es-MX, or else the European one. */
function localeFor(language: string) {
  const regional = getLocales().find(({ languageCode }) => languageCode === language);
  return regional?.languageTag ?? (language === 'es' ? 'es-ES' : 'en-GB');
}

export function formatsFor(language: string) {
  const formats =
    formatsByLanguage.get(language) ??
    createFormats(localeFor(language), getTimeZone(), i18n.getFixedT(language));
  formatsByLanguage.set(language, formats);
  return formats;
}

/** Dates, numbers and euros in the user's language and the device's time zone. */
export function useFormat() {
  return formatsFor(useTranslation().i18n.language);
}
