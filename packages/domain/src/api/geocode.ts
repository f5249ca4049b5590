import { z } from 'zod';
import { AddressEntry } from '../addresses/entry';
import { MAX_QUERY_LENGTH, Suggestion } from '../addresses/suggestion';
import { endpoint } from './endpoint';

export const RegionPage = z.object({
  revision: z.string().describe("Changes with each import, and with the organisation's area."),
  pageCount: z.int(),
  entries: z.array(AddressEntry),
});
export type RegionPage = z.infer<typeof RegionPage>;

export const geocodeApi = {
  search: endpoint({
    method: 'GET',
    path: '/geocode',
    summary: 'Suggest places for an address, a road and kilometre, coordinates or a map link',
    permission: 'signedIn',
    query: z.object({ q: z.string().max(MAX_QUERY_LENGTH) }),
    response: z.array(Suggestion),
  }),
  credits: endpoint({
    method: 'GET',
    path: '/geocode/credits',
    summary: 'List the publishers of the imported addresses',
    permission: 'actor',
    response: z.array(z.string()),
  }),
  map: endpoint({
    method: 'GET',
    path: '/geocode/map',
    summary: 'List the OpenStreetMap extracts that have been imported',
    permission: 'actor',
    response: z.object({ extracts: z.array(z.string()) }),
  }),
  region: endpoint({
    method: 'GET',
    path: '/geocode/region',
    summary: "Download the imported addresses around your organisation's area, for use offline",
    permission: 'member',
    query: z.object({
      page: z.coerce.number<number>().int().min(0).default(0),
      unless: z
        .string()
        .max(100)
        .optional()
        .describe('A revision already held; if current, no entries come.'),
    }),
    response: RegionPage,
  }),
};
