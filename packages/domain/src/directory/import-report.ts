import { z } from 'zod';

export const MAX_IMPORT_BYTES = 4_000_000;
export const SPREADSHEET_TYPES = [
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
] as const;

const REASONS = {
  no_name: 'It has no name.',
  no_base: 'It has neither a town nor a position.',
  unreadable: '"{value}" cannot be read as {column}.',
  prices_left_out: 'None of its prices is taken, since one cannot be read.',
  no_day_rate: 'None of its prices is taken, since it has no price per km.',
  bad_phone: '"{value}" is not a whole phone number.',
  bad_position: '"{value}" is not a latitude and longitude.',
  swapped_position: 'The latitude and longitude "{value}" are swapped.',
  unknown_town: 'The town "{value}" is not known. Check its spelling, or give a position.',
  unsure_town: '"{value}" could be more than one town. Give its full name and province.',
  split_cell: 'It has more cells than there are headings. Put quotes around text that holds the separator.',
  repeated: 'It repeats row {value}.',
  has_account: '{value} has an account, and keeps its own details.',
} as const;

const RowFault = z.object({
  code: z.enum(Object.keys(REASONS) as (keyof typeof REASONS)[]),
  column: z.string().optional().describe('Its heading in the file.'),
  value: z.string().optional(),
});
export type RowFault = z.infer<typeof RowFault>;

export const reasonFor = (fault: RowFault): string =>
  REASONS[fault.code].replace(/{(value|column)}/g, (_, part: 'value' | 'column') => fault[part] ?? '');

const Row = z.object({
  row: z.int().describe('As a spreadsheet numbers it.'),
  sheet: z.string().optional().describe('When several sheets hold providers.'),
  name: z.string(),
});

export const RowProblem = Row.extend({ ...RowFault.shape, reason: z.string() });
export type RowProblem = z.infer<typeof RowProblem>;

export const ImportReport = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.array(RowProblem),
  warnings: z.array(RowProblem).describe('Cells that were left out of a row that was taken.'),
  ignoredColumns: z.array(z.string()),
  changes: z.array(
    Row.extend({
      isNew: z.boolean(),
      formerName: z.string().optional().describe('When the row renames it.'),
      dayRateEur: z.number().optional().describe('When the row gives it a new tariff.'),
      phone: z.string(),
      email: z.string(),
      baseLabel: z.string(),
      radiusKm: z.number().nullable(),
    }),
  ),
});
export type ImportReport = z.infer<typeof ImportReport>;
