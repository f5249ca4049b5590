import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { tripsApi } from '@taxi/domain/api/trips';
import { jobIfApproved } from '@taxi/domain/billing/rerouted';
import { approverOf, mayDo } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { hasClientMoved } from '@taxi/domain/jobs/stops';
import { useJobFormat } from '@/i18n/use-format';
import { now, useMember, useOnline } from '@/sync';
import { Banner, Button, Column, Row } from '@/ui';
import { NewPrice } from './NewPrice';
import { openJobSheet } from './open-sheet';
import { useJobWrite } from './use-job-write';

/** What is unsettled about where a job goes, with the buttons that settle it. */
export function TripNotices({ job }: { job: Job }) {
  const { t } = useTranslation('trips');
  const { time } = useJobFormat(job);
  const member = useMember();
  return (
    <>
      {job.pickupMovedAt && hasClientMoved(job) && (
        <Banner tone="warning" icon={MapPin} message={t('moved.notice', { time: time(job.pickupMovedAt) })} />
      )}
      {job.proposedDest && <Proposal job={job} proposal={job.proposedDest} />}
      {job.destProvisional && !job.proposedDest && !isFinal(job.status) && (
        <Banner
          tone="neutral"
          icon={CircleDashed}
          title={t('provisional.label')}
          message={t('provisional.message')}
          action={
            mayDo(member, job, 'edit', now()) && (
              <Button
                label={t('provisional.settle')}
                onPress={() => openJobSheet('settleDestination', job)}
              />
            )
          }
        />
      )}
    </>
  );
}

function Proposal({ job, proposal }: { job: Job; proposal: NonNullable<Job['proposedDest']> }) {
  const { t } = useTranslation('trips');
  const { write, isWriting } = useJobWrite(job);
  const decides = mayDo(useMember(), job, 'approveDestination', now());
  const button = { disabled: !useOnline() || isWriting, style: decides && { flexGrow: 1 } };
  return (
    <Banner
      tone="warning"
      icon={Signpost}
      title={
        decides ? t('proposal.by', { name: proposal.by }) : t('proposal.waiting', { name: approverOf(job) })
      }
      message={[proposal.address, proposal.reason].filter(Boolean).join(' · ')}
      action={
        <Column gap="sm" style={{ width: '100%' }}>
          <NewPrice job={job} rerouted={jobIfApproved(job, proposal)} />
          <Row wrap>
            <Button
              {...button}
              label={t(decides ? 'proposal.decline' : 'proposal.withdraw')}
              onPress={() => write(tripsApi.dropProposal, {})}
            />
            {decides && (
              <Button
                {...button}
                variant="primary"
                label={t('proposal.approve')}
                onPress={() => write(tripsApi.approveDestination, {})}
              />
            )}
          </Row>
        </Column>
      }
    />
  );
}
