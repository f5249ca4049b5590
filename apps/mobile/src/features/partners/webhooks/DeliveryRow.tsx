import { type Webhook, type WebhookDelivery, webhooksApi } from '@taxi/domain/api/partners';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { api } from '@/sync';
import {
  Badge,
  Button,
  IconButton,
  ListRow,
  makeStyles,
  Row,
  Text,
  toast,
  toastError,
  useLayout,
  useNow,
} from '@/ui';
import { useIntegrationChange } from '../queries';

const TONES = { pending: 'warning', delivered: 'success', failed: 'danger' } as const;

export function DeliveryRow({ webhook, delivery }: { webhook: Webhook; delivery: WebhookDelivery }) {
  const { t } = useTranslation('partners');
  const format = useFormat();
  const now = useNow();
  const styles = useStyles();
  const { isDesk } = useLayout();
  const resend = useIntegrationChange(async () => {
    await api(webhooksApi.resend, { params: { id: webhook.id, deliveryId: delivery.id } });
    toast.info(t('log.resent'));
  });

  const { type, caseRef, state, attempts, failure, nextAttemptAt } = delivery;
  const time = format.when(delivery.createdAt, now);
  const outcome = [
    failure && t(`log.failure.${failure}`, { status: String(delivery.responseStatus) }),
    attempts > 1 && t('log.attempts', { count: attempts }),
    failure && nextAttemptAt && t('log.nextAttempt', { time: format.when(nextAttemptAt, now) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const badge = <Badge tone={TONES[state]} label={t(`log.state.${state}`)} />;
  const resendProps = {
    icon: RotateCw,
    label: t('log.resend'),
    'aria-label': t('log.resendNamed', { type, caseRef }),
    disabled: !webhook.active || resend.isPending,
    onPress: () => resend.mutate(undefined, { onError: toastError }),
  };

  if (!isDesk) {
    return (
      <ListRow
        title={type}
        subtitle={[[time, caseRef].filter(Boolean).join(' · '), outcome].filter(Boolean).join('\n')}
        trailing={
          <Row>
            {badge}
            <IconButton {...resendProps} />
          </Row>
        }
      />
    );
  }
  return (
    <Row gap="lg" style={styles.row}>
      <Text variant="bodyStrong" style={styles.time}>
        {time}
      </Text>
      <Text variant="bodyStrong" style={styles.name}>
        {type}
      </Text>
      <Text selectable style={styles.name}>
        {caseRef}
      </Text>
      <Text variant="small" color="textMuted" style={styles.outcome}>
        {outcome}
      </Text>
      <Row style={styles.state}>{badge}</Row>
      <Button variant="ghost" {...resendProps} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
  time: { width: 120, fontVariant: ['tabular-nums'] },
  name: { flex: 2 },
  outcome: { flex: 3 },
  state: { width: 84 },
}));
