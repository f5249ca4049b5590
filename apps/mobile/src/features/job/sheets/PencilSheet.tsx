import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { canDrive } from '@taxi/domain/jobs/assignment';
import { useMembers } from '@/sync';
import { Badge, Button, QueryPart, Sheet, Text } from '@/ui';
import { useJobSummary } from '../use-job-summary';
import { ClashBanner, useClashes } from '@/parts/job/clashes';
import { useJobWrite } from '@/parts/job/use-job-write';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { OptionList } from './OptionList';
import { SubmitButton } from '@/parts/SubmitButton';

export function PencilSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation(['job', 'plan']);
  const members = useMembers();
  const { write, isWriting } = useJobWrite(job, { onSettled: onClose });
  const [driverId, setDriverId] = useState(job.pencilledDriverId);
  const clashOf = useClashes(job);
  const clash = clashOf(driverId);
  return (
    <Sheet
      title={t('pencil.title')}
      subtitle={useJobSummary(job)}
      onClose={onClose}
      footer={
        <>
          {clash && <ClashBanner clash={clash} />}
          {job.pencilledDriverId && (
            <Button label={t('pencil.rubOut')} onPress={() => write(jobsApi.pencil, { driverId: null })} />
          )}
          <SubmitButton
            label={t(clash ? 'plan:clash.confirm' : 'action.pencil')}
            disabled={driverId === null || driverId === job.pencilledDriverId}
            loading={isWriting}
            onPress={() => write(jobsApi.pencil, { driverId })}
          />
        </>
      }
    >
      <Text color="textMuted">{t('pencil.explanation')}</Text>
      <QueryPart query={members}>
        {(everyone) => (
          <OptionList
            label={t('driver')}
            options={everyone
              .filter((member) => canDrive(member, job))
              .sort((a, b) => a.displayName.localeCompare(b.displayName))}
            selectedId={driverId}
            searchText={({ displayName }) => displayName}
            emptyMessage={t('assign.noDrivers')}
            autoFocus
            onChange={setDriverId}
            describe={({ id, displayName, onDuty }) => ({
              title: displayName,
              trailing: clashOf(id) && (
                <Badge tone="warning" icon={TriangleAlert} label={t('plan:clash.would')} />
              ),
              subtitle: t(onDuty ? 'pencil.onDuty' : 'assign.refusal.driver_off_duty'),
            })}
          />
        )}
      </QueryPart>
    </Sheet>
  );
}
