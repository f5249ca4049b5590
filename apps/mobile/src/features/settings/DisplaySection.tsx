import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { LanguageChoice } from '@/features/auth';
import { ChipGroup, Field, Section } from '@/ui';
import { setPreferences, usePreferences } from '@/ui/theme/preferences';

const THEMES = [
  { value: 'system', icon: SunMoon },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function DisplaySection() {
  const { t } = useTranslation(['settings', 'auth']);
  const current = usePreferences((preferences) => preferences.theme);
  return (
    <Section title={t('display.title')}>
      <Field label={t('auth:language')}>
        <LanguageChoice />
      </Field>
      <Field label={t('display.theme')}>
        <ChipGroup
          label={t('display.theme')}
          options={THEMES.map((option) => ({ ...option, label: t(`display.${option.value}`) }))}
          value={current}
          onChange={(theme) => setPreferences({ theme })}
        />
      </Field>
    </Section>
  );
}
