import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type * as en from './en';
import { firstTexts } from './first-texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Language = keyof typeof firstTexts;

/** Components use `useTranslation(namespace)`; other code calls `i18n.t('namespace:key')`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: firstTexts,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});
