import { useMutation } from '@tanstack/react-query';
import { linksApi } from '@taxi/domain/api/orgs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { ConfirmSheet, FormSheet, TextField, toast, toastError, useSubmit, useZodForm } from '@/ui';
import { refresh } from './queries';

/** Takes a provider's link code, shows whose it is, and links once that is confirmed. */
export function LinkSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('team');
  const [found, setFound] = useState<{ code: string; name: string } | null>(null);
  const form = useZodForm(linksApi.preview.query, { code: '' });
  const { submit, field } = useSubmit(
    form,
    async (query) => setFound({ ...query, name: (await api(linksApi.preview, { query })).providerName }),
    { invalid_link_code: 'code' },
  );
  const link = useMutation({
    mutationFn: (code: string) => api(linksApi.create, { body: { code } }),
    async onSuccess({ providerName }) {
      await refresh('links');
      toast.success(t('links.linked', { name: providerName }));
      onClose();
    },
    onError: toastError,
  });

  if (found) {
    return (
      <ConfirmSheet
        title={t('links.confirmQuestion', { name: found.name })}
        message={t('links.confirmConsequence')}
        confirmLabel={t('links.confirm')}
        loading={link.isPending}
        onConfirm={() => link.mutate(found.code)}
        onClose={onClose}
      />
    );
  }

  return (
    <FormSheet
      control={form.control}
      title={t('links.add')}
      submitLabel={t('links.find')}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        {...field('code')}
        kind="code"
        label={t('links.code')}
        hint={t('links.noProvidersHint')}
        autoFocus
      />
    </FormSheet>
  );
}
