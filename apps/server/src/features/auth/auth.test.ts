import { authApi } from '@taxi/domain/api/auth';
import { DAY, MINUTE } from '@taxi/domain/common/time';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { foundOrganisation, signIn, unique } from '../../../test/builders';
import { subscribe } from '../../../test/socket';

const server = await startTestServer({ env: { TRUST_PROXY: 'on' } });
afterAll(() => server.close());
const { stranger, mailbox, clock } = server;

async function askForCode(email = `${unique()}@example.com`) {
  await stranger.call(authApi.requestCode, { body: { email } });
  return { email, code: await mailbox.nextCode(email) };
}
const tryCode = async (body) => (await stranger.refusal(authApi.signIn, { body }))?.code ?? 'signed in';

describe('a sign-in code', () => {
  test('is mailed, starts the subject, and is never in the answer or the database', async () => {
    const email = `${unique()}@example.com`;
    const answer = await stranger.call(authApi.requestCode, { body: { email, language: 'es' } });
    const { subject } = await mailbox.next(email);
    expect(answer).toEqual({ expiresInSeconds: 600, delivery: 'sent' });
    expect(subject).toMatch(/^[A-HJKMNP-Z2-9]{8} es tu código/);

    const code = subject.slice(0, 8);
    const { sql } = server.context.db;
    expect(JSON.stringify(await sql.selectFrom('signInCodes').selectAll().execute())).not.toContain(code);
    const { token } = await stranger.call(authApi.signIn, { body: { email, code } });
    expect(JSON.stringify(await sql.selectFrom('sessions').selectAll().execute())).not.toContain(token);
  });

  test('works once, even when tried twice at the same moment, whatever the case and spaces', async () => {
    const { email, code } = await askForCode();
    const typed = {
      email: ` ${email.toUpperCase()} `,
      code: ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase(),
    };
    expect((await Promise.all([tryCode(typed), tryCode(typed)])).sort()).toEqual(['signed in', 'wrong_code']);
  });

  test('whose answer was lost gives the same session to a repeat with its key, and to nobody else', async () => {
    const request = { key: crypto.randomUUID(), body: await askForCode() };
    const [first, twin] = await Promise.all([1, 2].map(() => stranger.call(authApi.signIn, request)));
    expect([twin, await stranger.call(authApi.signIn, request)]).toEqual([first, first]);
    expect((await createClient(server.url, first.token).call(authApi.sessions)).items).toHaveLength(1);
    expect(await stranger.refusal(authApi.signIn, { ...request, key: 'another' })).toMatchObject({
      code: 'wrong_code',
    });
    const stored = await server.context.db.sql.selectFrom('idempotencyKeys').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(first.token);
  });

  test.each([
    ['its session has ended', ({ token }) => createClient(server.url, token).call(authApi.signOut)],
    ['ten minutes', () => clock.advance(10 * MINUTE)],
  ])('cannot be repeated with its key after %s', async (_name, afterwards) => {
    const request = { key: crypto.randomUUID(), body: await askForCode() };
    await afterwards(await stranger.call(authApi.signIn, request));
    expect(await stranger.refusal(authApi.signIn, request)).toMatchObject({ code: 'wrong_code' });
  });

  test.each([
    [4, 'signed in'],
    [5, 'wrong_code'],
  ])('after %d wrong tries gives: %s', async (tries, outcome) => {
    const { email, code } = await askForCode();
    await Promise.all(Array.from({ length: tries }, () => tryCode({ email, code: 'WRONG234' })));
    expect(await tryCode({ email, code })).toBe(outcome);
  });

  test('lasts ten minutes, and is for its own address alone', async () => {
    const [mine, theirs] = [await askForCode(), await askForCode()];
    expect(await tryCode({ email: theirs.email, code: mine.code })).toBe('wrong_code');
    clock.advance(10 * MINUTE);
    expect(await tryCode(mine)).toBe('wrong_code');
  });

  test("survives a stranger's wrong tries and requests, which leave its owner's allowance whole", async () => {
    const { email, code } = await askForCode();
    for (let count = 0; count < 8; count++) {
      // One subscriber, changing address within their own network.
      const headers = { 'x-forwarded-for': `2001:db8::${count + 1}` };
      const asked = await stranger.send(authApi.requestCode, { headers, body: { email } });
      expect(asked.status).toBe(count < 5 ? 200 : 429);
      for (let tries = 0; tries < 6; tries++)
        await stranger.send(authApi.signIn, { headers, body: { email, code: 'WRONG234' } });
    }
    expect(await stranger.refusal(authApi.requestCode, { body: { email } })).toBeNull();
    expect(await tryCode({ email, code })).toBe('signed in');
  });

  test('keeps its own ten minutes beside newer ones, and all end when one is used', async () => {
    const oldest = await askForCode();
    clock.advance(6 * MINUTE);
    const [middle, newest] = [await askForCode(oldest.email), await askForCode(oldest.email)];
    clock.advance(5 * MINUTE);
    const outcomes = [await tryCode(oldest), await tryCode(middle), await tryCode(newest)];
    expect(outcomes).toEqual(['wrong_code', 'signed in', 'wrong_code']);
  });

  test('is said to be refused or delayed when the relay does not take it', async () => {
    const deliveryTo = async (email) =>
      (await stranger.call(authApi.requestCode, { body: { email } })).delivery;
    expect(await deliveryTo('ana@refused.example')).toBe('refused');
    expect(await deliveryTo('ana@busy.example')).toBe('delayed');
  });

  test('is sent five times in ten minutes at most', async () => {
    const body = { email: `${unique()}@example.com` };
    for (let count = 0; count < 5; count++) await askForCode(body.email);
    const sixth = await stranger.send(authApi.requestCode, { body });
    expect(sixth.status).toBe(429);
    expect(Number(sixth.headers.get('retry-after'))).toBeGreaterThan(500);
    clock.advance(10 * MINUTE);
    expect(await tryCode(await askForCode(body.email))).toBe('signed in');
  });
});

describe('a session', () => {
  test('starts with no organisation', async () => {
    const person = await signIn(server);
    expect(await person.call(authApi.me)).toMatchObject({
      email: person.email,
      member: null,
      organisation: null,
    });
  });

  test('ends at sign-out, with its socket', async () => {
    const admin = await foundOrganisation(server, 'provider');
    const socket = await subscribe(admin);
    await admin.call(authApi.signOut);
    expect(await admin.refusal(authApi.me)).toMatchObject({ status: 401, code: 'unauthenticated' });
    expect(await socket.closed).toBe(4401);
  });

  test('can list the others and sign them out', async () => {
    const phone = await signIn(server);
    const desk = await signIn(server, phone.email);
    await phone.call(authApi.me);
    expect((await desk.call(authApi.sessions)).items.map(({ current }) => current)).toEqual([true, false]);
    await desk.call(authApi.signOutOthers);
    expect([await phone.refusal(authApi.me), await desk.refusal(authApi.me)]).toMatchObject([
      { status: 401 },
      null,
    ]);
  });

  test('expires after 60 days unused, and not while in use', async () => {
    const [idle, busy] = [await signIn(server), await signIn(server)];
    clock.advance(59 * DAY);
    await busy.call(authApi.me);
    clock.advance(2 * DAY);
    expect([await idle.refusal(authApi.me), await busy.refusal(authApi.me)]).toMatchObject([
      { status: 401 },
      null,
    ]);
  });

  test('has a rate limit of its own', async () => {
    const limited = await startTestServer({ env: { RATE_LIMIT: '3' } });
    onTestFinished(() => limited.close());
    const [greedy, other] = [await signIn(limited), await signIn(limited)];
    const answers = await Promise.all([1, 2, 3, 4].map(() => greedy.send(authApi.me)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429]);
    expect(answers.find(({ ok }) => !ok).headers.get('retry-after')).toMatch(/^\d+$/);
    expect(await other.refusal(authApi.me)).toBeNull();
  });
});
