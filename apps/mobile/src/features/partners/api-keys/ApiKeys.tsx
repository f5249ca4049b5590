import { type ApiKey, apiKeysApi } from '@taxi/domain/api/partners';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import { Button, Column, ConfirmButton, EmptyState, Icon, ListRow, QueryPart, Section, toast } from '@/ui';
import { useApiKeys, useIntegrationChange } from '../queries';
import { NewKeySheet } from './NewKeySheet';

function KeyRow({ apiKey: { id, name, createdAt, lastUsedAt } }: { apiKey: ApiKey }) {
  const { t } = useTranslation('partners');
  const format = useFormat();
  const revoke = useIntegrationChange(async () => {
    await api(apiKeysApi.revoke, { params: { id } });
    toast.success(t('keys.revoked'));
  });
  const usage = lastUsedAt ? t('keys.lastUsed', { date: format.date(lastUsedAt) }) : t('keys.neverUsed');
  const named = t('keys.revokeNamed', { name });

  return (
    <ListRow
      leading={<Icon as={KeyRound} color="textMuted" />}
      title={name}
      subtitle={`${t('created', { date: format.date(createdAt) })} · ${usage}`}
      trailing={
        <ConfirmButton
          variant="danger"
          label={t('keys.revoke')}
          aria-label={named}
          question={named}
          consequence={t('keys.revokeMessage')}
          onConfirm={() => revoke.mutateAsync(undefined)}
        />
      }
    />
  );
}

export function ApiKeys() {
  const { t } = useTranslation('partners');
  const keys = useApiKeys();
  const [creating, setCreating] = useState(false);

  return (
    <Section
      title={t('tabs.keys')}
      description={t('keys.description')}
      action={<Button icon={Plus} label={t('keys.create')} onPress={() => setCreating(true)} />}
    >
      <QueryPart query={keys}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={KeyRound} title={t('keys.emptyTitle')} message={t('keys.emptyMessage')} />
          ) : (
            <Column>
              {items.map((apiKey) => (
                <KeyRow key={apiKey.id} apiKey={apiKey} />
              ))}
            </Column>
          )
        }
      </QueryPart>
      {creating && <NewKeySheet onClose={() => setCreating(false)} />}
    </Section>
  );
}
