import type { Instant } from '@taxi/domain/common/time';
import { clocksAgree, pickupTimeZone, zoneName } from '@taxi/domain/common/zones';
import type { Job } from '@taxi/domain/jobs/model';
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

function formatsIn(timeZone: string, isNamed = false) {
  const { language } = settings.getState();
  const key = `${language} ${timeZone} ${isNamed}`;
  let formats = built.get(key);
  if (!formats) {
    const note = isNamed ? zoneName(timeZone, language === 'es' ? 'es' : 'en') : undefined;
    formats = createFormats(localeFor(language), timeZone, i18n.getFixedT(language), note);
    built.set(key, formats);
  }
  return formats;
}

export const currentFormats = () => formatsIn(settings.getState().timeZone);

/** Dates, numbers and euros in the user's language and the device's time zone. */
export const useFormat = () => useStore(settings, currentFormats);

/** The same on another zone's clock, which is named if it differs from the device's at that instant. */
export const useFormatIn = (zone: string | null | undefined, at: Instant) =>
  useStore(settings, ({ timeZone }) =>
    formatsIn(zone ?? timeZone, !clocksAgree(zone ?? timeZone, timeZone, at)),
  );

/** A job's times are its pickup's. */
export const useJobFormat = (job: Job) => useFormatIn(pickupTimeZone(job), job.scheduledAt);
