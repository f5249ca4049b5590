export { changedFields } from './changed-fields';
export { DutySheet } from './DutySheet';
export { FirstSteps } from './FirstSteps';
export { TaxIdWarning } from './TaxIdWarning';
export { foundingTimeZone } from './time-zones';
export { useNeedsFirstSteps } from './use-first-steps';
export { ClaimRow } from './claim/ClaimRow';
