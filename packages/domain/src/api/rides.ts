import { OpenClaim } from '../jobs/driver-claims';
import * as input from '../jobs/inputs';
import { Job } from '../jobs/model';
import { ById, endpoint, pageOf, PageQuery } from './endpoint';

const onJob = { permission: 'actor', params: ById, method: 'POST', response: Job } as const;

/** Putting a ride's record right. */
export const ridesApi = {
  undo: endpoint({
    ...onJob,
    path: '/jobs/:id/undo',
    summary: 'Take back the last driver step',
    body: input.Undo,
  }),
  setStepTime: endpoint({
    ...onJob,
    method: 'PUT',
    path: '/jobs/:id/step-time',
    summary: "Correct the time of a driver's step",
    body: input.StepCorrection,
  }),
  handBack: endpoint({
    ...onJob,
    path: '/jobs/:id/hand-back',
    summary: 'Give a job that you hold back to the dispatcher',
    body: input.HandBack,
  }),
  askForCorrection: endpoint({
    ...onJob,
    path: '/jobs/:id/correction-request',
    summary: "Ask the dispatcher to correct your completed job's figures",
    body: input.CorrectionRequest,
  }),
  acceptReport: endpoint({
    ...onJob,
    path: '/jobs/:id/late-report/accept',
    summary: 'Record and bill the ride or no-show of a late report',
    body: input.ClaimAcceptance,
  }),
  declineReport: endpoint({
    ...onJob,
    path: '/jobs/:id/late-report/decline',
    summary: 'Turn down a late report or a request for a correction',
    body: input.ClaimRefusal,
  }),
  addCharge: endpoint({
    ...onJob,
    path: '/jobs/:id/charge',
    summary: 'Add the charge to a job that was cancelled without one',
    body: input.LateCharge,
  }),
  openClaims: endpoint({
    method: 'GET',
    path: '/late-reports',
    summary: "Drivers' late reports and requests for corrections that await an answer, oldest first",
    permission: 'dispatcher',
    query: PageQuery,
    response: pageOf(OpenClaim),
  }),
};
