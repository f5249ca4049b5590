import type { phoneCheck } from '@/i18n/en/phone-check';

/** What a check found, which is also the key of its words. */
export type Finding = keyof typeof phoneCheck.finding;

export type CheckName = keyof typeof phoneCheck.check;

export interface Check {
  name: CheckName;
  /** Undefined while it is being tried. */
  finding: Finding | undefined;
  retry?: () => void;
}
