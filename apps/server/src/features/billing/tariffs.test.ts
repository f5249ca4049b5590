import { customersApi } from '@taxi/domain/api/accounts';
import { tariffsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { describe, expect, test } from 'vitest';
import { setTariff } from '../../../test/billing';
import { addMember, assign, foundOrganisation, jobIn, link, type World } from '../../../test/builders';
import { startAtEndOfJanuary } from '../../../test/billing-world';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

const rateOfNewJob = async (scheduledAt?: string, operator = world.operator) =>
  (await jobIn({ ...world, operator }, 'received', { scheduledAt })).tariff?.dayRateEur;
const IN_MARCH = '2027-03-10T10:00:00Z';

describe('tariffs', () => {
  test('a job keeps the tariff that it was ordered with, whatever is backdated or accepted', async () => {
    const { dispatcher, operator } = world;
    expect(await rateOfNewJob()).toBeUndefined();
    await setTariff(dispatcher, { dayRateEur: 0.7 });
    const accepted = await jobIn(world, 'accepted');
    const dearer = await setTariff(dispatcher, { dayRateEur: 1.5 });
    expect(await rateOfNewJob()).toBe(0.7);

    const changes = await operator.call(tariffsApi.changes);
    expect(changes).toMatchObject([
      {
        tariffId: dearer.id,
        startsOn: '2027-01-31',
        terms: { dayRateEur: 1.5 },
        agreedTerms: { dayRateEur: 0.7 },
      },
    ]);
    expect(await dispatcher.call(tariffsApi.changes)).toEqual(changes);
    await operator.call(tariffsApi.accept, { params: dearer });
    expect(await operator.call(tariffsApi.changes)).toEqual([]);
    expect((await assign(world, accepted)).tariff?.dayRateEur).toBe(0.7);
    expect([await rateOfNewJob('2027-01-30T22:00:00Z'), await rateOfNewJob()]).toEqual([0.7, 1.5]);
  });

  test('a booking that moves past an agreed change takes the new prices', async () => {
    await setTariff(world.dispatcher, { dayRateEur: 1 });
    const job = await jobIn(world, 'assigned');
    const change = await setTariff(world.dispatcher, { dayRateEur: 2, startsOn: '2027-01-31' });
    await world.operator.call(tariffsApi.accept, { params: change });
    await setTariff(world.dispatcher, { dayRateEur: 3, startsOn: '2027-02-01' });
    const move = ({ id, version }: typeof job, scheduledAt: string) =>
      world.operator.call(jobsApi.edit, { params: { id }, body: { version, scheduledAt } });
    const sameDay = await move(job, '2027-01-31T22:00:00Z');
    const nextDay = await move(sameDay, '2027-01-31T23:30:00Z');
    expect([sameDay.tariff?.dayRateEur, nextDay.tariff?.dayRateEur]).toEqual([1, 2]);
  });

  test('each company answers for itself, and one that links later starts with the prices of that day', async () => {
    const { dispatcher, operator } = world;
    await setTariff(dispatcher, { dayRateEur: 1 });
    const change = await setTariff(dispatcher, { dayRateEur: 2, startsOn: '2027-03-01' });
    const newcomer = await foundOrganisation(server, 'assistance');
    await link(newcomer, dispatcher);
    await operator.call(tariffsApi.decline, { params: change });
    expect(await dispatcher.call(tariffsApi.changes)).toMatchObject([
      { assistanceOrgId: operator.orgId, declined: true },
    ]);
    expect([await rateOfNewJob(IN_MARCH), await rateOfNewJob(IN_MARCH, newcomer)]).toEqual([1, 2]);

    await operator.call(tariffsApi.accept, { params: change });
    expect([await rateOfNewJob(), await rateOfNewJob(IN_MARCH)]).toEqual([1, 2]);
  });

  test("deleting tariffs, or merging in a customer's, changes no agreed price", async () => {
    const { dispatcher, operator } = world;
    const cheap = await setTariff(dispatcher, { dayRateEur: 1, assistanceOrgId: operator.orgId });
    await dispatcher.call(tariffsApi.remove, { params: cheap });
    await setTariff(dispatcher, { dayRateEur: 2 });
    expect(await rateOfNewJob()).toBe(1);

    const newcomer = await foundOrganisation(server, 'assistance');
    const customer = await dispatcher.call(customersApi.create, {
      body: { name: 'Sol', taxId: 'B12345674' },
    });
    await setTariff(dispatcher, { dayRateEur: 3, customerId: customer.id });
    await link(newcomer, dispatcher);
    expect(await rateOfNewJob(undefined, newcomer)).toBe(2);
    await dispatcher.call(customersApi.merge, {
      params: customer,
      body: { assistanceOrgId: newcomer.orgId },
    });
    expect(await rateOfNewJob(undefined, newcomer)).toBe(2);
  });

  test('only the billing right accepts, and only the prices that were read', async () => {
    const { dispatcher, operator } = world;
    await setTariff(dispatcher, { dayRateEur: 1 });
    const read = { params: await setTariff(dispatcher, { dayRateEur: 1.1 }) };
    for (const who of [dispatcher, await addMember(server, operator, 'operator')])
      expect((await who.refusal(tariffsApi.accept, read))?.status).toBe(403);
    await setTariff(dispatcher, { dayRateEur: 9 });
    expect((await operator.refusal(tariffsApi.accept, read))?.status).toBe(404);
    expect(await rateOfNewJob()).toBe(1);
  });

  test("a company sees what prices its jobs, and never another company's prices", async () => {
    const { dispatcher, operator } = world;
    const rival = await foundOrganisation(server, 'assistance');
    const rates = async (who = rival) =>
      (await who.call(tariffsApi.list)).items.map((tariff) => tariff.dayRateEur);
    const own = await setTariff(dispatcher, { dayRateEur: 2, assistanceOrgId: operator.orgId });
    await setTariff(dispatcher, { dayRateEur: 1 });
    expect(await rates()).toEqual([]);
    await expect(setTariff(dispatcher, { assistanceOrgId: rival.orgId })).rejects.toThrow('not_linked');

    await link(rival, dispatcher);
    expect([await rates(), await rates(operator), await rates(dispatcher)]).toEqual([[1], [2], [2, 1]]);
    const removal = { params: { id: own.id } };
    expect((await rival.refusal(tariffsApi.remove, removal))?.status).toBe(404);
    const [agreed] = (await operator.call(tariffsApi.list)).items;
    expect((await operator.refusal(tariffsApi.remove, { params: agreed! }))?.status).toBe(403);
    await dispatcher.call(tariffsApi.remove, removal);
    expect(await rates(operator)).toEqual([2]);
  });
});
