import type { Language } from '@taxi/domain/common/fields';
import type { Instant } from '@taxi/domain/common/time';
import { link } from './link';
import { recall, remember } from './remembered';
import { createStore } from './store';
import { en } from './texts/en';
import { es } from './texts/es';

const TEXTS = { en, es };
const LOCALES = { en: 'en-GB', es: 'es-ES' };

const choice = createStore({ language: recall<Language>('language') });

export function chooseLanguage(language: Language) {
  choice.set({ language });
  remember('language', language);
}

/** In the language chosen on this phone, or else the one that the company has noted for the provider. */
export function useWords() {
  const [chosen, noted] = [choice.use().language, link.use().sender?.language];
  const language = chosen ?? noted ?? (navigator.language.startsWith('en') ? 'en' : 'es');
  const locale = LOCALES[language];
  return {
    language,
    texts: TEXTS[language],
    euros: (amount: number) => amount.toLocaleString(locale, { style: 'currency', currency: 'EUR' }),
    km: (km: number) => `${km.toLocaleString(locale, { maximumFractionDigits: 1 })} km`,
    time: (at: Instant, timeZone: string) =>
      new Date(at).toLocaleTimeString(locale, { timeZone, hour: '2-digit', minute: '2-digit' }),
    day: (at: Instant, timeZone: string) =>
      new Date(at).toLocaleDateString(locale, { timeZone, weekday: 'short', day: 'numeric', month: 'short' }),
  };
}
