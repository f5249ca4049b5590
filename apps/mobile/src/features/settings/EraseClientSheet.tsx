import { useMutation } from '@tanstack/react-query';
import { privacyApi, type ClientErasure } from '@taxi/domain/api/privacy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryClient, useMember } from '@/sync';
import { ConfirmSheet, FormSheet, TextField, toast, toastError, useSubmit, useZodForm } from '@/ui';

/** Finds a client's ended jobs by phone number, says what would go, and erases it once confirmed. */
export function EraseClientSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const { role } = useMember();
  const [found, setFound] = useState<(ClientErasure & { clientPhone: string }) | null>(null);
  const form = useZodForm(privacyApi.eraseClient.body, { clientPhone: '' });
  const { submit, field } = useSubmit(form, async ({ clientPhone }) => {
    const preview = await api(privacyApi.eraseClient, { body: { clientPhone, preview: true } });
    if (preview.endedJobs > 0) setFound({ ...preview, clientPhone });
    else
      form.setError('clientPhone', {
        message: t(preview.openJobs > 0 ? 'erase.onlyOpen' : 'erase.nothingFound'),
      });
  });
  const erase = useMutation({
    mutationFn: (clientPhone: string) => api(privacyApi.eraseClient, { body: { clientPhone } }),
    onSuccess({ endedJobs }) {
      void queryClient.invalidateQueries();
      toast.success(t('erase.done', { count: endedJobs }));
      onClose();
    },
    onError: toastError,
  });

  if (found) {
    const consequences = [
      t('erase.consequence', { count: found.endedJobs }),
      role === 'operator' && t('erase.forProviders'),
      found.openJobs > 0 && t('erase.openJobs', { count: found.openJobs }),
      t('erase.stays'),
      found.keptByCompany > 0 && t('erase.keptByCompany', { count: found.keptByCompany }),
    ];
    return (
      <ConfirmSheet
        destructive
        title={t('erase.question', { names: found.clientNames.join(', ') })}
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel={t('erase.confirm')}
        loading={erase.isPending}
        onConfirm={() => erase.mutate(found.clientPhone)}
        onClose={onClose}
      />
    );
  }

  return (
    <FormSheet
      control={form.control}
      title={t('erase.title')}
      submitLabel={t('erase.find')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        {...field('clientPhone')}
        kind="phone"
        label={t('erase.phone')}
        hint={t('erase.hint')}
        autoFocus
      />
    </FormSheet>
  );
}
