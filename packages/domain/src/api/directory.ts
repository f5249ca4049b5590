import { z } from 'zod';
import { NewProvider, OwnProfile, Provider, ProviderChanges } from '../directory/provider';
import { ById, endpoint } from './endpoint';

export const directoryApi = {
  list: endpoint({
    method: 'GET',
    path: '/providers',
    summary: "The company's whole directory, by name",
    permission: 'operator',
    response: z.object({ items: z.array(Provider), nextCursor: z.null() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/providers',
    summary: 'Add a provider that has no account',
    permission: 'assistanceAdmin',
    body: NewProvider,
    response: Provider,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/providers/:id',
    summary: 'Change a provider; for one with an account, only `preference` and `paused`',
    permission: 'assistanceAdmin',
    params: ById,
    body: ProviderChanges,
    response: Provider,
  }),
  ownProfile: endpoint({
    method: 'GET',
    path: '/provider-profile',
    summary: "A provider's own area, hours and contacts",
    permission: 'dispatcher',
    response: OwnProfile,
  }),
  updateOwnProfile: endpoint({
    method: 'PATCH',
    path: '/provider-profile',
    summary: 'Change them; a dispatcher who is not an admin may change only `closedUntil`',
    permission: 'dispatcher',
    body: OwnProfile.partial(),
    response: OwnProfile,
  }),
};
