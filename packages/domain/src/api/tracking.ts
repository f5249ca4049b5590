import { z } from 'zod';
import { Latitude, Longitude } from '../common/fields';
import { PassengerView } from '../tracking/passenger-view';
import { ById, endpoint, NoContent } from './endpoint';

const ByToken = z.object({ token: z.string().max(100) });

export const trackingApi = {
  createLink: endpoint({
    method: 'POST',
    path: '/jobs/:id/tracking-link',
    summary: 'Make a link on which the passenger follows the taxi; earlier links go on working',
    permission: 'office',
    params: ById,
    status: 201,
    response: z.object({ url: z.string(), token: z.string() }),
  }),
  revokeLinks: endpoint({
    method: 'DELETE',
    path: '/jobs/:id/tracking-link',
    summary: "Revoke the passenger's links: all of them for the company, its own for a provider",
    permission: 'office',
    params: ById,
    response: NoContent,
  }),
  view: endpoint({
    method: 'GET',
    path: '/tracking/:token',
    summary: "What the passenger's page shows",
    permission: 'public',
    params: ByToken,
    response: PassengerView,
  }),
  sendPosition: endpoint({
    method: 'POST',
    path: '/tracking/:token/position',
    summary: "Offer the passenger's exact position as a corrected pickup",
    permission: 'public',
    params: ByToken,
    body: z.object({ lat: Latitude, lng: Longitude }),
    response: NoContent,
  }),
};
