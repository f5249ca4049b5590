import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { membersApi } from '@taxi/domain/api/orgs';
import type { Member } from '@taxi/domain/orgs/model';
import { api, refreshMe, useMembers } from '@/sync';
import { Button, QueryPart, Sheet, SwitchRow, Text, toastError } from '@/ui';
import { refresh } from './queries';
import { Roster } from './Roster';
import { useOpenJobCount } from './use-open-job-count';

/** For any dispatcher: a driver may have no app, a flat battery, or may simply have forgotten. */
export function DutySheet({ onClose, onChanged }: { onClose: () => void; onChanged?: () => void }) {
  const { t } = useTranslation(['dispatch', 'team', 'job', 'common']);
  const members = useMembers();
  return (
    <Sheet
      title={t('duty.title')}
      onClose={onClose}
      footer={<Button variant="primary" label={t('common:done')} onPress={onClose} />}
    >
      <QueryPart query={members}>
        {(everyone) => {
          const drivers = everyone
            .filter(({ active, drives }) => active && drives)
            .sort((a, b) => a.displayName.localeCompare(b.displayName));
          if (drivers.length === 0) return <Text color="textMuted">{t('job:assign.noDrivers')}</Text>;
          return (
            <Roster
              items={drivers}
              searchLabel={t('team:members.search')}
              searchText={({ displayName, email, phone }) => `${displayName} ${email} ${phone}`}
            >
              {(driver) => <DutyRow key={driver.id} driver={driver} onChanged={onChanged} />}
            </Roster>
          );
        }}
      </QueryPart>
    </Sheet>
  );
}

function DutyRow({
  driver: { id, displayName, onDuty },
  onChanged,
}: {
  driver: Member;
  onChanged?: () => void;
}) {
  const { t } = useTranslation('job');
  const jobCount = useOpenJobCount((job) => job.driverId === id);
  const change = useMutation({
    mutationFn: (next: boolean) => api(membersApi.update, { params: { id }, body: { onDuty: next } }),
    onSuccess: () => Promise.all([refresh('members'), refreshMe()]),
    onSettled: onChanged,
    onError: toastError,
  });
  return (
    <SwitchRow
      title={displayName}
      subtitle={jobCount === 0 ? t('assign.free') : t('assign.jobs', { count: jobCount })}
      value={change.isPending ? change.variables : onDuty}
      onChange={change.mutate}
    />
  );
}
