import { z } from 'zod';
import { Day } from '../billing/tariff';
import { Language } from '../common/fields';
import { ById, endpoint } from './endpoint';

export const MAX_SHEETS_PER_FILE = 20_000;

const SheetQuery = z.object({
  format: z.enum(['html', 'pdf']).default('html'),
  language: Language.optional().describe('Left out means your own.'),
});

const sheets = { method: 'GET', response: z.string(), produces: ['text/html', 'application/pdf'] } as const;

export const routeSheetsApi = {
  ofJob: endpoint({
    ...sheets,
    path: '/jobs/:id/route-sheet',
    summary: "A job's printable route sheet, from `assigned` on",
    permission: 'actor',
    params: ById,
    query: SheetQuery,
  }),
  ofDay: endpoint({
    ...sheets,
    path: '/route-sheets',
    summary: 'The route sheets of the jobs scheduled on one day',
    permission: 'dispatcher',
    query: SheetQuery.extend({ day: Day.describe("In the provider's time zone.") }),
  }),
};
