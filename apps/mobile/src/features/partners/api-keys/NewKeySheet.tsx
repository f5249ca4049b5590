import { apiKeysApi, NewApiKey } from '@taxi/domain/api/partners';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { useZodForm } from '@/ui';
import { NewSecretSheet } from '../NewSecretSheet';

export function NewKeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('partners');
  return (
    <NewSecretSheet
      form={useZodForm(NewApiKey, { name: '' })}
      field={{ name: 'name', label: t('keys.name'), hint: t('keys.nameHint') }}
      labels={{ title: t('keys.create'), submit: t('keys.submit'), secret: t('keys.secret') }}
      create={async (body) => (await api(apiKeysApi.create, { body })).key}
      onClose={onClose}
    />
  );
}
