import { useJobs, useMember } from '@/sync';

/** The jobs that this driver holds, by scheduled time. An owner-driver's colleagues' are left out. */
export const useMyJobs = () => useJobs({ view: 'active', driverId: useMember().id });
