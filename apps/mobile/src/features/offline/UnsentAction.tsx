import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { dismissParked, now, reportAgain, useMe, type QueuedAction, type TypedCompletion } from '@/sync';
import { Banner, Button, ConfirmButton, Fact, Row, toastError } from '@/ui';
import { DrawnSignature, UnsentItem } from './UnsentItem';
import { Waiting } from './Waiting';

/** One tap or form that has not been applied: what it was, what was typed, and what becomes of it. */
export function UnsentAction({ action }: { action: QueuedAction }) {
  const { t } = useTranslation(['sync', 'common', 'trips']);
  const { job, intent, at } = action;

  function name() {
    if (intent.kind === 'step') return t(`common:status.${intent.toStatus}`);
    if (intent.kind === 'undo') return t('notSent.undo', { step: t(`common:status.${intent.step}`) });
    if (intent.kind === 'stop') {
      const step = t('trips:stop.reach', { number: intent.index + 1 });
      return intent.undo ? t('notSent.undo', { step }) : step;
    }
    if (intent.kind === 'hand_back') return t('notSent.handBack');
    return t(intent.kind === 'completion' ? 'notSent.completion' : 'notSent.noShow');
  }

  return (
    <UnsentItem job={job} at={at} name={name()}>
      {intent.kind === 'completion' && <TypedFigures completion={intent.completion} />}
      {'reason' in intent && !!intent.reason && <Fact label={t('notSent.notes')}>{intent.reason}</Fact>}
      <Fate action={action} />
    </UnsentItem>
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
      <DrawnSignature path={completion.signature} />
    </>
  );
}

function Fate({ action }: { action: QueuedAction }) {
  const { job, state } = action;
  const { member } = useMe();
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  switch (state.is) {
    case 'pending':
      return <Waiting />;
    case 'refused':
      return (
        <Banner
          tone="danger"
          message={t('refused')}
          action={<Button variant="secondary" label={t('correct')} href={`/jobs/${job.id}/completion`} />}
        />
      );
    case 'parked':
      return (
        <Banner
          tone="warning"
          title={t(`reason.${member ? state.reason : 'no_access'}`)}
          message={t(`report.${state.report}`)}
          action={
            state.report !== 'due' && (
              <ParkedButtons action={action} isOnlyCopy={state.report === 'refused'} />
            )
          }
        />
      );
  }
}

function ParkedButtons({
  action: { id, intent },
  isOnlyCopy,
}: {
  action: QueuedAction;
  isOnlyCopy: boolean;
}) {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  return (
    <Row wrap>
      {isOnlyCopy && (
        <Button label={t('reportAgain')} onPress={() => void reportAgain(id).catch(toastError)} />
      )}
      {isOnlyCopy || intent.kind === 'completion' ? (
        <ConfirmButton
          label={t('dismiss')}
          question={t('deleteQuestion')}
          consequence={t(isOnlyCopy ? 'onlyCopy' : 'lastCopy')}
          onConfirm={() => dismissParked(id)}
        />
      ) : (
        <Button label={t('dismiss')} onPress={() => void dismissParked(id).catch(toastError)} />
      )}
    </Row>
  );
}
