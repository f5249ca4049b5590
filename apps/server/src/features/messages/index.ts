import type { Context } from '../../context';
import { registerReading } from './reading';
import { registerWriting } from './writing';

export { exportedMessages } from './records';

export function registerMessages(context: Context): void {
  registerReading(context);
  registerWriting(context);
}
