export interface TrackingLink {
  tokenHash: string;
  jobId: string;
  /** Whose office made it. */
  orgId: string;
}

declare module '../../db/tables' {
  interface Tables {
    trackingLinks: TrackingLink;
  }
}
