import type { Job } from '@taxi/domain/jobs/model';
import { useJobs } from '@/sync';

export const useOpenJobCount = (test: (job: Job) => boolean): number =>
  useJobs({ view: 'active' }).data?.filter(test).length ?? 0;
