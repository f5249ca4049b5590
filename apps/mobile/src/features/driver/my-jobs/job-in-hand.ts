import type { Job } from '@taxi/domain/jobs/model';

const FURTHEST_FIRST: Job['status'][] = ['passenger_on_board', 'on_site', 'en_route', 'assigned'];

/** The job that the big button acts on: the driver's choice, else the furthest along, else the earliest. */
export function jobInHand(jobsByTime: readonly Job[], chosenId?: string): Job | undefined {
  return (
    jobsByTime.find(({ id }) => id === chosenId) ??
    FURTHEST_FIRST.flatMap((status) => jobsByTime.filter((job) => job.status === status))[0]
  );
}
