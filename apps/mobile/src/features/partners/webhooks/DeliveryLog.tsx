import { type Webhook, WebhookDelivery } from '@taxi/domain/api/partners';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Column, EmptyState, QueryPart, Section } from '@/ui';
import { useDeliveries } from '../queries';
import { DeliveryRow } from './DeliveryRow';

export function DeliveryLog({ webhook }: { webhook: Webhook }) {
  const { t } = useTranslation('partners');
  const [state, setState] = useState<WebhookDelivery['state']>();
  const log = useDeliveries(webhook.id, state);
  const filters = [undefined, ...WebhookDelivery.shape.state.options].map((value) => ({
    value,
    label: value ? t(`log.state.${value}`) : t('log.all'),
  }));

  return (
    <Section title={t('log.title')} description={t('log.description')}>
      <ChipGroup layout="bar" label={t('log.title')} options={filters} value={state} onChange={setState} />
      <QueryPart query={log}>
        {(deliveries) =>
          deliveries.length === 0 ? (
            <EmptyState icon={Send} title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
          ) : (
            <Column>
              {deliveries.map((delivery) => (
                <DeliveryRow key={delivery.id} webhook={webhook} delivery={delivery} />
              ))}
            </Column>
          )
        }
      </QueryPart>
      {log.hasNextPage && (
        <Button label={t('log.more')} loading={log.isFetchingNextPage} onPress={() => log.fetchNextPage()} />
      )}
    </Section>
  );
}
