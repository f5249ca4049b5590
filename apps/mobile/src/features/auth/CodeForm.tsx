import { useMutation } from '@tanstack/react-query';
import { authApi } from '@taxi/domain/api/auth';
import { Code, CODE_LENGTH } from '@taxi/domain/common/fields';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { api, session } from '@/sync/device';
import { Button } from '@/ui/controls/Button';
import { toastError } from '@/ui/feedback/toast-error';
import { toast } from '@/ui/feedback/toaster';
import { TextField } from '@/ui/form/fields';
import { useSubmit, useZodForm } from '@/ui/form/use-zod-form';
import { Column } from '@/ui/layout/stacks';
import { makeStyles } from '@/ui/theme/theme';
import { awaitCode, stopAwaitingCode } from './awaited-code';

export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const language = useLanguage();
  const form = useZodForm(authApi.signIn.body, { email, code: '', language });
  const { submit, isSubmitting, field } = useSubmit(
    form,
    async (body) => {
      await session.signIn((await api(authApi.signIn, { body })).token);
      stopAwaitingCode();
    },
    { wrong_code: 'code', rate_limited: 'code' },
  );
  const resend = useMutation({
    mutationFn: () => api(authApi.requestCode, { body: { email, language } }),
    onSuccess: ({ delivery }) => {
      form.resetField('code');
      awaitCode(email, delivery);
      if (delivery === 'sent') toast.success(t('code.resent'));
    },
    onError: toastError,
  });

  function handleTyping(code: string) {
    form.setValue('code', code);
    form.clearErrors('code');
    if (Code.safeParse(code).data?.length === CODE_LENGTH) submit();
  }

  return (
    <Column gap="lg">
      <TextField
        {...field('code')}
        kind="code"
        label={t('code.label')}
        hint={t('code.hint')}
        autoComplete="one-time-code"
        autoFocus
        onChangeText={handleTyping}
        style={styles.code}
      />
      <Button
        variant="primary"
        size="large"
        label={t('code.signIn')}
        loading={isSubmitting}
        onPress={submit}
      />
      <Button label={t('code.resend')} loading={resend.isPending} onPress={() => resend.mutate()} />
    </Column>
  );
}

const useStyles = makeStyles(({ type }) => ({
  code: {
    minHeight: 56,
    fontFamily: type.title.fontFamily,
    fontSize: 26,
    letterSpacing: 6,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
}));
