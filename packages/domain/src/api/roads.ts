import { z } from 'zod';
import { Id } from '../common/fields';
import { ProviderQuote } from '../directory/ranking';
import { MAX_STOPS, NewStop, RequestDetails } from '../jobs/inputs';
import { Job } from '../jobs/model';
import { Arrival } from '../roads/arrival';
import { RouteLine, Trip } from '../roads/trip';
import { ById, endpoint } from './endpoint';

export const QuoteRequest = RequestDetails.pick({
  pickupLat: true,
  pickupLng: true,
  destLat: true,
  destLng: true,
  passengers: true,
  needs: true,
  scheduledAt: true,
}).extend({
  including: Id.optional().describe('A provider to price even if it is paused or out of its area.'),
  customerId: Id.nullish().describe('For a dispatcher: the saved customer whose tariff applies.'),
  stops: z
    .array(NewStop.pick({ lat: true, lng: true }))
    .max(MAX_STOPS)
    .optional(),
});
export type QuoteRequest = z.infer<typeof QuoteRequest>;

export const Quote = Trip.extend({
  line: RouteLine,
  ownPrices: Job.pick({ tariff: true, baseLegs: true, timeZone: true, passengers: true })
    .optional()
    .describe('For a dispatcher: what the job would be priced by.'),
  providers: z
    .array(ProviderQuote)
    .describe(
      'Best first, without the paused or those whose area leaves the pickup out. A dispatcher gets their own firm.',
    ),
});
export type Quote = z.infer<typeof Quote>;

export const roadsApi = {
  quote: endpoint({
    method: 'POST',
    path: '/quotes',
    summary: 'The distance, time and price of a trip, before ordering it',
    permission: 'office',
    body: QuoteRequest,
    response: Quote,
  }),
  route: endpoint({
    method: 'GET',
    path: '/jobs/:id/route',
    summary: "A job's way along the roads",
    permission: 'actor',
    params: ById,
    response: Trip.extend({ line: RouteLine }),
  }),
  arrivals: endpoint({
    method: 'GET',
    path: '/arrivals',
    summary: 'When each taxi under way is expected, from its last position',
    permission: 'office',
    response: z.object({
      items: z.array(Arrival).describe('Only jobs with a position from the last 10 minutes.'),
    }),
  }),
};
