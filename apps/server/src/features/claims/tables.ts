import type { Instant } from '@taxi/domain/common/time';

declare module '../../db/tables' {
  interface Tables {
    claimCodes: { codeHash: string; providerOrgId: string; contactHash: string; expiresAt: Instant };
    /** A record whose history has gone to the provider that claimed it. */
    mergedProviders: { recordId: string; mergedInto: string };
  }
}
