import type { Job } from '@taxi/domain/jobs/model';
import { isRide } from '@taxi/domain/jobs/status';
import { useDeferredValue, useEffect } from 'react';
import { useLanguage } from '@/i18n/use-language';
import { KeepAwake } from '@/platform/keep-awake';
import { keepSpareForms, now, useMember } from '@/sync';
import { useTracking } from './tracking/use-tracking';
import { useMyJobs } from './use-my-jobs';

/** What a driver's device does whichever screen is open. It draws nothing. */
export function DriverRuntime() {
  return useMember().drives ? <OnceJobsAreKnown /> : null;
}

function OnceJobsAreKnown() {
  // The device's work waits until the tap that calls for it is on screen.
  const jobs = useDeferredValue(useMyJobs().data);
  return jobs ? <Driving jobs={jobs} /> : null;
}

function Driving({ jobs }: { jobs: Job[] }) {
  useTracking(jobs);
  const language = useLanguage();
  useEffect(() => void keepSpareForms(jobs, { now: now(), language }).catch(console.warn), [jobs, language]);
  return jobs.some(({ status }) => isRide(status)) ? <KeepAwake /> : null;
}
