import type { Language } from '@taxi/domain/common/fields';
import type { Instant } from '@taxi/domain/common/time';
import type { OwnProfile, Standing } from '@taxi/domain/directory/provider';
import type { Alert, Audience } from '@taxi/domain/jobs/alerts';
import type { Completion, JobEvent, JobRecord } from '@taxi/domain/jobs/model';
import type { Stage } from '@taxi/domain/jobs/status';
import type { Position } from '@taxi/domain/location/positions';
import type { Invite, Member, Organisation, Vehicle } from '@taxi/domain/orgs/model';

/** The core's tables. A feature adds its own with `declare module`, in its `tables.ts`. */
export interface Tables {
  users: { id: string; email: string; language: Language; createdAt: Instant };
  signInCodes: {
    email: string;
    codeHash: string;
    tries: number;
    expiresAt: Instant;
    /** When each expires, by its hash. */
    earlierCodes: Record<string, Instant>;
  };
  sessions: {
    id: string;
    tokenHash: string;
    userId: string;
    userAgent: string;
    createdAt: Instant;
    lastUsedAt: Instant;
  };
  organisations: Organisation & {
    linkCode: string | null;
    /** The company that keeps this provider's record. Null once it has an account. */
    listedBy?: string | null;
  };
  providerLinks: { assistanceOrgId: string; providerOrgId: string; active: boolean } & Partial<Standing>;
  providerProfiles: OwnProfile & { providerOrgId: string };
  vehicles: Vehicle & { plateKey: string };
  members: Omit<Member, 'email'>;
  invites: Omit<Invite, 'code'> & { codeHash: string; memberId: string | null };
  apiKeys: {
    id: string;
    orgId: string;
    name: string;
    tokenHash: string;
    createdAt: Instant;
    lastUsedAt: Instant | null;
    revokedAt: Instant | null;
  };

  jobs: Omit<JobRecord, 'completion'> & { stage: Stage };
  completions: Completion & { signature: string | null };
  jobEvents: JobEvent & { jobVersion: number };
  jobSearch: { jobId: string; terms: string };
  locationPings: Position & { isTap?: boolean };
  alerts: Alert &
    Audience & {
      /** It is in an office's list. One that has been dealt with stays so until that list is next read. */
      isOpen: boolean;
      jobVersion: number;
    };

  tasks: {
    id: string;
    kind: string;
    lane: string;
    payload: unknown;
    attempt: number;
    runAt: Instant;
    createdAt: Instant;
  };
  idempotencyKeys: { id: string; fingerprint: string; outcome: unknown; createdAt: Instant };
  rateCounters: { key: string; count: number; resetsAt: Instant };
  generatedKeys: { name: string; value: unknown };
}
