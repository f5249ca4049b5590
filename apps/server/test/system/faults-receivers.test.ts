import { createECDH, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { startReceiver } from '../outside/loopback';
import { eventually } from '../waiting';
import { isLongRun, startTrial } from './faults/trial';
import { newDatabase } from './support/database';
import { PatientClient } from './support/patient-client';

const WRITES_PER_FAULT = isLongRun ? 1000 : 60;

test('mail, push and webhook receivers that hang or fail hold up no work, and miss nothing', async ({
  task,
}) => {
  const local = { WEBHOOK_ALLOW_HOSTS: '127.0.0.1', WEB_PUSH_ALLOW_HOSTS: '127.0.0.1' };
  let fault: 'hang' | { status: number } | undefined = 'hang';
  const delivered = new Set<string>();
  const hook = await startReceiver(({ body }) => {
    const { job } = JSON.parse(body.toString()).data;
    if (!fault) delivered.add(`${job.id} ${job.version}`);
    return fault ?? { status: 204 };
  });
  const pushService = await startReceiver(() => fault ?? { status: 201 });
  const trial = await startTrial(
    { ...(await newDatabase('embedded')), ...local },
    1,
    async ({ operator, dispatcher }) => {
      await operator.must('POST', '/webhooks', { url: hook.url });
      const keys = {
        p256dh: createECDH('prime256v1').generateKeys('base64url'),
        auth: randomBytes(16).toString('base64url'),
      };
      await dispatcher.must('PUT', '/push/device', { platform: 'web', endpoint: pushService.url, keys });
    },
  );
  const askForCode = (email: string) =>
    new PatientClient(trial.network).must('POST', '/auth/code', { email });

  // Mail is retried for a few minutes only, so its outage stays short in the long run too.
  const addresses = { frozen: 'first@example.com', cut: 'second@example.com' };
  for (const state of ['frozen', 'cut'] as const) {
    trial.mailLine.set(state);
    await askForCode(addresses[state]);
    await trial.fleet.progress(20);
  }
  trial.mailLine.set('open');

  await trial.fleet.progress(WRITES_PER_FAULT);
  fault = { status: 503 };
  await trial.fleet.progress(WRITES_PER_FAULT);
  await eventually(() => expect(pushService.received).not.toHaveLength(0));
  fault = undefined;

  await trial.audit(task.name);
  expect(Object.keys(trial.network.answers).filter((outcome) => !/^[24]/.test(outcome))).toEqual([]);
  for (const email of Object.values(addresses)) await trial.mailbox.next(email);
  const changes = trial.fleet.rides.flatMap(({ id, writes }) =>
    writes.map(({ version }) => `${id} ${version}`),
  );
  await eventually(
    () => expect(changes.filter((change) => !delivered.has(change))).toEqual([]),
    isLongRun ? 900_000 : 120_000,
  );
});
