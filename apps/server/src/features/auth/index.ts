import type { Context } from '../../context';
import { registerMe } from './me';
import { registerSessions } from './sessions';
import { registerSignIn } from './sign-in';

export { openSession } from './sessions';

export function registerAuth(context: Context): void {
  registerSignIn(context);
  registerSessions(context);
  registerMe(context);
}
