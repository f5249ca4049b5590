import Plus from 'lucide-react-native/icons/plus';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Badge, Button, Column, EmptyState, Icon, ListRow, QueryPart, Section } from '@/ui';
import { useWebhooks } from '../queries';
import { NewWebhookSheet } from './NewWebhookSheet';

export function Webhooks() {
  const { t } = useTranslation('partners');
  const format = useFormat();
  const webhooks = useWebhooks();
  const [creating, setCreating] = useState(false);

  return (
    <Section
      title={t('tabs.webhooks')}
      description={t('webhooks.description')}
      action={<Button icon={Plus} label={t('webhooks.create')} onPress={() => setCreating(true)} />}
    >
      <QueryPart query={webhooks}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={WebhookIcon}
              title={t('webhooks.emptyTitle')}
              message={t('webhooks.emptyMessage')}
            />
          ) : (
            <Column>
              {items.map(({ id, url, active, createdAt }) => (
                <ListRow
                  key={id}
                  href={`/integrations/webhooks/${id}`}
                  leading={<Icon as={WebhookIcon} color="textMuted" />}
                  title={url}
                  subtitle={t('created', { date: format.date(createdAt) })}
                  trailing={!active && <Badge tone="warning" label={t('webhooks.paused')} />}
                />
              ))}
            </Column>
          )
        }
      </QueryPart>
      {creating && <NewWebhookSheet onClose={() => setCreating(false)} />}
    </Section>
  );
}
