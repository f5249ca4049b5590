import { z } from 'zod';
import { Customer, CustomerDetails, USUAL_PAYMENT_DAYS } from '../billing/customer';
import { DriverMonths } from '../billing/driver-month';
import { Balances, Invoice, InvoiceDetails, MAX_INVOICE_PDF_BYTES, NewPayment } from '../billing/invoice';
import { Month } from '../billing/month';
import { Day, TariffTerms } from '../billing/tariff';
import { Id, Language } from '../common/fields';
import { FinishedRide, RideCorrection } from '../jobs/changes/finished';
import { Job } from '../jobs/model';
import { MailDelivery } from '../orgs/model';
import { EXPORT_TYPES } from './billing';
import { ById, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

export const MAX_JOBS_GIVEN = 2000;

const { shape: details } = CustomerDetails;
const Given = z.object({ jobs: z.int().describe('How many jobs changed hands.') });
const language = Language.optional().describe('Left out means your own.');

export const NewCustomer = CustomerDetails.extend({
  taxId: details.taxId.default(''),
  address: details.address.default(''),
  email: details.email.default(''),
  paymentDays: details.paymentDays.default(USUAL_PAYMENT_DAYS),
});

export const customersApi = {
  list: endpoint({
    method: 'GET',
    path: '/customers',
    summary: "The provider's saved customers",
    permission: 'dispatcher',
    query: PageQuery,
    response: pageOf(Customer),
  }),
  create: endpoint({
    method: 'POST',
    path: '/customers',
    summary: 'Save a customer that orders by phone',
    permission: 'dispatcher',
    body: NewCustomer,
    status: 201,
    response: Customer,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/customers/:id',
    summary: 'Change or archive a customer',
    permission: 'dispatcher',
    params: ById,
    body: CustomerDetails.extend({ active: z.boolean() }).partial(),
    response: Customer,
  }),
  giveJobs: endpoint({
    method: 'POST',
    path: '/customers/:id/jobs',
    summary: "Give phone-in jobs of open months to a customer, on that customer's tariff",
    permission: 'dispatcher',
    params: ById,
    body: z.object({ jobIds: z.array(Id).min(1).max(MAX_JOBS_GIVEN) }),
    response: Given,
  }),
  merge: endpoint({
    method: 'POST',
    path: '/customers/:id/merge',
    summary: 'Make a customer one with a linked company, which then sees its jobs of open months',
    permission: 'providerAdmin',
    params: ById,
    body: z.object({ assistanceOrgId: Id }),
    response: Given,
  }),
  mailStatement: endpoint({
    method: 'POST',
    path: '/customers/:id/mail-statement',
    summary: "Mail a month's statement to a customer, as a PDF and a workbook",
    permission: 'providerBilling',
    params: ById,
    body: z.object({ month: Month, language }),
    response: z.object({ delivery: MailDelivery }),
  }),
  finishedRide: endpoint({
    method: 'POST',
    path: '/jobs/finished',
    summary: 'Write down a ride that is over, on its true day',
    permission: 'dispatcher',
    body: FinishedRide,
    status: 201,
    response: Job,
  }),
  correctRide: endpoint({
    method: 'PUT',
    path: '/jobs/:id/finished',
    summary:
      'Correct the driver, the car or the time of a ride that was written down, until its month is closed',
    permission: 'actor',
    params: ById,
    body: RideCorrection,
    response: Job,
  }),
};

const BASE64_LENGTH = Math.ceil(MAX_INVOICE_PDF_BYTES / 3) * 4;
const onInvoice = { params: ById, permission: 'providerBilling' } as const;

export const invoicesApi = {
  list: endpoint({
    method: 'GET',
    path: '/invoices',
    summary: 'The invoices recorded for statements, newest first',
    permission: 'office',
    query: PageQuery.extend({ month: Month.optional() }),
    response: pageOf(Invoice),
  }),
  balances: endpoint({
    method: 'GET',
    path: '/invoices/balances',
    summary: 'Who owes what, and for how long',
    permission: 'office',
    response: Balances,
  }),
  export: endpoint({
    method: 'GET',
    path: '/invoices/export',
    summary: 'For an accountant: one row for each invoice and VAT rate',
    permission: 'office',
    query: z.object({
      from: Day.describe("Of the invoice's date."),
      to: Day.describe('Included.'),
      format: z.enum(['csv', 'xlsx']).default('csv'),
      language,
    }),
    response: z.string(),
    produces: [EXPORT_TYPES.csv, EXPORT_TYPES.xlsx],
  }),
  save: endpoint({
    method: 'POST',
    path: '/invoices',
    summary: 'Record the invoice issued elsewhere for a closed statement, or correct that record',
    permission: 'billing',
    body: InvoiceDetails.extend({
      month: Month,
      with: Id.describe('The company or the saved customer. A company names a provider with no account.'),
      pdf: z
        .string()
        .max(BASE64_LENGTH)
        .nullish()
        .describe('In base64. Null removes it; left out, it stays.'),
    }),
    maxBodyBytes: BASE64_LENGTH + 10_000,
    status: 201,
    response: Invoice,
  }),
  remove: endpoint({
    ...onInvoice,
    method: 'DELETE',
    path: '/invoices/:id',
    summary: 'Remove the record of an invoice that has no payments',
    permission: 'billing',
    response: NoContent,
  }),
  pdf: endpoint({
    ...onInvoice,
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: "The invoice's own PDF",
    permission: 'office',
    response: z.string(),
    produces: [EXPORT_TYPES.pdf],
  }),
  pay: endpoint({
    ...onInvoice,
    method: 'POST',
    path: '/invoices/:id/payments',
    summary: 'Record a payment, whole or in part',
    permission: 'billing',
    body: NewPayment.extend({
      seenOwedEur: z
        .number()
        .optional()
        .describe('What you read as owed. If it has changed since, nothing is done.'),
    }),
    status: 201,
    response: Invoice,
  }),
  removePayment: endpoint({
    method: 'DELETE',
    path: '/invoices/:id/payments/:paymentId',
    summary: 'Remove a payment that your side recorded',
    permission: 'billing',
    params: ById.extend({ paymentId: Id }),
    response: Invoice,
  }),
};

export const DriverShare = z.object({ fromMonth: Month, percent: TariffTerms.shape.vatPercent });

export const driverMonthsApi = {
  get: endpoint({
    method: 'GET',
    path: '/driver-months',
    summary: "Each driver's rides, takings and share in a month. Without the billing right, only your own",
    permission: 'providerMember',
    query: z.object({
      month: Month,
      driverId: Id.optional(),
      format: z.enum(['json', 'xlsx']).default('json'),
      language,
    }),
    response: DriverMonths,
    produces: ['application/json', EXPORT_TYPES.xlsx],
  }),
  setShare: endpoint({
    method: 'PUT',
    path: '/members/:id/share',
    summary: "Set a driver's share of their takings from a month on",
    permission: 'providerAdmin',
    params: ById,
    body: DriverShare,
    response: NoContent,
  }),
};
