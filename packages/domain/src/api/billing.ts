import { z } from 'zod';
import { ProviderPrices, TariffChange } from '../billing/agreement';
import { EntryId } from '../billing/ledger';
import { Month } from '../billing/month';
import { Overview, Period } from '../billing/overview';
import { JobLines, PHONE_IN, Statement, StatementLine, StatementSummary } from '../billing/statement';
import { Day, NewTariff, Tariff } from '../billing/tariff';
import { because, Id, Language, optionalText, text } from '../common/fields';
import { hasAtMostDecimals } from '../common/money';
import { MailDelivery } from '../orgs/model';
import { ById, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

export const MAX_STATEMENT_LINES = 250_000;

export const EXPORT_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
} as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;

const Counterpart = z
  .union([Id, z.literal(PHONE_IN)])
  .describe('The other organisation, a saved customer, or `phone-in` for jobs with neither.');

export const StatementScope = z.object({ month: Month, with: Counterpart.optional() });
export type StatementScope = z.infer<typeof StatementScope>;

const SignedEuros = z
  .number()
  .min(-99_999.99)
  .max(99_999.99)
  .refine((value) => hasAtMostDecimals(value, 2), because('too_many_decimals', 2));

const revision = optionalText(64)
  .optional()
  .describe('The revision that you read. If the statement has changed since, nothing is done.');

const seenAmounts = z
  .object({ fareEur: z.number(), tollsEur: z.number() })
  .optional()
  .describe('The amounts that you read. If the line has changed since, nothing is done.');

export const Dispute = z.object({ reason: text(500) });

export const Adjustment = z.object({
  fareEur: SignedEuros.describe('Added to the fare: negative for a credit, 0 to stand by it.'),
  tollsEur: SignedEuros.default(0),
  reason: text(500),
});
export type Adjustment = z.infer<typeof Adjustment>;

const onChange = {
  method: 'POST',
  permission: 'assistanceBilling',
  params: ById,
  response: NoContent,
} as const;

export const tariffsApi = {
  list: endpoint({
    method: 'GET',
    path: '/tariffs',
    summary: "A provider's tariffs, or those that apply to a company",
    permission: 'office',
    query: PageQuery.extend({
      with: Id.optional().describe('Only those that apply between you and this firm.'),
    }),
    response: pageOf(Tariff),
  }),
  inForce: endpoint({
    method: 'GET',
    path: '/tariffs/in-force',
    summary: "The main prices of each of a company's providers today, by name",
    permission: 'operator',
    response: z.array(ProviderPrices),
  }),
  save: endpoint({
    method: 'POST',
    path: '/tariffs',
    summary: 'Set a tariff from a day on; it replaces one for the same company and day',
    permission: 'admin',
    body: NewTariff.extend({
      providerOrgId: Id.optional().describe(
        'Required of a company, which enters those of providers with no account.',
      ),
    }),
    status: 201,
    response: Tariff,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/tariffs/:id',
    summary: 'Delete a tariff; its jobs, and the companies that agreed to it, keep their copy',
    permission: 'admin',
    params: ById,
    response: NoContent,
  }),
  changes: endpoint({
    method: 'GET',
    path: '/tariffs/changes',
    summary: 'New prices that a company has not accepted',
    permission: 'office',
    response: z.array(TariffChange),
  }),
  accept: endpoint({
    ...onChange,
    path: '/tariffs/:id/accept',
    summary: "Agree to a provider's new prices, for jobs ordered from now on",
  }),
  decline: endpoint({
    ...onChange,
    path: '/tariffs/:id/decline',
    summary: 'Keep the agreed prices; the new ones can still be accepted later',
  }),
};

const onLine = { method: 'POST', params: z.object({ id: EntryId }), response: StatementLine } as const;
const onAll = { method: 'POST', permission: 'operator', response: z.object({ lines: z.int() }) } as const;

export const statementsApi = {
  get: endpoint({
    method: 'GET',
    path: '/statements',
    summary: "A month's lines and totals, as JSON or as a file",
    permission: 'office',
    query: StatementScope.extend({
      format: z.enum(['json', 'csv', 'xlsx', 'pdf']).default('json'),
      language: Language.optional().describe('Of a file. Left out means your own.'),
      sheets: z.enum(['true', 'false']).default('true').describe('Whether a PDF has the route sheets.'),
    }),
    response: Statement,
    produces: ['application/json', ...Object.values(EXPORT_TYPES)],
  }),
  summary: endpoint({
    method: 'GET',
    path: '/statements/summary',
    summary: "A month's totals by company or provider",
    permission: 'office',
    query: StatementScope,
    response: StatementSummary,
  }),
  ofJob: endpoint({
    method: 'GET',
    path: '/jobs/:id/statement-lines',
    summary: 'All that was charged and credited for a job',
    permission: 'office',
    params: ById,
    response: JobLines,
  }),
  approveAll: endpoint({
    ...onAll,
    path: '/statements/approve',
    summary: 'Approve every line that is not yet reviewed',
    permission: 'assistanceBilling',
    body: StatementScope.extend({
      revision,
      withoutDifferences: z
        .boolean()
        .default(false)
        .describe('Leaves out marked lines, corrections and adjustments.'),
    }),
  }),
  disputeAll: endpoint({
    ...onAll,
    path: '/statements/dispute',
    summary: 'Dispute every line that is not yet reviewed',
    body: StatementScope.extend({ revision, ...Dispute.shape }),
  }),
  approve: endpoint({
    ...onLine,
    path: '/statements/lines/:id/approve',
    summary: 'Approve a line, which ends its dispute',
    permission: 'assistanceBilling',
    body: z.object({ seen: seenAmounts }),
  }),
  dispute: endpoint({
    ...onLine,
    path: '/statements/lines/:id/dispute',
    summary: 'Dispute a line',
    permission: 'operator',
    body: Dispute.extend({ seen: seenAmounts }),
  }),
  adjust: endpoint({
    ...onLine,
    path: '/statements/lines/:id/adjust',
    summary:
      "Add an adjustment line, which answers this line's dispute; a company may for a provider with no account",
    permission: 'office',
    body: Adjustment.extend({
      seenTotalEur: z
        .number()
        .optional()
        .describe("The job's total that you read. If it has changed since, nothing is done."),
    }),
    status: 201,
  }),
  mailToProvider: endpoint({
    method: 'POST',
    path: '/providers/:id/mail-statement',
    summary: "Mail a month's statement to a provider with no account, as a PDF and a workbook",
    permission: 'assistanceBilling',
    params: ById,
    body: z.object({ month: Month }),
    response: z.object({ delivery: MailDelivery }),
  }),
  close: endpoint({
    method: 'POST',
    path: '/statements/close',
    summary: 'Freeze a month, and any open month before it, for every company',
    permission: 'providerAdmin',
    body: z.object({ month: Month, revision }),
    response: NoContent,
  }),
};

export const OverviewQuery = z.object({
  from: Day.optional(),
  to: Day.optional().describe('Included.'),
  month: Month.optional().describe("In place of `from` and `to`: jobs and revenue are then the statement's."),
  per: Period.optional().describe('Left out, it suits the length of the period.'),
  by: z.enum(['organisation', 'driver']).default('organisation').describe('`driver` is for providers.'),
  with: Counterpart.optional(),
  driverId: Id.optional(),
});
export type OverviewQuery = z.infer<typeof OverviewQuery>;

export const overviewApi = {
  get: endpoint({
    method: 'GET',
    path: '/overview',
    summary: "A period's jobs, revenue, response times and rejections",
    permission: 'office',
    query: OverviewQuery,
    response: Overview,
  }),
};
