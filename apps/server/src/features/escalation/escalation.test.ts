import { escalationApi } from '@taxi/domain/api/escalation';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { linksApi } from '@taxi/domain/api/orgs';
import { ridesApi } from '@taxi/domain/api/rides';
import { addMs, MINUTE } from '@taxi/domain/common/time';
import { DEFAULT_WAITS } from '@taxi/domain/escalation/settings';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addMember,
  advance,
  assign,
  buildWorld,
  foundOrganisation,
  jobIn,
  link,
} from '../../../test/builders';
import { startTestServer } from '../../../test/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const wait = (minutes) => server.passTime(minutes * MINUTE);
const inMinutes = (minutes) => addMs(server.clock.now(), minutes * MINUTE);

/** The alerts that a person has had, oldest first, leaving out the announcement of each job. */
async function alertsOf(person) {
  const { items } = await person.call(alertsApi.list);
  return items
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'new_job')
    .reverse();
}

const entryFor = (dispatcher, changes) => ({
  providerOrgId: dispatcher.orgId,
  ...DEFAULT_WAITS,
  takesForwarded: true,
  ...changes,
});

describe('an unanswered request', () => {
  test.each([
    ['for now', {}, 0, 2, 5],
    ['on a link with its own waits', { remindAfterMin: 8, escalateAfterMin: 15 }, 0, 8, 15],
    ['for tomorrow', {}, 1440, 20, 50],
  ])(
    '%s alerts the dispatchers, then the operators once',
    async (_name, waits, notice, remindAt, escalateAt) => {
      const world = await buildWorld(server);
      const { operator, dispatcher } = world;
      await operator.call(escalationApi.save, {
        body: { autoForward: false, providers: [entryFor(dispatcher, waits)] },
      });
      const job = await jobIn(world, 'received', { scheduledAt: inMinutes(notice) });
      const alertsAt = async (minute) => {
        server.clock.set(addMs(job.createdAt, minute * MINUTE));
        await wait(0);
        return [[...new Set(await alertsOf(dispatcher))], await alertsOf(operator)];
      };

      expect(await alertsAt(remindAt - 0.5)).toEqual([[], []]);
      expect(await alertsAt(remindAt + 0.1)).toEqual([['still_waiting'], []]);
      expect(await alertsAt(escalateAt - 0.5)).toEqual([['still_waiting'], []]);
      expect(await alertsAt(escalateAt + 0.1)).toEqual([['still_waiting'], ['unanswered']]);
      expect(await alertsAt(escalateAt + 60)).toEqual([['still_waiting'], ['unanswered']]);
      expect(await operator.call(jobsApi.get, { params: job })).toMatchObject({
        status: 'received',
        version: 1,
      });
    },
  );

  test('that was a booking and is now wanted at once stops waiting like one', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'received', { scheduledAt: inMinutes(1440) });
    await world.operator.call(jobsApi.edit, { params: job, body: { scheduledAt: null, version: 1 } });
    await wait(5.1);
    expect(await alertsOf(world.operator)).toEqual(['unanswered']);
    await wait(60);
    expect(await alertsOf(world.operator)).toEqual(['unanswered']);
  });
});

test('a job that runs well alerts no office', async () => {
  const world = await buildWorld(server);
  await jobIn(world, 'on_site');
  await wait(60);
  expect([await alertsOf(world.dispatcher), await alertsOf(world.operator)]).toEqual([[], []]);
});

test('a booking with no driver alerts the dispatchers half an hour before, at its latest time', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'accepted', { scheduledAt: inMinutes(120) });
  await world.operator.call(jobsApi.edit, {
    params: job,
    body: { scheduledAt: inMinutes(180), version: job.version },
  });
  await wait(149);
  expect(await alertsOf(world.dispatcher)).toEqual(['edited']);
  await wait(1.1);
  expect(await alertsOf(world.dispatcher)).toEqual(['edited', 'due_without_driver']);
});

describe('an assignment', () => {
  test('alerts the dispatchers after 2 minutes unless its present driver has seen it', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'assigned');
    await world.driver.call(jobsApi.markSeen, { params: job });
    await wait(3);
    expect(await alertsOf(world.dispatcher)).toEqual([]);

    await assign({ ...world, driver: await addMember(server, world.dispatcher, 'driver') }, job);
    await wait(1.5);
    expect(await alertsOf(world.dispatcher)).toEqual([]);
    await wait(0.6);
    expect(await alertsOf(world.dispatcher)).toEqual(['unseen']);
  });

  test('gets no further timer, and no alert, when its driver undoes setting off', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'en_route');
    await world.driver.call(ridesApi.undo, { params: job, body: { version: job.version } });
    const timers = `select from tasks where payload->>'jobId' = $1 and payload->>'kind' = 'unseen'`;
    expect(await server.context.db.prepared(timers, [job.id])).toHaveLength(1);
    await wait(3);
    expect(await alertsOf(world.dispatcher)).toEqual([]);
  });
});

test('only the latest promise alerts, both sides, and only if the taxi is not there', async () => {
  const world = await buildWorld(server);
  const promise = (job, minutes) =>
    world.dispatcher.call(jobsApi.promise, {
      params: job,
      body: { promisedAt: inMinutes(minutes), version: job.version },
    });
  await promise(await promise(await jobIn(world, 'en_route'), 10), 20);
  await advance(world.driver, await promise(await jobIn(world, 'en_route'), 10), 'on_site');

  await wait(19);
  expect(await alertsOf(world.operator)).toEqual([]);
  await wait(1.1);
  expect([await alertsOf(world.dispatcher), await alertsOf(world.operator)]).toEqual([
    ['promise_passed'],
    ['promise_passed'],
  ]);
});

describe('automatic forwarding', () => {
  async function companyWithList(autoForward = true) {
    const world = await buildWorld(server);
    const others = await Promise.all([1, 2, 3].map(() => foundOrganisation(server, 'provider')));
    for (const other of others) await link(world.operator, other);
    const [second, skipped, third] = others;
    const providers = [
      entryFor(world.dispatcher),
      entryFor(second),
      entryFor(skipped, { takesForwarded: false }),
      entryFor(third),
    ];
    await world.operator.call(escalationApi.save, { body: { autoForward, providers } });
    const live = async () => (await world.operator.call(jobsApi.list, { query: { view: 'open' } })).items;
    return { ...world, second, third, live };
  }

  test('goes down the list on silence and on rejection, and stops at its end', async () => {
    const company = await companyWithList();
    const { dispatcher, second, third, live } = company;
    const first = await jobIn(company, 'received');

    await wait(5.1);
    const [atSecond] = await live();
    expect(await live()).toMatchObject([
      { providerOrgId: second.orgId, previousJobId: first.id, caseRef: first.caseRef },
    ]);

    await advance(second, atSecond, 'rejected', { reason: 'No car' });
    await wait(0);
    await wait(30);
    expect(await live()).toMatchObject([{ providerOrgId: third.orgId, status: 'received' }]);
    expect(await alertsOf(company.operator)).toEqual(['unanswered', 'rejected', 'unanswered', 'nobody_left']);

    const seenByFirst = JSON.stringify(await dispatcher.call(jobsApi.get, { params: first }));
    const seenBySecond = JSON.stringify(await second.call(jobsApi.get, { params: atSecond }));
    for (const clue of [atSecond.id, second.orgId, atSecond.providerName])
      expect(seenByFirst).not.toContain(clue);
    for (const clue of [first.id, dispatcher.orgId, first.providerName])
      expect(seenBySecond).not.toContain(clue);
  });

  test('passes over a provider that has unlinked', async () => {
    const company = await companyWithList();
    await company.second.call(linksApi.unlink, { params: { id: company.operator.orgId } });
    await jobIn(company, 'rejected');
    await wait(0);
    expect(await company.live()).toMatchObject([{ providerOrgId: company.third.orgId }]);
  });

  test('does nothing while it is off', async () => {
    const company = await companyWithList(false);
    await jobIn(company, 'rejected');
    await wait(10);
    expect(await company.live()).toMatchObject([{ status: 'rejected', needsTaxi: true, nextJobId: null }]);
  });

  test('leaves one live job when the first provider accepts at that instant', async () => {
    const company = await companyWithList();
    const jobs = await Promise.all(Array.from({ length: 20 }, () => jobIn(company, 'received')));
    const accept = (job) =>
      company.dispatcher.refusal(jobsApi.advance, {
        params: job,
        body: { toStatus: 'accepted', version: 1 },
      });
    server.clock.advance(5.1 * MINUTE);
    const [refusals] = await Promise.all([Promise.all(jobs.map(accept)), server.context.tasks.settle()]);
    await wait(0.1);

    const live = await company.live();
    jobs.forEach((job, index) => {
      const winner = refusals[index] ? company.second : company.dispatcher;
      expect(live.filter(({ caseRef }) => caseRef === job.caseRef)).toMatchObject([
        { providerOrgId: winner.orgId },
      ]);
    });
  });

  test('has settings that list every linked provider and take no other', async () => {
    const { operator, dispatcher, third } = await companyWithList();
    const saved = await operator.call(escalationApi.save, {
      body: { autoForward: true, providers: [entryFor(third)] },
    });
    expect(saved.providers).toHaveLength(4);
    expect(saved.providers[0].providerOrgId).toBe(third.orgId);
    expect(await operator.call(escalationApi.get)).toEqual(saved);

    const refusalFor = (...providers) =>
      operator.refusal(escalationApi.save, { body: { autoForward: true, providers } });
    expect(await refusalFor(entryFor(await foundOrganisation(server, 'provider')))).toMatchObject({
      code: 'not_linked',
    });
    expect(await refusalFor(entryFor(third), entryFor(third))).toMatchObject({
      errors: [{ field: 'providers' }],
    });
    expect(await refusalFor(entryFor(dispatcher, { remindAfterMin: 0 }))).toMatchObject({
      errors: [{ field: 'providers.0.remindAfterMin' }],
    });
  });
});
