import { Language } from '@taxi/domain/common/fields';
import { useTranslation } from 'react-i18next';

export const useLanguage = (): Language => Language.parse(useTranslation().i18n.language);
