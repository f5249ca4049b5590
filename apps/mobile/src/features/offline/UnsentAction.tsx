import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { dismissParked, now, type QueuedAction, type TypedCompletion } from '@/sync';
import { Banner, Button, Column, Fact, makeStyles, RouteLine, Row, Text, toastError } from '@/ui';

/** One tap or form that has not been applied: what it was, what was typed, and what becomes of it. */
export function UnsentAction({ action }: { action: QueuedAction }) {
  const { t } = useTranslation(['sync', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const { job, intent, at } = action;
  const name =
    intent.kind === 'step'
      ? t(`common:status.${intent.toStatus}`)
      : intent.kind === 'undo'
        ? t('notSent.undo', { step: t(`common:status.${intent.step}`) })
        : t(intent.kind === 'completion' ? 'notSent.completion' : 'notSent.noShow');
  return (
    <Column role="listitem" gap="md" style={styles.action}>
      <Column>
        <Row wrap gap="md" align="baseline">
          <Text variant="figure">{format.when(at, now())}</Text>
          <Text variant="heading" level={2}>
            {name}
          </Text>
        </Row>
        {!!job.caseRef && (
          <Text variant="small" color="textMuted">
            {t('notSent.caseRef', { caseRef: job.caseRef })}
          </Text>
        )}
      </Column>
      <RouteLine from={job.pickupAddress} to={job.destAddress} />
      {intent.kind === 'completion' && <TypedFigures completion={intent.completion} />}
      {intent.kind === 'no_show' && !!intent.reason && (
        <Fact label={t('notSent.notes')}>{intent.reason}</Fact>
      )}
      <Fate action={action} />
    </Column>
  );
}

function TypedFigures({ completion }: { completion: TypedCompletion }) {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  const format = useFormat();
  return (
    <>
      <Row wrap gap="lg" align="flex-start">
        <Fact label={t('dropoffAt')}>{format.when(completion.dropoffAt, now())}</Fact>
        <Fact label={t('distanceKm')}>{`${format.number(completion.distanceKm)} km`}</Fact>
        <Fact label={t('waitingMin')}>{format.duration(completion.waitingMin)}</Fact>
        <Fact label={t('tollsEur')}>{format.euros(completion.tollsEur)}</Fact>
        <Fact label={t('fareEur')}>{format.euros(completion.fareEur)}</Fact>
      </Row>
      <Fact label={t('signedBy')}>{completion.signedBy}</Fact>
      {!!completion.notes && <Fact label={t('notes')}>{completion.notes}</Fact>}
    </>
  );
}

function Fate({ action: { id, job, state } }: { action: QueuedAction }) {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  switch (state.is) {
    case 'pending':
      return <Banner tone="neutral" icon={Clock} message={t('waiting')} />;
    case 'refused':
      return (
        <Banner
          tone="danger"
          message={t('refused')}
          action={<Button variant="secondary" label={t('correct')} href={`/jobs/${job.id}/completion`} />}
        />
      );
    case 'parked': {
      const dismiss = () => void dismissParked(id).catch(toastError);
      return (
        <Banner
          tone="warning"
          title={t(`reason.${state.reason}`)}
          message={t(`report.${state.report}`)}
          action={
            state.report !== 'due' && <Button variant="secondary" label={t('dismiss')} onPress={dismiss} />
          }
        />
      );
    }
  }
}

const useStyles = makeStyles(({ colors, space }) => ({
  action: { paddingBottom: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
}));
