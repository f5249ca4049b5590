import type { PassengerLanguage } from '@taxi/domain/tracking/languages';
import { en, type Texts } from './en';
import { es } from './es';

export type { Texts };

/** To keep the page light, the last three read as English until `loadTexts` has fetched them. */
export const TEXTS: Record<PassengerLanguage, Texts> = { en, es, fr: en, de: en, pt: en };

const FETCHED: Partial<Record<PassengerLanguage, () => Promise<Partial<typeof TEXTS>>>> = {
  fr: () => import('./fr'),
  de: () => import('./de'),
  pt: () => import('./pt'),
};

/** Answers with the language that can be shown, which is English if the connection failed. */
export async function loadTexts(language: PassengerLanguage): Promise<PassengerLanguage> {
  try {
    Object.assign(TEXTS, await FETCHED[language]?.());
    return language;
  } catch {
    return 'en';
  }
}
