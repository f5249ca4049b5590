import { NewWebhook, webhooksApi } from '@taxi/domain/api/partners';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { useZodForm } from '@/ui';
import { NewSecretSheet } from '../NewSecretSheet';

export function NewWebhookSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('partners');
  return (
    <NewSecretSheet
      form={useZodForm(NewWebhook, { url: '' })}
      field={{
        name: 'url',
        kind: 'url',
        label: t('webhooks.url'),
        hint: t('webhooks.urlHint'),
        placeholder: 'https://',
      }}
      labels={{ title: t('webhooks.create'), submit: t('webhooks.submit'), secret: t('webhooks.secret') }}
      create={async (body) => (await api(webhooksApi.create, { body })).secret}
      onClose={onClose}
    />
  );
}
