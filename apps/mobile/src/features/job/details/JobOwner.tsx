import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deskApi } from '@taxi/domain/api/desk';
import type { Job } from '@taxi/domain/jobs/model';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { useJobWrite } from '@/parts/job/use-job-write';
import { SubmitButton } from '@/parts/SubmitButton';
import { useMember } from '@/sync';
import { Button, Column, Fact, Row, Sheet } from '@/ui';
import { OwnerOptions } from '../sheets/OwnerOptions';
import { useColleagues } from '../use-colleagues';
import { useJobSummary } from '../use-job-summary';

export function JobOwner({ job }: { job: Job }) {
  const { t } = useTranslation('desk');
  const member = useMember();
  const colleagues = useColleagues();
  const [isChanging, setChanging] = useState(false);
  if (colleagues.length === 0) return null;
  const owner = [member, ...colleagues].find(({ id }) => id === job.ownerId);
  return (
    <Row>
      <Column grow>
        <Fact label={t('column.owner')}>
          {[owner?.displayName ?? t('owner.nobody'), owner?.away && t('owner.away')]
            .filter(Boolean)
            .join(' · ')}
        </Fact>
      </Column>
      <Button label={t('owner.change')} onPress={() => setChanging(true)} />
      {isChanging && <OwnerSheet job={job} onClose={() => setChanging(false)} />}
    </Row>
  );
}

function OwnerSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation('desk');
  const member = useMember();
  const operators = [member, ...useColleagues()].filter(({ id }) => id !== job.ownerId);
  const [ownerId, setOwnerId] = useState(operators[0]?.id ?? null);
  const { write, isWriting } = useJobWrite(job, { onSettled: onClose });
  return (
    <Sheet
      title={t('owner.change')}
      subtitle={useJobSummary(job)}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t(ownerId === member.id ? 'owner.take' : 'owner.give')}
          disabled={ownerId === null}
          loading={isWriting}
          onPress={() => ownerId && void write(deskApi.changeOwner, { ownerId })}
        />
      }
    >
      <OwnerOptions operators={operators} selectedId={ownerId} onChange={setOwnerId} />
    </Sheet>
  );
}
