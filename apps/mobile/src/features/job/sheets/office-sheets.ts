import { AssignSheet } from './AssignSheet';
import { CancelSheet } from './CancelSheet';
import { ForwardSheet } from './ForwardSheet';
import { NameDriverSheet } from './NameDriverSheet';
import { PencilSheet } from './PencilSheet';
import { PriceSheet } from './PriceSheet';
import { PromiseSheet } from './PromiseSheet';
import { RejectSheet, RequestCancelSheet, WithdrawSheet } from './ReasonSheets';
import { DRIVER_SHEETS, type Sheets } from './JobSheets';

export const OFFICE_SHEETS: Sheets = {
  ...DRIVER_SHEETS,
  assign: AssignSheet,
  nameDriver: NameDriverSheet,
  pencil: PencilSheet,
  promise: PromiseSheet,
  namePrice: PriceSheet,
  reject: RejectSheet,
  cancel: CancelSheet,
  withdraw: WithdrawSheet,
  requestCancel: RequestCancelSheet,
  forward: ForwardSheet,
};
