import { useTranslation } from 'react-i18next';
import type { Language } from './index';

// Each in its own language, so that it can be found from the other.
export const LANGUAGES = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
] as const;

/** The language that the app is shown in. */
export const useLanguage = () => useTranslation().i18n.language as Language;
