import type { Instant } from '@taxi/domain/common/time';

declare module '../../db/tables' {
  interface Tables {
    partnerInvites: { id: string; orgId: string; email: string; expiresAt: Instant };
  }
}
