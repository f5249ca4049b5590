import { authApi } from '@taxi/domain/api/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { api } from '@/sync/device';
import { hasCode } from '@taxi/client/http/api-error';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/form/fields';
import { useSubmit, useZodForm } from '@/ui/form/use-zod-form';
import { Column } from '@/ui/layout/stacks';
import { useLayout } from '@/ui/theme/theme';
import { awaitCode } from './awaited-code';

export function EmailForm({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { isDesk } = useLayout();
  const form = useZodForm(authApi.requestCode.body, { email });
  // The codes already mailed to it still work.
  const [limitedAddress, setLimitedAddress] = useState<string | null>(null);
  const { submit, isSubmitting, field } = useSubmit(
    form,
    async (typed) => {
      setLimitedAddress(null);
      const { delivery } = await api(authApi.requestCode, { body: { ...typed, language } }).catch(
        (error: unknown) => {
          if (hasCode(error, 'rate_limited')) setLimitedAddress(typed.email);
          throw error;
        },
      );
      if (delivery === 'refused') form.setError('email', { message: t('code.refused', typed) });
      else awaitCode(typed.email, delivery);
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
      {limitedAddress && <Button label={t('email.haveCode')} onPress={() => awaitCode(limitedAddress)} />}
    </Column>
  );
}
