import { ridesApi } from '@taxi/domain/api/rides';
import { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
import { mayDo } from '@taxi/domain/jobs/actions';
import { claimsOn, type Claim } from '@taxi/domain/jobs/driver-claims';
import { ClaimAcceptance } from '@taxi/domain/jobs/inputs';
import type { Job, JobDetail } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat, useJobFormat } from '@/i18n/use-format';
import { CommandButton } from '@/parts/job/CommandButton';
import { Signature } from '@/parts/job/Signature';
import { useJobWrite } from '@/parts/job/use-job-write';
import { now, refetchAfterChange, useJobChange, useMember } from '@/sync';
import { jobKeys } from '@/sync/jobs/app-jobs';
import { Banner, Button, FormSheet, Row, Text, TextField, toastError, useSubmit, useZodForm } from '@/ui';

type Props = { job: Job; claim: Claim };

/** What drivers have reported that is not on the statement, each with the dispatcher's answers. */
export function DriverClaims({ job }: { job: JobDetail }) {
  const member = useMember();
  const answers = mayDo(member, job, 'answerReport', now());
  return claimsOn(job, job.events)
    .filter(({ kind, isDeclined, event }) =>
      kind === 'boarding'
        ? answers && !isDeclined
        : (answers || event.actorId === member.id) && !(isDeclined && kind === 'correction'),
    )
    .map((claim) => <ClaimNotice key={claim.event.id} job={job} claim={claim} />);
}

function useSummary({ job, claim }: Props) {
  const { t } = useTranslation('rides');
  const { euros, km, when } = useJobFormat(job);
  const { at, reason, details } = claim.event;
  if (claim.kind === 'boarding')
    return `${when(at, now())} · ${t(isFinal(job.status) ? 'claim.tellCompany' : 'claim.giveBack')}`;
  if (claim.kind !== 'ride') return [when(at, now()), reason].filter(Boolean).join(' · ');
  const { dropoffAt, distanceKm, fareEur, tollsEur } = claim.figures;
  const amount = tollsEur ? `${euros(fareEur)} + ${euros(tollsEur)}` : euros(fareEur);
  return [when(dropoffAt, now()), km(distanceKm), amount, details?.report?.signature && t('claim.signed')]
    .filter(Boolean)
    .join(' · ');
}

function ClaimNotice({ job, claim }: Props) {
  const { t } = useTranslation('rides', { keyPrefix: 'claim' });
  const answers = mayDo(useMember(), job, 'answerReport', now());
  const state = claim.isDeclined ? t('declined') : !answers && t('waiting');
  return (
    <Banner
      tone={claim.isDeclined ? 'neutral' : 'warning'}
      title={t(claim.kind, { name: claim.event.actorName })}
      message={[useSummary({ job, claim }), state].filter(Boolean).join(' · ')}
      action={answers && <Answers job={job} claim={claim} />}
    />
  );
}

function Answers({ job, claim }: Props) {
  const { t } = useTranslation('rides', { keyPrefix: 'claim' });
  const member = useMember();
  const { change, isPending } = useJobChange();
  const [isAccepting, setAccepting] = useState(false);
  const mayEdit = mayDo(member, job, 'editCompletion', now());
  const isCorrection = claim.kind === 'correction';
  const decline = () =>
    change(ridesApi.declineReport, { params: { id: job.id }, body: { eventId: claim.event.id } }).then(
      () => refetchAfterChange(jobKeys.timeline(job.id)),
      toastError,
    );

  if (claim.kind === 'boarding') {
    const command = job.driverId ? 'reassign' : 'assign';
    return (
      <Row wrap style={{ flexShrink: 1 }}>
        <Button label={t('noted')} loading={isPending} onPress={decline} />
        {mayDo(member, job, 'assign', now()) && (
          <CommandButton variant="primary" command={command} job={job} />
        )}
      </Row>
    );
  }
  return (
    <Row wrap style={{ flexShrink: 1 }}>
      {!claim.isDeclined && (
        <Button
          label={t(isCorrection && !mayEdit ? 'settled' : 'decline')}
          loading={isPending}
          onPress={decline}
        />
      )}
      {isCorrection ? (
        <Button
          label={t(mayEdit ? 'correct' : 'adjust')}
          href={mayEdit ? `/jobs/${job.id}/completion` : '/statements'}
        />
      ) : (
        <Button
          variant={claim.isDeclined ? 'secondary' : 'primary'}
          label={t('accept')}
          onPress={() => setAccepting(true)}
        />
      )}
      {isAccepting && <AcceptSheet job={job} claim={claim} onClose={() => setAccepting(false)} />}
    </Row>
  );
}

const TypedCharge = z.object({ chargeEur: typedNumber(ClaimAcceptance.shape.chargeEur, 0) });

function AcceptSheet({ job, claim, onClose }: Props & { onClose: () => void }) {
  const { t, i18n } = useTranslation(['rides', 'job']);
  const { euros } = useFormat();
  const { write } = useJobWrite(job, { onSettled: onClose });
  const form = useZodForm(TypedCharge, {
    chargeEur: asTyped(job.tariff?.noShowFeeEur || null, i18n.language, 2),
  });
  const { submit, field } = useSubmit(form, ({ chargeEur }) =>
    write(ridesApi.acceptReport, { eventId: claim.event.id, chargeEur }),
  );
  const signature = claim.event.details?.report?.signature;
  const isOpen = !isFinal(job.status);
  const consequences = [
    t('claim.billed'),
    isOpen && t('claim.endsJob'),
    isOpen &&
      job.driverName &&
      job.driverId !== claim.event.actorId &&
      t('claim.freesDriver', { name: job.driverName }),
    job.completion && t('claim.replacesRide', { fare: euros(job.completion.fareEur) }),
    job.cancelChargeEur && t('claim.replacesCharge', { fare: euros(job.cancelChargeEur) }),
  ];
  return (
    <FormSheet
      control={form.control}
      title={t('claim.question')}
      subtitle={useSummary({ job, claim })}
      submitLabel={t('claim.accept')}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text>{consequences.filter(Boolean).join(' ')}</Text>
      {!!signature && <Signature path={signature} />}
      {claim.kind === 'no_show' && (
        <TextField {...field('chargeEur')} kind="decimal" unit="€" label={t('job:cancel.charge')} />
      )}
    </FormSheet>
  );
}
