import { type Webhook, type WebhookDelivery, webhooksApi } from '@taxi/domain/api/partners';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import { Badge, Button, IconButton, ListRow, Row, toast, toastError, useLayout, useNow } from '@/ui';
import { useIntegrationChange } from '../queries';

const TONES = { pending: 'warning', delivered: 'success', failed: 'danger' } as const;

export function DeliveryRow({ webhook, delivery }: { webhook: Webhook; delivery: WebhookDelivery }) {
  const { t } = useTranslation('partners');
  const format = useFormat();
  const now = useNow();
  const ResendButton = useLayout().isWide ? Button : IconButton;
  const resend = useIntegrationChange(async () => {
    await api(webhooksApi.resend, { params: { id: webhook.id, deliveryId: delivery.id } });
    toast.info(t('log.resent'));
  });

  const { type, caseRef, state, attempts, failure, nextAttemptAt } = delivery;
  const facts = [
    format.when(delivery.createdAt, now),
    caseRef,
    failure && t(`log.failure.${failure}`, { status: String(delivery.responseStatus) }),
    attempts > 1 && t('log.attempts', { count: attempts }),
    failure && nextAttemptAt && t('log.nextAttempt', { time: format.when(nextAttemptAt, now) }),
  ];

  return (
    <ListRow
      title={type}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        <Row>
          <Badge tone={TONES[state]} label={t(`log.state.${state}`)} />
          <ResendButton
            icon={RotateCw}
            label={t('log.resend')}
            aria-label={t('log.resendNamed', { type, caseRef })}
            disabled={!webhook.active || resend.isPending}
            onPress={() => resend.mutate(undefined, { onError: toastError })}
          />
        </Row>
      }
    />
  );
}
