import type { MailDelivery } from '@taxi/domain/orgs/model';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui';

export function DeliveryTrouble({ delivery }: { delivery?: MailDelivery }) {
  const { t } = useTranslation('team');
  if (!delivery || delivery === 'sent') return null;
  return <Banner tone="warning" message={t(`invite.delivery.${delivery}`)} />;
}
