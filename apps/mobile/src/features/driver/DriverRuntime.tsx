import type { Job } from '@taxi/domain/jobs/model';
import { isRide } from '@taxi/domain/jobs/status';
import { KeepAwake } from '@/platform/keep-awake';
import { useMember } from '@/sync';
import { useTracking } from './tracking/use-tracking';
import { useMyJobs } from './use-my-jobs';

/** What a driver's device does whichever screen is open. It draws nothing. */
export function DriverRuntime() {
  return useMember().drives ? <OnceJobsAreKnown /> : null;
}

function OnceJobsAreKnown() {
  const { data: jobs } = useMyJobs();
  return jobs ? <Driving jobs={jobs} /> : null;
}

function Driving({ jobs }: { jobs: Job[] }) {
  useTracking(jobs);
  return jobs.some(({ status }) => isRide(status)) ? <KeepAwake /> : null;
}
