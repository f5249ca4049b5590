import { useTranslation } from 'react-i18next';
import { LANGUAGES, useLanguage } from '@/i18n/use-language';
import type { Language } from '@/i18n';
import { currentMe } from '@/sync/device';
import { updateMe } from '@/sync/session/commands';
import { ChipGroup } from '@/ui/controls/Chip';
import { toastError } from '@/ui/feedback/toast-error';
import { setPreferences } from '@/ui/theme/preferences';

/** The account keeps the language too, since mail and push messages are written in it. */
async function choose(language: Language) {
  if (currentMe()) await updateMe({ language });
  setPreferences({ language });
}

export function LanguageChoice() {
  const { t } = useTranslation('auth');
  return (
    <ChipGroup
      label={t('language')}
      options={LANGUAGES}
      value={useLanguage()}
      onChange={(language) => void choose(language).catch(toastError)}
    />
  );
}
