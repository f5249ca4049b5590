import { checkFields, fieldError } from '@taxi/domain/common/field-errors';
import { badFields, Refusal, type RefusalCode } from '@taxi/domain/common/refusals';
import { addMs, DAY } from '@taxi/domain/common/time';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createSharedRead } from '../db/shared-statement';
import type { Rows } from '../db/bulk-write';
import { type Database, violatedUnique } from '../db/database';
import { expireRows } from '../db/table-slices';
import type { Background } from '../runtime/background';
import type { Clock } from '../runtime/clock';
import { hashSecret } from '../runtime/secrets';
import { bodyText } from './uploads';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
export const IdempotencyKey = z.string().min(1).max(255);
const KEPT_MS = 3 * DAY;

/** The row that records an outcome. It must commit with the write itself; with no key there is none. */
export type Receipt<Outcome> = (outcome: Outcome) => Rows;

export interface IdempotentWrite<Outcome, Answer> {
  run(receipt: Receipt<Outcome> | undefined): Promise<Answer>;
  replay(outcome: Outcome): Answer | Promise<Answer>;
  /** Throws if the caller may no longer learn even of an earlier refusal. */
  checkAccess?(): Promise<unknown>;
}

interface Stored {
  id: string;
  fingerprint: string;
  outcome: { done: unknown } | { refused: RefusalCode };
}

/** The first 128 bits of the hash, in a uuid column because that is the smallest key. */
const idFrom = (digest: string) => digest.slice(0, 32);
const FIND = `select replace(id::text, '-', '') as id, fingerprint, outcome from idempotency_keys where id = any($1::uuid[])`;

const isRuleRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal && [409, 422].includes(error.status);

export async function reviseReceipt(db: Database, { idempotencyKeys = [] }: Rows): Promise<void> {
  for (const { id, outcome } of idempotencyKeys)
    await db.sql.updateTable('idempotencyKeys').set({ outcome }).where('id', '=', id).execute();
}

export type Idempotency = ReturnType<typeof createIdempotency>;

export function createIdempotency(db: Database, clock: Clock, background: Background) {
  const find = createSharedRead(async (ids: string[][]) => {
    const rows = await db.prepared<Stored>(FIND, [`{${ids.join()}}`]);
    return new Map(rows.map((row) => [row.id, row]));
  });

  background.addChore('expire idempotency keys', () =>
    expireRows(db, 'idempotencyKeys', 'createdAt', addMs(clock.now(), -KEPT_MS)),
  );

  async function runOnce<Outcome, Answer>(
    request: FastifyRequest,
    scopedKey: string,
    write: IdempotentWrite<Outcome, Answer>,
  ): Promise<Answer> {
    const id = idFrom(hashSecret(scopedKey));
    const fingerprint = idFrom(
      hashSecret(`${scopedKey} ${request.method} ${request.url} ${bodyText(request)}`),
    );
    const row = (rowId: string, outcome: Stored['outcome']) => ({
      id: rowId,
      fingerprint,
      outcome,
      createdAt: clock.now(),
    });

    // A refusal changed nothing, so it is filed under the fingerprint and leaves the key free for a corrected request.
    const findEarlier = async () => {
      const stored = await find([id, fingerprint]);
      return stored.get(id) ?? stored.get(fingerprint);
    };
    const replay = async ({ outcome, ...earlier }: Stored) => {
      if (earlier.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
      if ('done' in outcome) return write.replay(outcome.done as Outcome);
      await write.checkAccess?.();
      throw new Refusal(outcome.refused);
    };

    const earlier = await findEarlier();
    if (earlier) return replay(earlier);
    try {
      return await write.run((done) => ({ idempotencyKeys: [row(id, { done })] }));
    } catch (error) {
      if (!(error instanceof Refusal) && !violatedUnique(error)) throw error;
      // Perhaps it lost a race against its own twin.
      const twin = await findEarlier();
      if (twin) return replay(twin);
      if (isRuleRefusal(error)) {
        const refusal = row(fingerprint, { refused: error.code });
        await db.sql
          .insertInto('idempotencyKeys')
          .values(refusal)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      throw error;
    }
  }

  /** Runs a write, or repeats its first outcome when this caller has used the request's key before. */
  return <Outcome, Answer>(
    request: FastifyRequest,
    callerId: string,
    write: IdempotentWrite<Outcome, Answer>,
  ): Promise<Answer> => {
    const header = request.headers[IDEMPOTENCY_KEY_HEADER];
    if (header === undefined) return write.run(undefined);
    const { value: key } = checkFields(IdempotencyKey, header);
    if (key === undefined) throw badFields(fieldError('Idempotency-Key', 'invalid'));
    return runOnce(request, `${callerId} ${key}`, write);
  };
}
