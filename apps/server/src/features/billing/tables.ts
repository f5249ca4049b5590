import type { Entry } from '@taxi/domain/billing/ledger';
import type { Month } from '@taxi/domain/billing/month';
import type { Review } from '@taxi/domain/billing/statement';
import type { TariffTerms } from '@taxi/domain/billing/tariff';
import type { Instant } from '@taxi/domain/common/time';

interface Parties {
  providerOrgId: string;
  assistanceOrgId: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    tariffs: Parties & { id: string; startsOn: string; terms: TariffTerms };
    /** `closedAt` is when the last closing began to read the jobs. */
    closedMonths: { providerOrgId: string; closedThrough: Month; closedAt: Instant };
    statementEntries: Parties & Entry;
    statementReviews: Review & { jobId: string; entryId: string; reviewedBy: string; reviewedAt: Instant };
  }
}
