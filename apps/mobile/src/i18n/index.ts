import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const catalogues = { en, es };
export type Language = keyof typeof catalogues;

/** Components use `useTranslation(namespace)`; other code calls `i18n.t('namespace:key')`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, es: { ...es } },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});
