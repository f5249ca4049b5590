import { create } from 'zustand';
import type { Job } from '@taxi/domain/jobs/model';

export type SheetKind =
  | 'assign'
  | 'nameDriver'
  | 'pencil'
  | 'promise'
  | 'changeVehicle'
  | 'clientMoved'
  | 'proposeDestination'
  | 'settleDestination'
  | 'undo'
  | 'setStepTime'
  | 'handBack'
  | 'askForCorrection'
  | 'addCharge'
  | 'namePrice'
  | 'reject'
  | 'cancel'
  | 'withdraw'
  | 'requestCancel'
  | 'forward';

/** `job` is as it was when the sheet opened: sending its version is what detects a concurrent edit. */
export type JobSheetProps = { job: Job; onClose: () => void };

/** Held outside the lists, because accepting a job takes its row away while its sheet is open. */
export const useOpenSheet = create<{ sheet: { kind: SheetKind; job: Job } | null }>(() => ({ sheet: null }));

export const openJobSheet = (kind: SheetKind, job: Job) => useOpenSheet.setState({ sheet: { kind, job } });
export const closeJobSheet = () => useOpenSheet.setState({ sheet: null });
export const refreshJobSheet = (job: Job) =>
  useOpenSheet.setState(({ sheet }) => ({ sheet: sheet?.job.id === job.id ? { ...sheet, job } : sheet }));
