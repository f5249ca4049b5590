import { z } from 'zod';
import type { Instant } from '../common/time';

export const JobStatus = z.enum([
  'received',
  'accepted',
  'rejected',
  'assigned',
  'en_route',
  'on_site',
  'passenger_on_board',
  'completed',
  'cancelled',
]);
export type JobStatus = z.infer<typeof JobStatus>;

/** The steps that a driver takes with one tap. */
export const DriverStep = z.enum(['en_route', 'on_site', 'passenger_on_board']);
export type DriverStep = z.infer<typeof DriverStep>;

/** The Inbox's tabs. */
export type Stage = 'incoming' | 'active' | 'done';

/** From setting off until the job ends: the only time when a driver is tracked by default. */
export const isRide = (status: JobStatus): status is DriverStep =>
  status === 'en_route' || status === 'on_site' || status === 'passenger_on_board';

/** The statuses that count towards a driver's limit. */
export const isHeld = (status: JobStatus): boolean => status === 'assigned' || isRide(status);

/** Until the driver is at the pickup, it can still move and an arrival time still matters. */
export const isBeforeArrival = (status: JobStatus): boolean =>
  status === 'received' || status === 'accepted' || status === 'assigned' || status === 'en_route';

export const isFinal = (status: JobStatus): boolean =>
  status === 'completed' || status === 'rejected' || status === 'cancelled';

/** In the Open list: a request that ended without a taxi stays there until its company has dealt with it. */
export const isInSight = (job: { status: JobStatus; needsTaxi: boolean }): boolean =>
  job.needsTaxi || !isFinal(job.status);

export function stageOf(status: JobStatus): Stage {
  if (status === 'received') return 'incoming';
  return isFinal(status) ? 'done' : 'active';
}

const NEXT_STEP: Partial<Record<JobStatus, DriverStep | 'completed'>> = {
  assigned: 'en_route',
  en_route: 'on_site',
  on_site: 'passenger_on_board',
  passenger_on_board: 'completed',
};

export const nextStep = (status: JobStatus): DriverStep | 'completed' | null => NEXT_STEP[status] ?? null;

/** The job's field that holds the time of each step. */
export const STEP_TIME = {
  en_route: 'enRouteAt',
  on_site: 'onSiteAt',
  passenger_on_board: 'boardedAt',
} as const satisfies Record<DriverStep, string>;

export const STEP_BEFORE = {
  en_route: 'assigned',
  on_site: 'en_route',
  passenger_on_board: 'on_site',
} as const satisfies Record<DriverStep, JobStatus>;

type StepTimes = Record<'assignedAt' | (typeof STEP_TIME)[DriverStep], Instant | null>;

/** When a job was assigned or its driver took this step. Null for any other status. */
export function timeOfStatus(job: StepTimes, status: JobStatus | null): Instant | null {
  if (status === 'assigned') return job.assignedAt;
  return status && isRide(status) ? job[STEP_TIME[status]] : null;
}
