import { authApi } from '@taxi/domain/api/auth';
import { enforce } from '@taxi/domain/common/refusals';
import { addMs, type Instant, MINUTE, SECOND } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import type { Call } from '../../http/api';
import { type Limit, spend } from '../../runtime/limits';
import { hashSecret, newCode, newId } from '../../runtime/secrets';
import { signInMail } from '../../core/mail/messages';
import { openSession } from './sessions';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

// A longer window would let a stranger lock someone out of their account for that long.
const CODES_PER_ADDRESS: Limit = { name: 'codes', max: 5, perMs: 10 * MINUTE };
// A whole call centre can sit behind one network address.
const CODES_PER_CALLER: Limit = { name: 'codes by caller', max: 500, perMs: 10 * MINUTE };
const TRIES_PER_CALLER: Limit = { name: 'tries by caller', max: 1000, perMs: 10 * MINUTE };

const hashCode = (email: string, code: string) => hashSecret(`${email} ${code}`);

export function registerSignIn({ api, db, clock, config, mailer, background }: Context): void {
  const spendForCaller = async (executor: Executor, limit: Limit, address: string, now: Instant) => {
    if (config.rateLimit > 0) await spend(executor, limit, address, now);
  };

  api.write(authApi.requestCode, async ({ tx, body: { email, language }, request, now }) => {
    await spend(tx, CODES_PER_ADDRESS, email, now);
    await spendForCaller(tx, CODES_PER_CALLER, request.ip, now);

    const code = newCode();
    const fresh = { codeHash: hashCode(email, code), tries: 0, expiresAt: addMs(now, CODE_MINUTES * MINUTE) };
    await tx.sql
      .insertInto('signInCodes')
      .values({ email, ...fresh })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
      .execute();

    const user = await tx.sql
      .selectFrom('users')
      .select('language')
      .where('email', '=', email)
      .executeTakeFirst();
    tx.afterCommit(() =>
      mailer.send({ to: email, ...signInMail(language ?? user?.language ?? 'en', code, CODE_MINUTES) }),
    );
    return { expiresInSeconds: (CODE_MINUTES * MINUTE) / SECOND };
  });

  /** Outside the transaction, because a wrong try must be counted although it is refused. */
  async function countTry({ body: { email, code }, request, now }: Call<typeof authApi.signIn>) {
    await spendForCaller(db, TRIES_PER_CALLER, request.ip, now);
    const stored = await db.sql
      .updateTable('signInCodes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', MAX_TRIES)
      .where('expiresAt', '>', now)
      .returning('codeHash')
      .executeTakeFirst();
    enforce(stored?.codeHash === hashCode(email, code) ? null : 'wrong_code');
  }

  /** A lost answer can be asked for again for as long as a code lasts, unless its session has ended. */
  async function requireFreshSession({ token }: { token: string }, { now }: { now: Instant }) {
    const session = await db.sql
      .selectFrom('sessions')
      .select('id')
      .where('tokenHash', '=', hashSecret(token))
      .where('createdAt', '>', addMs(now, -CODE_MINUTES * MINUTE))
      .executeTakeFirst();
    enforce(session ? null : 'wrong_code');
  }

  api.write(
    authApi.signIn,
    async ({ tx, body: { email, code, language = 'en' }, request, now }) => {
      const used = await tx.sql
        .deleteFrom('signInCodes')
        .where((row) => row.and({ email, codeHash: hashCode(email, code) }))
        .returning('email')
        .executeTakeFirst();
      enforce(used ? null : 'wrong_code');
      const user = await tx.sql
        .insertInto('users')
        .values({ id: newId(), email, language, createdAt: now })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      return { token: await openSession(tx, user.id, request.headers['user-agent'], now) };
    },
    { before: countTry, checkReplay: requireFreshSession },
  );

  background.addChore('expire sign-in codes and counters', async () => {
    await db.sql.deleteFrom('signInCodes').where('expiresAt', '<', clock.now()).execute();
    await db.sql.deleteFrom('rateCounters').where('resetsAt', '<', clock.now()).execute();
  });
}
