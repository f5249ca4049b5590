import { z } from 'zod';
import { Id, optionalText, Timestamp } from '../common/fields';
import { Alert } from '../jobs/alerts';
import { AssignOptions, VehicleOption } from '../jobs/assignment';
import * as input from '../jobs/inputs';
import { Job, JobDetail } from '../jobs/model';
import { ById, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

export const JobFilter = z.object({
  view: z
    .enum(['incoming', 'active', 'done', 'open'])
    .optional()
    .describe(
      '`active` lists jobs without a driver first, then by scheduled time; `done` the last ended first; the rest newest first. `open` is incoming and active, and for a company those that still need a taxi.',
    ),
  q: optionalText(200).optional().describe('Part of a case reference, client, phone, plate or address.'),
  from: Timestamp.optional().describe('Scheduled at or after.'),
  to: Timestamp.optional().describe('Scheduled before.'),
  with: Id.optional().describe('The other organisation.'),
  driverId: Id.optional(),
});
export type JobFilter = z.infer<typeof JobFilter>;

/** Who may do what depends on the job, so these routes leave that to `actionRefusal`. */
const onJob = { permission: 'actor', params: ById } as const;

const change = <Body extends z.ZodType>(
  method: 'POST' | 'PATCH' | 'PUT',
  path: string,
  summary: string,
  body: Body,
) => endpoint({ ...onJob, method, path: `/jobs/:id${path}`, summary, body, response: Job });

export const jobsApi = {
  create: endpoint({
    method: 'POST',
    path: '/jobs',
    summary: 'Request a taxi from a linked provider',
    permission: 'operator',
    body: input.NewRequest,
    status: 201,
    response: Job,
  }),
  phoneIn: endpoint({
    method: 'POST',
    path: '/jobs/phone-in',
    summary: 'Type in a job from a phone call; it starts as accepted',
    permission: 'dispatcher',
    body: input.PhoneInJob,
    status: 201,
    response: Job,
  }),
  list: endpoint({
    method: 'GET',
    path: '/jobs',
    summary: 'List or search the jobs that you may see',
    permission: 'actor',
    query: JobFilter.extend(PageQuery.shape),
    response: pageOf(Job),
  }),
  get: endpoint({
    ...onJob,
    method: 'GET',
    path: '/jobs/:id',
    summary: 'A job with its timeline',
    response: JobDetail,
  }),
  assignOptions: endpoint({
    ...onJob,
    method: 'GET',
    path: '/jobs/:id/assign-options',
    summary: 'Drivers and vehicles for a job, best first',
    response: AssignOptions,
  }),
  vehicleOptions: endpoint({
    ...onJob,
    method: 'GET',
    path: '/jobs/:id/vehicle-options',
    summary: 'The vehicles that a job could change to',
    response: z.object({ vehicles: z.array(VehicleOption) }),
  }),
  bookings: endpoint({
    method: 'GET',
    path: '/me/bookings',
    summary: 'The times of the bookings pencilled in for you, soonest first',
    permission: 'driver',
    query: PageQuery,
    response: pageOf(
      z.object({ jobId: Id, scheduledAt: Timestamp, pickupTimeZone: Alert.shape.pickupTimeZone }),
    ),
  }),

  edit: change('PATCH', '', 'Edit an open request', input.RequestEdit),
  advance: change('POST', '/advance', 'Move to any status but assigned and completed', input.Advance),
  assign: change('POST', '/assign', 'Assign or reassign a driver and a vehicle', input.Assignment),
  take: change('POST', '/take', 'Accept a job and assign it to yourself', input.Take),
  changeVehicle: change('POST', '/vehicle', 'Change the vehicle', input.VehicleChange),
  pencil: change(
    'PUT',
    '/pencilled-driver',
    'Pencil a booking in for a driver, or rub it out',
    input.Pencilling,
  ),
  namePrice: change(
    'PUT',
    '/price',
    "Offer a fixed price, accept an offer by naming it, or drop one by naming the job's own",
    input.NamedPrice,
  ),
  promise: change('PUT', '/promise', 'Promise an arrival time, or withdraw it', input.ArrivalPromise),
  complete: change('POST', '/completion', 'Complete a job', input.NewCompletion),
  editCompletion: change(
    'PATCH',
    '/completion',
    'Correct completion data within 72 hours',
    input.CompletionEdit,
  ),
  reportNoShow: change('POST', '/no-show', 'Report that the passenger is not there', input.NoShowReport),
  correctStepTime: change(
    'POST',
    '/step-time',
    'Give your earlier tap time to a step made for you',
    input.StepTime,
  ),
  requestCancel: change('POST', '/cancel-request', 'Ask the provider to cancel a ride', input.CancelRequest),
  declineCancel: change('POST', '/cancel-request/decline', 'Decline a request to cancel', input.Versioned),
  acceptPickup: change(
    'POST',
    '/suggested-pickup',
    "Move the pickup to the passenger's position",
    input.Versioned,
  ),
  noTaxiNeeded: change(
    'POST',
    '/no-taxi-needed',
    'Take a request that its provider rejected or dropped off the open list',
    input.Versioned,
  ),
  forward: change(
    'POST',
    '/forward',
    'Send a request to another provider; answers the new job',
    input.Forwarding,
  ),

  markSeen: endpoint({
    ...onJob,
    method: 'POST',
    path: '/jobs/:id/seen',
    summary: 'Record that the driver has seen the assignment',
    response: NoContent,
  }),
  lateReport: endpoint({
    ...onJob,
    method: 'POST',
    permission: 'signedIn',
    path: '/jobs/:id/late-report',
    summary: 'Report an action that no longer applies, on a job that you once held, even as a former member',
    body: input.LateReport,
    response: z.object({ received: z.literal(true) }),
  }),
};

export const alertsApi = {
  list: endpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'Your alerts of the last day, newest first',
    permission: 'member',
    query: PageQuery,
    response: pageOf(Alert),
  }),
};
