import { z } from 'zod';
import { Id, Timestamp } from '../common/fields';
import { JobStatus } from '../jobs/status';
import { MAX_PINGS_PER_BATCH, Ping, Position } from '../location/positions';
import { ById, endpoint, pageOf, PageQuery } from './endpoint';

export const DriverOnDuty = z.object({
  memberId: Id,
  displayName: z.string(),
  phone: z.string(),
  jobId: Id.nullable().describe("The furthest along of the driver's jobs."),
  jobStatus: JobStatus.nullable(),
  position: Position.nullable(),
});
export type DriverOnDuty = z.infer<typeof DriverOnDuty>;

export const Trace = z.object({
  position: Position.nullable().describe("The driver's last, where the caller may see it."),
  points: z.array(z.object({ lat: z.number(), lng: z.number(), at: Timestamp })).describe('Oldest first.'),
});
export type Trace = z.infer<typeof Trace>;

export const locationApi = {
  ping: endpoint({
    method: 'POST',
    path: '/pings',
    summary: 'Send positions; one per job is kept for every 5 s of fix time, so repeats are harmless',
    permission: 'driver',
    body: z.object({ pings: z.array(Ping).max(MAX_PINGS_PER_BATCH) }),
    response: z.object({
      accepted: z.int(),
      ignored: z
        .int()
        .describe(
          'Fixes with an impossible time, from outside a ride of yours, or within 5 s of another in the batch.',
        ),
    }),
  }),
  drivers: endpoint({
    method: 'GET',
    path: '/positions',
    summary: 'Every driver on duty, with their last position',
    permission: 'dispatcher',
    query: PageQuery,
    response: pageOf(DriverOnDuty),
  }),
  trace: endpoint({
    method: 'GET',
    path: '/jobs/:id/trace',
    summary: "The driver's position and driven trace",
    permission: 'actor',
    params: ById,
    response: Trace,
  }),
};
