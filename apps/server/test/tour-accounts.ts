import { customersApi, driverMonthsApi, invoicesApi } from '@taxi/domain/api/accounts';
import { statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { holidaysApi } from '@taxi/domain/api/holidays';
import { scorecardsApi } from '@taxi/domain/api/scorecards';
import { toInstant, wallClock } from '@taxi/domain/common/time';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { finishedRide, listProvider, rideByPhone, setTariff, SMALL_PDF } from './billing';
import { buildWorld, jobIn, type Site, unique } from './builders';
import type { Visit } from './tour';

/** In a world of its own, because it closes the month. */
export async function visitAccounts({ site, visit }: { site: Site; visit: Visit }) {
  const world = await buildWorld(site);
  const { dispatcher, operator, driver } = world;
  const boardedAt = toInstant(Date.now());
  const day = wallClock(boardedAt, DEFAULT_TIME_ZONE).date;
  const month = day.slice(0, 7);

  const params = await visit(dispatcher, customersApi.create, {
    body: { name: 'Hotel Sol', taxId: 'B12345674' },
  });
  await visit(dispatcher, customersApi.update, { params, body: { email: `${unique()}@example.com` } });
  await visit(dispatcher, customersApi.list);
  const job = await visit(dispatcher, customersApi.finishedRide, { body: finishedRide(world, boardedAt) });
  await visit(dispatcher, customersApi.correctRide, {
    params: job,
    body: { version: job.version, driverId: driver.id, vehicleId: world.vehicle.id, boardedAt },
  });
  await visit(dispatcher, customersApi.giveJobs, { params, body: { jobIds: [job.id] } });
  await visit(dispatcher, customersApi.mailStatement, { params, body: { month } });
  await visit(dispatcher, customersApi.merge, { params, body: { assistanceOrgId: operator.orgId } });
  await visit(dispatcher, driverMonthsApi.setShare, {
    params: driver.member,
    body: { fromMonth: month, percent: 45 },
  });
  await visit(operator, scorecardsApi.get, { query: { month } });
  await visit(dispatcher, holidaysApi.ofRegion, { query: { region: 'CL', from: `${month}-01` } });
  await visit(driver, driverMonthsApi.get, { query: { month } });

  await dispatcher.call(statementsApi.close, { body: { month } });
  const { id } = await visit(dispatcher, invoicesApi.save, {
    body: { month, with: operator.orgId, number: 'F-1', issuedOn: day, pdf: SMALL_PDF },
  });
  const { payments } = await visit(operator, invoicesApi.pay, {
    params: { id },
    body: { paidOn: day, amountEur: 10 },
  });
  await visit(operator, invoicesApi.list);
  await visit(operator, invoicesApi.pdf, { params: { id } });
  await visit(dispatcher, invoicesApi.balances);
  await visit(dispatcher, invoicesApi.export, { query: { from: day, to: day } });
  await visit(operator, invoicesApi.removePayment, { params: { id, paymentId: payments[0]!.id } });
  await visit(dispatcher, invoicesApi.remove, { params: { id } });

  await setTariff(dispatcher);
  const dearer = await setTariff(dispatcher, { dayRateEur: 2 });
  await visit(operator, tariffsApi.changes);
  await visit(operator, tariffsApi.decline, { params: dearer });
  await visit(operator, tariffsApi.accept, { params: dearer });
  await visit(operator, tariffsApi.inForce);
  const accepted = await jobIn(world, 'accepted');
  await visit(dispatcher, jobsApi.namePrice, {
    params: accepted,
    body: { fixedPriceEur: 80, version: accepted.version },
  });
  const { providerOrgId } = await listProvider(operator);
  await rideByPhone(operator, providerOrgId);
  await visit(operator, statementsApi.mailToProvider, { params: { id: providerOrgId }, body: { month } });
}
