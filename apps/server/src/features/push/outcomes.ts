import type { Instant } from '@taxi/domain/common/time';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { PushOutcome } from './senders/sender';

/** Keeps what a push taught about its device. The usual success writes nothing. */
export async function noteOutcome(
  { sql }: Database,
  { token, refusedAt }: Pick<Tables['pushTokens'], 'token' | 'refusedAt'>,
  { outcome }: PushOutcome,
  now: Instant,
): Promise<void> {
  const device = sql.updateTable('pushTokens').where('token', '=', token);
  if (outcome === 'token_invalid') await sql.deleteFrom('pushTokens').where('token', '=', token).execute();
  else if (outcome === 'refused') await device.set({ refusedAt: now }).execute();
  else if (outcome === 'sent' && refusedAt) await device.set({ refusedAt: null }).execute();
}
