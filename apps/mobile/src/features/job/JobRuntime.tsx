import { IncomingBell } from '@/features/inbox/IncomingBell';
import { useMember } from '@/sync';
import { JobSheets } from './sheets/JobSheets';

/** What must outlive any one screen. The shell mounts it once. */
export function JobRuntime() {
  const { role } = useMember();
  return (
    <>
      <JobSheets />
      {role === 'dispatcher' && <IncomingBell />}
    </>
  );
}
