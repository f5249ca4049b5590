import { authApi } from '@taxi/domain/api/auth';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { api } from '@/sync';
import { Button, Column, TextField, useLayout, useSubmit, useZodForm } from '@/ui';

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { isDesk } = useLayout();
  const form = useZodForm(authApi.requestCode.body, { email });
  const { submit, isSubmitting, field } = useSubmit(
    form,
    async (typed) => {
      await api(authApi.requestCode, { body: { ...typed, language } });
      onSent(typed.email);
    },
    { rate_limited: 'email' },
  );
  return (
    <Column gap="lg">
      <TextField
        {...field('email')}
        kind="email"
        label={t('email.label')}
        autoComplete="email"
        autoFocus={isDesk}
        enterKeyHint="send"
      />
      <Button
        variant="primary"
        size="large"
        label={t('email.send')}
        loading={isSubmitting}
        onPress={submit}
      />
    </Column>
  );
}
