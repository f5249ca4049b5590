import { jobsApi } from '@taxi/domain/api/jobs';
import { addMs, HOUR } from '@taxi/domain/common/time';
import { createJob } from '@taxi/domain/jobs/changes/create';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import { phoneInOrder } from './ordering';
import { buildWorld, foundOrganisation, jobIn, link, requestDetails } from '../../../test/builders';

const server = await startTestServer();
afterAll(() => server.close());

const world = await buildWorld(server);
const { operator, dispatcher, driver } = world;
const otherCompany = await foundOrganisation(server, 'assistance');
await link(otherCompany, dispatcher);

const inHours = (hours) => addMs(server.clock.now(), hours * HOUR);
await jobIn(world, 'completed', { caseRef: 'done' });
await jobIn(world, 'assigned', { caseRef: 'later', scheduledAt: inHours(5) });
await jobIn(world, 'en_route', { caseRef: 'sooner', scheduledAt: inHours(1) });
await jobIn(world, 'accepted', {
  caseRef: 'driverless',
  scheduledAt: inHours(9),
  clientName: "Seán O'Brien",
});
await jobIn(world, 'rejected', { caseRef: 'rejected' });
await jobIn(world, 'received', { caseRef: 'new', clientPhone: '699 88 77 66' });
await jobIn({ ...world, operator: otherCompany }, 'received', { caseRef: 'theirs' });

/** Reads two at a time, so that every order is also tested across pages. */
async function listed(who, query) {
  const { items, nextCursor } = await who.call(jobsApi.list, { query: { limit: 2, ...query } });
  return [
    ...items.map(({ caseRef }) => caseRef),
    ...(nextCursor ? await listed(who, { ...query, cursor: nextCursor }) : []),
  ];
}

test.each([
  ['operator', {}, ['new', 'rejected', 'driverless', 'sooner', 'later', 'done']],
  ['dispatcher', { view: 'incoming' }, ['theirs', 'new']],
  ['dispatcher', { view: 'active' }, ['driverless', 'sooner', 'later']],
  ['dispatcher', { view: 'done' }, ['rejected', 'done']],
  ['operator', { view: 'open' }, ['new', 'rejected', 'driverless', 'sooner', 'later']],
  ['driver', {}, ['sooner', 'later', 'done']],
  ['driver', { view: 'active' }, ['sooner', 'later']],
  ['driver', { view: 'incoming' }, []],
  ['dispatcher', { with: otherCompany.orgId }, ['theirs']],
  ['dispatcher', { driverId: driver.id, view: 'done' }, ['done']],
  ['dispatcher', { from: inHours(2), to: inHours(6) }, ['later']],
  ['dispatcher', { q: "sean o'brien" }, ['driverless']],
  ['dispatcher', { q: '699887766' }, ['new']],
  ['dispatcher', { q: '+34 699 887 766' }, ['new']],
  ['dispatcher', { q: world.vehicle.plate }, ['sooner', 'later', 'done']],
  ['dispatcher', { q: 'alcalá', view: 'active' }, ['driverless', 'sooner', 'later']],
  ['operator', { q: 'theirs' }, []],
  ['driver', { q: 'brien' }, []],
  ['dispatcher', { q: '%' }, []],
  ['dispatcher', { q: "'); drop table jobs; --" }, []],
])('the %s lists %j', async (role, query, expected) => {
  expect(await listed({ operator, dispatcher, driver }[role], query)).toEqual(expected);
});

test('a search pages through every match in a long list, whether the word is common, scarce or rare', async () => {
  const busy = await foundOrganisation(server, 'provider');
  const { context, clock } = server;
  const spacings = { common: 5, scarce: 20, rare: 500 };
  const numbers = Array.from({ length: 2700 }, (_, index) => index + 1);
  const order = await phoneInOrder(
    context,
    context.db,
    { customerName: 'Hotel Sol' },
    busy.orgId,
    clock.now(),
  );
  await Promise.all(
    numbers.map((number) => {
      const words = Object.keys(spacings).filter((word) => number % spacings[word] === 0);
      const details = requestDetails({
        caseRef: String(number),
        clientName: `${number <= 2050 ? 'Former' : 'Client'} ${words.join(' ')}`,
      });
      const act = { actor: busy.member, now: addMs(inHours(-1), 1000 * number) };
      return context.jobs.commit(createJob(act, { ...order, id: crypto.randomUUID() }, details));
    }),
  );

  for (const [q, spacing] of Object.entries(spacings)) {
    const expected = numbers.filter((number) => number % spacing === 0).reverse();
    expect(await listed(busy, { q, limit: 50 })).toEqual(expected.map(String));
  }
  // Too common for the index, and in none of the first jobs.
  expect(await listed(busy, { q: 'former', limit: 500 })).toEqual(
    numbers.slice(0, 2050).reverse().map(String),
  );
});
