import { z } from 'zod';
import { ImportReport, MAX_IMPORT_BYTES, SPREADSHEET_TYPES } from '../directory/import-report';
import { NewProvider, OwnProfile, Provider, ProviderChanges } from '../directory/provider';
import { ById, Bytes, endpoint } from './endpoint';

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
  import: endpoint({
    method: 'POST',
    path: '/providers/import',
    summary: 'Add and update providers from a CSV or XLSX file',
    permission: 'assistanceAdmin',
    query: z.object({
      preview: z.enum(['true', 'false']).optional().describe('Report, and change nothing.'),
    }),
    body: Bytes,
    consumes: SPREADSHEET_TYPES,
    maxBodyBytes: MAX_IMPORT_BYTES,
    response: ImportReport,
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
