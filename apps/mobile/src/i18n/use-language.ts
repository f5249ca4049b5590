import { useTranslation } from 'react-i18next';
import type { Language } from './index';

/** The language that the app is shown in. */
export const useLanguage = () => useTranslation().i18n.language as Language;
