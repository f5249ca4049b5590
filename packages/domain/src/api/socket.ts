import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { Alert } from '../jobs/alerts';
import { Job } from '../jobs/model';
import { Position } from '../location/positions';

export const SOCKET_PATH = '/ws';

export const SOCKET_CLOSE = {
  malformed: 4400,
  unauthenticated: 4401,
  forbidden: 4403,
  awayTooLong: 4410,
  tooMany: 4429,
} as const;

export const ClientMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('subscribe'),
    /** `jobs` carries `job` and `job_removed` alone; `app` carries every message. */
    channel: z.enum(['jobs', 'app']),
    token: z.string().max(200),
    /** Also send every job that has changed since. Over a day back is refused as `awayTooLong`. */
    since: Timestamp.optional(),
  }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof ClientMessage>;

/** Lists other than jobs that a client should fetch again; `all` follows a gap on the server's side. */
export const Topic = z.enum([
  'members',
  'vehicles',
  'links',
  'organisation',
  'bookings',
  'alerts',
  'conversations',
  'billing',
  'all',
]);
export type Topic = z.infer<typeof Topic>;

export const ServerMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribed') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('job'), job: Job }),
  z.object({ type: z.literal('job_removed'), jobId: Id }),
  /** The timeline grew while the job itself, and so its version, stayed the same. */
  z.object({ type: z.literal('timeline'), jobId: Id }),
  z.object({ type: z.literal('messages'), jobId: Id }),
  z.object({ type: z.literal('photos'), jobId: Id }),
  z.object({ type: z.literal('alert'), alert: Alert }),
  z.object({ type: z.literal('position'), position: Position }),
  z.object({ type: z.literal('changed'), topic: Topic }),
]);
export type ServerMessage = z.infer<typeof ServerMessage>;
