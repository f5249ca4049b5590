import type { PushDevice } from '@taxi/domain/api/notifications';
import type { Instant } from '@taxi/domain/common/time';

declare module '../../db/tables' {
  interface Tables {
    /** `token` is the platform's, or a browser's endpoint. */
    pushTokens: {
      token: string;
      sessionId: string;
      memberId: string;
      device: PushDevice;
      updatedAt: Instant;
      /** Set while its push service refuses our pushes. */
      refusedAt: Instant | null;
    };
  }
}
