export interface OnCallRow {
  orgId: string;
  memberIds: string[];
}

declare module '../../db/tables' {
  interface Tables {
    onCall: OnCallRow;
  }
}
