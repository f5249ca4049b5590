import { tariffsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { describe, expect, test } from 'vitest';
import { setTariff } from '../../../test/billing';
import { foundOrganisation, jobIn, link, type World } from '../../../test/builders';
import { startAtEndOfJanuary } from '../../../test/billing-world';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

describe('tariffs', () => {
  test('a job keeps the tariff of its company and its day', async () => {
    const { dispatcher, operator } = world;
    expect((await jobIn(world, 'received')).tariff).toBeNull();
    await setTariff(dispatcher, { dayRateEur: 1 });
    await setTariff(dispatcher, { dayRateEur: 2, assistanceOrgId: operator.orgId, startsOn: '2027-02-01' });
    const today = await jobIn(world, 'assigned');
    const afterMidnight = await jobIn(world, 'received', { scheduledAt: '2027-01-31T23:30:00Z' });
    await setTariff(dispatcher, { dayRateEur: 3 });

    expect((await operator.call(jobsApi.get, { params: { id: today.id } })).tariff?.dayRateEur).toBe(1);
    expect(afterMidnight.tariff?.dayRateEur).toBe(2);
    expect((await jobIn(world, 'received')).tariff?.dayRateEur).toBe(3);
  });

  test('a booking that moves past a change of tariff takes the new prices', async () => {
    await setTariff(world.dispatcher, { dayRateEur: 1 });
    const job = await jobIn(world, 'assigned');
    await setTariff(world.dispatcher, { dayRateEur: 2, startsOn: '2027-01-31' });
    const move = ({ id, version }: typeof job, scheduledAt: string) =>
      world.operator.call(jobsApi.edit, { params: { id }, body: { version, scheduledAt } });
    const sameDay = await move(job, '2027-01-31T22:00:00Z');
    const nextDay = await move(sameDay, '2027-01-31T23:30:00Z');
    expect([sameDay.tariff?.dayRateEur, nextDay.tariff?.dayRateEur]).toEqual([1, 2]);
  });

  test("a company sees what prices its jobs, and never another company's prices", async () => {
    const { dispatcher, operator } = world;
    const rival = await foundOrganisation(server, 'assistance');
    const rates = async (who = rival) =>
      (await who.call(tariffsApi.list)).items.map((tariff) => tariff.dayRateEur);
    await setTariff(dispatcher, { dayRateEur: 1 });
    const own = await setTariff(dispatcher, { dayRateEur: 2, assistanceOrgId: operator.orgId });
    expect(await rates()).toEqual([]);
    await expect(setTariff(dispatcher, { assistanceOrgId: rival.orgId })).rejects.toThrow('not_linked');

    await link(rival, dispatcher);
    expect([await rates(), await rates(operator), await rates(dispatcher)]).toEqual([[1], [2], [1, 2]]);
    const removal = { params: { id: own.id } };
    expect((await rival.refusal(tariffsApi.remove, removal))?.status).toBe(404);
    expect((await operator.refusal(tariffsApi.remove, removal))?.status).toBe(403);
    await dispatcher.call(tariffsApi.remove, removal);
    expect(await rates(operator)).toEqual([1]);
  });
});
