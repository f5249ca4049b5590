import * as input from '../jobs/inputs';
import { Job } from '../jobs/model';
import { ById, endpoint } from './endpoint';

const onJob = { permission: 'actor', params: ById, method: 'POST', response: Job } as const;

/** A trip that does not go straight from its pickup to the destination ordered. */
export const tripsApi = {
  tapStop: endpoint({
    ...onJob,
    path: '/jobs/:id/stop',
    summary: 'Mark the next stop as reached, or take the last one back',
    body: input.StopTap,
  }),
  clientMoved: endpoint({
    ...onJob,
    path: '/jobs/:id/client-moved',
    summary: 'Move the pickup while the driver is on site',
    body: input.ClientMove,
  }),
  proposeDestination: endpoint({
    ...onJob,
    path: '/jobs/:id/proposed-destination',
    summary: 'Ask the company to approve another destination',
    body: input.DestinationProposal,
  }),
  approveDestination: endpoint({
    ...onJob,
    path: '/jobs/:id/proposed-destination/approve',
    summary: 'Approve the proposed destination, at its price',
    body: input.Versioned,
  }),
  dropProposal: endpoint({
    ...onJob,
    path: '/jobs/:id/proposed-destination/decline',
    summary: "Decline the proposed destination, or withdraw your side's",
    body: input.ProposalRefusal,
  }),
};
