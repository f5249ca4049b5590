import { useOfflineAddresses } from '@/features/addresses';
import { DeskRuntime, StartAtAttention } from '@/features/desk';
import { IncomingBell } from '@/features/inbox/IncomingBell';
import { JobSheets } from '@/features/job/sheets/JobSheets';
import { OFFICE_SHEETS } from '@/features/job/sheets/office-sheets';
import { useMember } from '@/sync';

/** What runs behind every screen of an operator or a dispatcher. */
export function OfficeRuntime() {
  const { role } = useMember();
  useOfflineAddresses();
  return (
    <>
      <DeskRuntime />
      <StartAtAttention />
      <JobSheets sheets={OFFICE_SHEETS} />
      {role === 'dispatcher' && <IncomingBell />}
    </>
  );
}
