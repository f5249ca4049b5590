import { authApi } from '@taxi/domain/api/auth';
import { enforce, Refusal } from '@taxi/domain/common/refusals';
import { addMs, type Instant, MINUTE, SECOND } from '@taxi/domain/common/time';
import type { Context } from '../../context';
import { expireRows } from '../../db/table-slices';
import type { Executor } from '../../db/database';
import type { Call } from '../../http/api';
import { type Limit, networkOf, resetLimit, spend } from '../../runtime/limits';
import { hashSecret, newCode, newId } from '../../runtime/secrets';
import { answerWithDelivery } from '../../core/mail/mailer';
import { signInMail } from '../../core/mail/messages';
import { openSession } from './sessions';

const CODE_MINUTES = 10;

// What one caller does never uses up another's allowance for the same address, short of the far higher totals.
const OWN_CODES: Limit = { name: 'codes of a caller', max: 5, perMs: 10 * MINUTE };
const OWN_TRIES: Limit = { name: 'tries of a caller', max: 5, perMs: 10 * MINUTE };
const CODES_PER_ADDRESS: Limit = { name: 'codes', max: 50, perMs: 10 * MINUTE };
/** By all callers since the newest code, of which there are 850,000 million. */
const MAX_TRIES = 1000;
// A whole call centre can sit behind one network address.
const CODES_PER_CALLER: Limit = { name: 'codes by caller', max: 500, perMs: 10 * MINUTE };
const TRIES_PER_CALLER: Limit = { name: 'tries by caller', max: 1000, perMs: 10 * MINUTE };

/** A new code does not end those mailed before it, or anyone could end them by asking. */
const ADD_CODE = `insert into sign_in_codes as held (email, code_hash, tries, expires_at) values ($1, $2, 0, $3)
  on conflict (email) do update set code_hash = $2, tries = 0, expires_at = $3, earlier_codes = (
    select coalesce(jsonb_object_agg(key, value), '{}')
    from jsonb_each_text(held.earlier_codes || jsonb_build_object(held.code_hash, held.expires_at))
    where value::timestamptz > $4)`;
const IS_LIVE_CODE = `(code_hash = $2 and expires_at > $3 or (earlier_codes ->> $2)::timestamptz > $3)`;
const COUNT_TRY = `update sign_in_codes set tries = tries + 1 where email = $1 and tries < ${MAX_TRIES}
  returning ${IS_LIVE_CODE} as "isRight"`;
const USE_CODE = `delete from sign_in_codes where email = $1 and ${IS_LIVE_CODE} returning email`;

const hashCode = (email: string, code: string) => hashSecret(`${email} ${code}`);

export function registerSignIn({ api, db, clock, config, mailer, background }: Context): void {
  const spendForCaller = async (executor: Executor, limit: Limit, address: string, now: Instant) => {
    if (config.rateLimit > 0) await spend(executor, limit, address, now);
  };

  api.write(authApi.requestCode, async ({ tx, body: { email, language }, request, now }) => {
    const network = networkOf(request.ip);
    await spend(tx, OWN_CODES, `${network} ${email}`, now);
    await spend(tx, CODES_PER_ADDRESS, email, now);
    await spendForCaller(tx, CODES_PER_CALLER, network, now);
    await resetLimit(tx, OWN_TRIES, `${network} ${email}`);

    const code = newCode();
    await tx.prepared(ADD_CODE, [email, hashCode(email, code), addMs(now, CODE_MINUTES * MINUTE), now]);

    const user = await tx.sql
      .selectFrom('users')
      .select('language')
      .where('email', '=', email)
      .executeTakeFirst();
    const mail = { to: email, ...signInMail(language ?? user?.language ?? 'en', code, CODE_MINUTES) };
    return answerWithDelivery(tx, mailer, mail, { expiresInSeconds: (CODE_MINUTES * MINUTE) / SECOND });
  });

  /** Outside the transaction, because a wrong try must be counted although it is refused. */
  async function countTry({ body: { email, code }, request, now }: Call<typeof authApi.signIn>) {
    const network = networkOf(request.ip);
    await spendForCaller(db, TRIES_PER_CALLER, network, now);
    // A caller who has used up their tries learns nothing more, and adds nothing to the total.
    await spend(db, OWN_TRIES, `${network} ${email}`, now).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal('wrong_code') : error;
    });
    const [tried] = await db.prepared<{ isRight: boolean | null }>(COUNT_TRY, [
      email,
      hashCode(email, code),
      now,
    ]);
    enforce(tried?.isRight ? null : 'wrong_code');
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
      const [used] = await tx.prepared(USE_CODE, [email, hashCode(email, code), now]);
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
    await expireRows(db, 'signInCodes', 'expiresAt', clock.now());
    await expireRows(db, 'rateCounters', 'resetsAt', clock.now());
  });
}
