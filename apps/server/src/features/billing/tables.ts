import type { Customer } from '@taxi/domain/billing/customer';
import type { Invoice, Payment } from '@taxi/domain/billing/invoice';
import type { Entry } from '@taxi/domain/billing/ledger';
import type { Month } from '@taxi/domain/billing/month';
import type { Review } from '@taxi/domain/billing/lines';
import type { TariffTerms } from '@taxi/domain/billing/tariff';
import type { Instant } from '@taxi/domain/common/time';

interface Parties {
  providerOrgId: string;
  assistanceOrgId: string | null;
  customerId: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    customers: Customer;
    invoices: Parties &
      Pick<Invoice, 'id' | 'month' | 'number' | 'issuedOn' | 'dueOn' | 'rates' | 'totalEur'> & {
        parties: Pick<Invoice, `${'provider' | 'customer'}${'Name' | 'TaxId'}` | 'customerAddress'>;
      };
    invoiceFiles: { invoiceId: string; pdf: Buffer };
    payments: Payment & { invoiceId: string };
    driverShares: { driverId: string; fromMonth: Month; percent: number };
    tariffs: Parties & { id: string; startsOn: string; terms: TariffTerms };
    agreedTariffs: {
      id: string;
      providerOrgId: string;
      assistanceOrgId: string;
      startsOn: string;
      terms: TariffTerms;
    };
    declinedTariffs: { tariffId: string; assistanceOrgId: string };
    /** `closedAt` is when the last closing began to read the jobs. */
    closedMonths: { providerOrgId: string; closedThrough: Month; closedAt: Instant };
    /** Jobs whose charge changed long after they ended, which no index of `jobs` would find. */
    lateCharges: { jobId: string; at: Instant };
    /** When each ride had its passenger on board, indexed for finding two at once. */
    rideSpans: { jobId: string; driverId: string; boardedAt: Instant; dropoffAt: Instant };
    statementEntries: Parties & Entry;
    statementReviews: Review & { jobId: string; reviewedBy: string; reviewedAt: Instant };
  }
}
