import { z } from 'zod';
import { Id, Language } from '../common/fields';
import { EXPORT_TYPES, OverviewQuery } from './billing';
import { endpoint } from './endpoint';

export const Score = z.object({
  offered: z.int().describe('Answered or ignored.'),
  answered: z.int().describe('Accepted or rejected.'),
  rejected: z.int(),
  ignored: z.int().describe('Sent on or called off for want of an answer.'),
  acceptSeconds: z.number().nullable().describe('Median from request to acceptance.'),
  arrived: z.int(),
  onTime: z.int().describe('Of those that arrived.'),
  dropped: z.int().describe('Accepted, and then cancelled by the provider.'),
  calledOff: z.int().describe('Accepted, and then cancelled by the company or because of the client.'),
  rides: z.int(),
  disputes: z.int().describe('Statement lines that are disputed, or were and are settled.'),
  distanceKm: z.number(),
  fareEur: z.number().describe("The rides' fares as adjusted, with VAT and any part that the client paid."),
  costPerKmEur: z.number().nullable(),
});
export type Score = z.infer<typeof Score>;

export const Scorecard = Score.extend({ providerOrgId: Id, name: z.string() });
export type Scorecard = z.infer<typeof Scorecard>;

export const Scorecards = z.object({
  totals: Score,
  providers: z.array(Scorecard).describe('Those with a request or a charge in the period, busiest first.'),
});
export type Scorecards = z.infer<typeof Scorecards>;

export const ScorecardQuery = OverviewQuery.pick({ from: true, to: true, month: true }).extend({
  with: Id.optional().describe('One provider.'),
});
export type ScorecardQuery = z.infer<typeof ScorecardQuery>;

export const scorecardsApi = {
  get: endpoint({
    method: 'GET',
    path: '/scorecards',
    summary: "How each provider answered, arrived and charged, in a period or a statement's month",
    permission: 'operator',
    query: ScorecardQuery.extend({
      format: z.enum(['json', 'csv', 'xlsx']).default('json'),
      language: Language.optional().describe('Left out means your own.'),
    }),
    response: Scorecards,
    produces: ['application/json', EXPORT_TYPES.csv, EXPORT_TYPES.xlsx],
  }),
};
