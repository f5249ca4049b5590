import { getLocales } from 'react-native-localize';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { getTimeZone } from '@/platform/time-zone';
import { createFormats, type Formats } from './formats';
import { i18n } from './index';

const readSettings = () => ({ language: i18n.language, timeZone: getTimeZone() });
const settings = createStore(readSettings);

/** Takes up a change of language or of the device's time zone. */
export const refreshFormats = () => settings.setState(readSettings());
i18n.on('languageChanged', refreshFormats);

// Building Intl formatters is slow, and every row of a list asks for them.
const built = new Map<string, Formats>();

/** The device's own variety of the language, such as es-MX, or else the European one. */
function localeFor(language: string) {
  const regional = getLocales().find(({ languageCode }) => languageCode === language);
  return regional?.languageTag ?? (language === 'es' ? 'es-ES' : 'en-GB');
}

export function currentFormats() {
  const { language, timeZone } = settings.getState();
  const key = `${language} ${timeZone}`;
  const formats = built.get(key) ?? createFormats(localeFor(language), timeZone, i18n.getFixedT(language));
  built.set(key, formats);
  return formats;
}

/** Dates, numbers and euros in the user's language and the device's time zone. */
export const useFormat = () => useStore(settings, currentFormats);
