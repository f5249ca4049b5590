import { useEffect, type ComponentType } from 'react';
import { ChangeVehicleSheet } from './ChangeVehicleSheet';
import { closeJobSheet, useOpenSheet, type JobSheetProps, type SheetKind } from '@/parts/job/open-sheet';
import {
  AddChargeSheet,
  AskForCorrectionSheet,
  HandBackSheet,
  StepTimeSheet,
  UndoSheet,
} from './MishapSheets';
import { ClientMovedSheet, ProposeDestinationSheet, SettleDestinationSheet } from './TripSheets';

export type Sheets = Record<SheetKind, ComponentType<JobSheetProps>>;

export const DRIVER_SHEETS = {
  changeVehicle: ChangeVehicleSheet,
  clientMoved: ClientMovedSheet,
  proposeDestination: ProposeDestinationSheet,
  settleDestination: SettleDestinationSheet,
  undo: UndoSheet,
  setStepTime: StepTimeSheet,
  handBack: HandBackSheet,
  askForCorrection: AskForCorrectionSheet,
  addCharge: AddChargeSheet,
};

export function JobSheets({ sheets }: { sheets: Partial<Sheets> }) {
  const sheet = useOpenSheet((state) => state.sheet);
  // Whoever signs in next must not find it open.
  useEffect(() => closeJobSheet, []);
  if (!sheet) return null;
  const OpenSheet = sheets[sheet.kind];
  return OpenSheet && <OpenSheet key={sheet.job.id} job={sheet.job} onClose={closeJobSheet} />;
}
