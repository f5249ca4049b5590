import { useEffect, type ComponentType } from 'react';
import { AssignSheet } from './AssignSheet';
import { CancelSheet } from './CancelSheet';
import { ChangeVehicleSheet } from './ChangeVehicleSheet';
import { ForwardSheet } from './ForwardSheet';
import { closeJobSheet, useOpenSheet, type JobSheetProps, type SheetKind } from '@/parts/job/open-sheet';
import {
  AddChargeSheet,
  AskForCorrectionSheet,
  HandBackSheet,
  StepTimeSheet,
  UndoSheet,
} from './MishapSheets';
import { NameDriverSheet } from './NameDriverSheet';
import { PencilSheet } from './PencilSheet';
import { PriceSheet } from './PriceSheet';
import { PromiseSheet } from './PromiseSheet';
import { RejectSheet, RequestCancelSheet, WithdrawSheet } from './ReasonSheets';
import { ClientMovedSheet, ProposeDestinationSheet, SettleDestinationSheet } from './TripSheets';

const SHEETS: Record<SheetKind, ComponentType<JobSheetProps>> = {
  assign: AssignSheet,
  nameDriver: NameDriverSheet,
  pencil: PencilSheet,
  promise: PromiseSheet,
  changeVehicle: ChangeVehicleSheet,
  clientMoved: ClientMovedSheet,
  proposeDestination: ProposeDestinationSheet,
  settleDestination: SettleDestinationSheet,
  undo: UndoSheet,
  setStepTime: StepTimeSheet,
  handBack: HandBackSheet,
  askForCorrection: AskForCorrectionSheet,
  addCharge: AddChargeSheet,
  namePrice: PriceSheet,
  reject: RejectSheet,
  cancel: CancelSheet,
  withdraw: WithdrawSheet,
  requestCancel: RequestCancelSheet,
  forward: ForwardSheet,
};

export function JobSheets() {
  const sheet = useOpenSheet((state) => state.sheet);
  // Whoever signs in next must not find it open.
  useEffect(() => closeJobSheet, []);
  if (!sheet) return null;
  const OpenSheet = SHEETS[sheet.kind];
  return <OpenSheet key={sheet.job.id} job={sheet.job} onClose={closeJobSheet} />;
}
