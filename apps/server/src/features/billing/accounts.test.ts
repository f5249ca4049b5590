import { customersApi, driverMonthsApi, invoicesApi } from '@taxi/domain/api/accounts';
import { overviewApi, statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { privacyApi } from '@taxi/domain/api/privacy';
import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import { sumOf } from '@taxi/domain/billing/ledger';
import { PHONE_IN } from '@taxi/domain/billing/statement';
import { DAY } from '@taxi/domain/common/time';
import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import {
  bytesOf,
  correct,
  finishedRide,
  pdfPages,
  ride,
  setTariff,
  SMALL_PDF,
  statementOf,
} from '../../../test/billing';
import { brief, FEBRUARY, JANUARY, startAtEndOfJanuary } from '../../../test/billing-world';
import {
  addMember,
  assign,
  foundOrganisation,
  link,
  requestDetails,
  unique,
  type World,
} from '../../../test/builders';

let world: World;
const server = await startAtEndOfJanuary((newWorld) => (world = newWorld));

const addCustomer = (details = {}) =>
  world.dispatcher.call(customersApi.create, {
    body: { name: 'Asistencia Duero', taxId: 'A58818501', ...details },
  });
const writeDown = (overrides = {}, boardedAt = '2027-01-28T09:00:00.000Z') =>
  world.dispatcher.call(customersApi.finishedRide, { body: finishedRide(world, boardedAt, overrides) });
const close = (month: string) => world.dispatcher.call(statementsApi.close, { body: { month } });
const fieldOf = (work: Promise<unknown>) =>
  work.catch(({ problem }) => problem.errors?.[0].field ?? problem.code);

describe('customers', () => {
  test('have a tariff and a statement of their own, which no company sees', async () => {
    const { dispatcher, operator } = world;
    const { id } = await addCustomer();
    await setTariff(dispatcher, { dayRateEur: 1 });
    await setTariff(dispatcher, { dayRateEur: 2, customerId: id });
    const job = await dispatcher.call(jobsApi.phoneIn, { body: { ...requestDetails(), customerId: id } });
    expect(await assign(world, job)).toMatchObject({
      customerName: 'Asistencia Duero',
      customerTaxId: 'A58818501',
      tariff: { dayRateEur: 2 },
    });
    expect((await operator.call(tariffsApi.list)).items).toMatchObject([{ dayRateEur: 1 }]);

    await writeDown({ customerId: id, fareEur: 30 });
    await writeDown({ fareEur: 5 });
    await dispatcher.call(customersApi.update, { params: { id }, body: { taxId: 'B12345674' } });
    const statement = await statementOf(dispatcher, JANUARY, id);
    expect(brief(statement)).toEqual(['ride 30']);
    expect(statement.accounts).toMatchObject([{ customerId: id, customerTaxId: 'B12345674', pending: 0 }]);
    expect(brief(await statementOf(dispatcher, JANUARY, PHONE_IN))).toEqual(['ride 5']);
    expect(brief(await statementOf(operator, JANUARY, id))).toEqual([]);
    expect((await dispatcher.call(overviewApi.get, { query: { month: JANUARY } })).groups).toMatchObject([
      { id, name: 'Asistencia Duero', revenueEur: 30 },
      { id: null, revenueEur: 5 },
    ]);

    const rival = await foundOrganisation(server, 'provider');
    const order = (body: object) =>
      fieldOf(rival.call(jobsApi.phoneIn, { body: { ...requestDetails(), ...body } }));
    expect([await order({ customerId: id }), await order({})]).toEqual(['customerId', 'customerName']);
    expect(await fieldOf(addCustomer({ taxId: 'es b-12345674' }))).toBe('customer_exists');
  });

  test('take earlier phone-in jobs of open months, with their adjustments', async () => {
    const { dispatcher } = world;
    const old = await writeDown({ fareEur: 1 }, '2026-12-20T09:00:00.000Z');
    await close('2026-12');
    const job = await writeDown({ fareEur: 40 });
    await dispatcher.call(statementsApi.adjust, {
      params: { id: `${job.id}.c0` },
      body: { fareEur: -4, reason: 'Late' },
    });
    const params = await addCustomer();
    const give = (...jobs: { id: string }[]) =>
      dispatcher.call(customersApi.giveJobs, { params, body: { jobIds: jobs.map(({ id }) => id) } });

    expect(await fieldOf(give(job, old))).toBe('already_billed');
    expect(await fieldOf(give(await ride(world, {})))).toBe('jobIds');
    expect([await give(job), await give(job)]).toEqual([{ jobs: 1 }, { jobs: 0 }]);
    await close(JANUARY);
    expect(brief(await statementOf(dispatcher, JANUARY, params.id))).toEqual(['ride 40', 'adjustment -4']);
    expect(brief(await statementOf(dispatcher, JANUARY, PHONE_IN))).toEqual([]);
  });

  test('become one with the company that links up, once the provider says so', async () => {
    const { dispatcher, operator } = world;
    const { id } = await addCustomer({ taxId: 'B12345674' });
    await setTariff(dispatcher, { dayRateEur: 2, customerId: id });
    await writeDown({ customerId: id, fareEur: 1 }, '2026-12-20T09:00:00.000Z');
    await close('2026-12');
    await writeDown({ customerId: id, fareEur: 30 });
    await ride(world, { fareEur: 50 });
    expect(brief(await statementOf(operator, JANUARY))).toEqual(['ride 50']);

    await dispatcher.call(customersApi.merge, { params: { id }, body: { assistanceOrgId: operator.orgId } });
    const statement = await statementOf(operator, JANUARY);
    expect([brief(statement), statement.accounts.length]).toEqual([['ride 30', 'ride 50'], 1]);
    expect(await statementOf(dispatcher, JANUARY, id)).toEqual(statement);
    expect(brief(await statementOf(dispatcher, '2026-12', operator.orgId))).toEqual(['ride 1']);
    expect(brief(await statementOf(operator, '2026-12'))).toEqual([]);

    const job = await dispatcher.call(jobsApi.phoneIn, { body: { ...requestDetails(), customerId: id } });
    expect(job).toMatchObject({
      assistanceOrgId: operator.orgId,
      status: 'accepted',
      tariff: { dayRateEur: 2 },
    });
    await dispatcher.call(jobsApi.edit, { params: job, body: { version: job.version, notes: 'Gate 2' } });
  });

  test.each([
    ['keep their prices as a company that has not ordered yet', false, 0.7],
    ['only offer their prices to a company that orders at others', true, 1.6],
  ])('%s', async (_name, hasOrdered, dayRateEur) => {
    const { dispatcher, operator } = world;
    const params = await addCustomer();
    await setTariff(dispatcher, { dayRateEur: 1.6 });
    await setTariff(dispatcher, { dayRateEur: 0.7, customerId: params.id });
    const company = hasOrdered ? operator : await foundOrganisation(server, 'assistance');
    await (hasOrdered ? ride(world, {}) : link(company, dispatcher));

    await dispatcher.call(customersApi.merge, { params, body: { assistanceOrgId: company.orgId } });
    expect((await writeDown({ customerId: params.id })).tariff).toMatchObject({ dayRateEur });
    expect(await company.call(tariffsApi.changes)).toHaveLength(Number(hasOrdered));
  });

  test('are listed until their closed month is invoiced, under the tax ID that they have by then', async () => {
    const { dispatcher, operator } = world;
    const params = await addCustomer({ taxId: '' });
    const uninvoiced = async (who = dispatcher) => (await who.call(invoicesApi.balances)).uninvoiced;
    await writeDown({ customerId: params.id, fareEur: 30, tollsEur: 2.5 }, '2026-11-20T09:00:00.000Z');
    await writeDown({ fareEur: 5 });
    await ride(world, { fareEur: 50 });
    expect(await uninvoiced()).toEqual([]);
    await close(JANUARY);
    const ofCompany = { id: operator.orgId, month: JANUARY, totalEur: 50 };
    expect(await uninvoiced()).toMatchObject([
      ofCompany,
      { id: params.id, month: '2026-11', totalEur: 32.5 },
    ]);
    expect(await uninvoiced(operator)).toEqual([]);

    await dispatcher.call(customersApi.update, { params, body: { taxId: 'A58818501' } });
    const body = { month: '2026-11', with: params.id, number: 'F-1', issuedOn: '2027-01-31' };
    expect(await dispatcher.call(invoicesApi.save, { body })).toMatchObject({ customerTaxId: 'A58818501' });
    expect(await uninvoiced()).toMatchObject([ofCompany]);
  });

  test('are mailed their statement once', async () => {
    const params = await addCustomer();
    const mail = (key?: string) =>
      world.dispatcher.call(customersApi.mailStatement, { params, body: { month: JANUARY }, key });
    await writeDown({ customerId: params.id, fareEur: 30, caseRef: 'THEIRS' });
    await writeDown({ caseRef: 'NOT-THEIRS' });
    expect(await fieldOf(mail())).toBe('no_email');

    const email = `${unique()}@example.com`;
    await world.dispatcher.call(customersApi.update, { params, body: { email } });
    expect([await mail('once'), await mail('once')]).toEqual([{ delivery: 'sent' }, { delivery: 'sent' }]);
    const { text, attachments } = await server.mailbox.next(email);
    expect(text).toContain('€30.00');
    expect(attachments.map(({ filename }) => filename)).toEqual([
      'statement-2027-01.pdf',
      'statement-2027-01.xlsx',
    ]);
    const pages = await pdfPages(attachments[0]!.content);
    expect(pages).toHaveLength(2);
    expect(pages.join()).not.toContain('NOT-THEIRS');
    expect(server.mailbox.unread.filter(({ to }) => to === email)).toEqual([]);
  });
});

test('a finished ride is written down on its true day, marked, with nobody on duty or alerted', async () => {
  const { dispatcher, driver } = world;
  await dispatcher.call(membersApi.update, { params: driver.member, body: { onDuty: false } });
  server.clock.advance(2 * DAY);
  const [boardedAt, dropoffAt] = ['2027-01-30T09:00:00.000Z', '2027-01-30T09:40:00.000Z'];
  const job = await writeDown({ dropoffAt }, boardedAt);

  expect(await driver.call(jobsApi.get, { params: job })).toMatchObject({
    ...{ status: 'completed', writtenAfterwards: true, boardedAt, scheduledAt: boardedAt },
    completion: { dropoffAt },
    events: [{ at: boardedAt }, { toValue: 'completed', at: dropoffAt }],
  });
  expect((await statementOf(dispatcher, JANUARY)).lines).toMatchObject([
    { date: '2027-01-30', time: '10:40', warnings: ['written_afterwards'] },
  ]);
  const sheet = dispatcher.send(routeSheetsApi.ofJob, { params: job, query: { format: 'pdf' } });
  expect((await pdfPages(await bytesOf(sheet))).join()).toContain('Written down later 02/02/2027');
  for (const who of [driver, dispatcher]) expect((await who.call(alertsApi.list)).items).toEqual([]);

  expect([
    await fieldOf(writeDown({ dropoffAt: '2027-01-28T08:00:00Z' })),
    await fieldOf(writeDown({ dropoffAt: '2027-02-01T10:00:00Z' })),
    await fieldOf(writeDown({}, '2027-03-01T09:00:00Z')),
    await fieldOf(writeDown({}, '2020-01-01T09:00:00Z')),
    await fieldOf(writeDown({ driverId: dispatcher.id })),
  ]).toEqual(['dropoffAt', 'dropoffAt', 'boardedAt', 'boardedAt', 'driver_unavailable']);
});

test('a ride that the client pays for is collected by its driver, and passes no cap', async () => {
  await writeDown({ capEur: 0, fareEur: 40 });
  expect((await statementOf(world.dispatcher, JANUARY)).lines).toMatchObject([
    { fareEur: 0, collectedEur: 40, warnings: ['written_afterwards'] },
  ]);
  const { drivers } = await world.driver.call(driverMonthsApi.get, { query: { month: JANUARY } });
  expect(drivers).toMatchObject([{ takingsEur: 40, collectedEur: 40 }]);
});

test('a ride written down for the wrong driver and day is put right, until its month is closed', async () => {
  const { dispatcher, driver, vehicle } = world;
  const other = await addMember(server, dispatcher, 'driver');
  const putRight = ({ id, version }, boardedAt: string) =>
    dispatcher.call(customersApi.correctRide, {
      params: { id },
      body: { version, driverId: other.id, vehicleId: vehicle.id, boardedAt },
    });
  const slip = await writeDown({ fareEur: 40, dropoffAt: '2027-01-28T09:40:00.000Z' });
  expect(await fieldOf(putRight(slip, server.clock.now()))).toBe('boardedAt');
  const job = await putRight(slip, '2026-12-28T09:00:00.000Z');

  expect(brief(await statementOf(dispatcher, JANUARY))).toEqual([]);
  const { drivers } = await other.call(driverMonthsApi.get, { query: { month: '2026-12' } });
  expect(drivers).toMatchObject([{ takingsEur: 40, lines: [{ date: '2026-12-28', time: '10:40' }] }]);
  for (const who of [driver, other]) expect((await who.call(alertsApi.list)).items).toEqual([]);
  await close('2026-12');
  expect(await fieldOf(putRight(job, '2027-01-28T09:00:00.000Z'))).toBe('already_billed');
});

describe('an invoice', () => {
  const record = (details = {}) =>
    world.dispatcher.call(invoicesApi.save, {
      body: { month: JANUARY, with: world.operator.orgId, number: 'F-7', issuedOn: '2027-01-31', ...details },
    });

  test('is recorded for a closed statement and paid in parts, as both sides see', async () => {
    const { dispatcher, operator } = world;
    await ride(world, { fareEur: 100, tollsEur: 10 });
    expect(await fieldOf(record())).toBe('month_open');
    await close(JANUARY);
    expect(await fieldOf(record({ pdf: 'aGVsbG8=' }))).toBe('pdf');
    const params = await record({ pdf: SMALL_PDF });
    expect(await record({ number: 'F-8' })).toMatchObject({
      id: params.id,
      dueOn: '2027-03-02',
      hasPdf: true,
      owedEur: 110,
    });
    expect((await bytesOf(operator.send(invoicesApi.pdf, { params }))).toString('base64')).toBe(SMALL_PDF);
    const exported = await (await dispatcher.send(privacyApi.export)).json();
    expect(exported.invoiceFiles).toEqual([{ invoiceId: params.id, pdf: SMALL_PDF }]);

    const pay = (who: typeof operator, amountEur: number) =>
      who.call(invoicesApi.pay, { params, body: { paidOn: '2027-01-31', amountEur } });
    const race = await Promise.all([pay(operator, 70), pay(dispatcher, 70)].map(fieldOf));
    expect(race.filter((outcome) => outcome === 'overpaid')).toHaveLength(1);
    server.clock.set('2027-03-12T10:00:00Z');
    const [ours, theirs] = [
      await dispatcher.call(invoicesApi.balances),
      await operator.call(invoicesApi.balances),
    ];
    expect(ours.totals).toMatchObject({ owedEur: 40, notDueEur: 0, upTo30DaysEur: 40, daysOverdue: 10 });
    expect(theirs.balances).toEqual([
      { ...ours.balances[0], id: dispatcher.orgId, name: params.providerName },
    ]);

    const { payments } = await pay(operator, 40);
    expect((await dispatcher.call(invoicesApi.balances)).balances).toEqual([]);
    const last = { params: { id: params.id, paymentId: payments[1]!.id } };
    expect(await fieldOf(dispatcher.call(invoicesApi.removePayment, last))).toBe('forbidden');
    expect(await fieldOf(dispatcher.call(invoicesApi.remove, { params }))).toBe('invoice_has_payments');
    expect(await operator.call(invoicesApi.removePayment, last)).toMatchObject({ owedEur: 40 });
    expect(await fieldOf(pay(await addMember(server, operator, 'operator'), 1))).toBe('forbidden');
  });

  test("gives the accountant a row for each VAT rate, and is due by the customer's terms", async () => {
    const { id } = await addCustomer({ paymentDays: 60, address: '=Calle Mayor 1' });
    await writeDown({ customerId: id, fareEur: 110, tollsEur: 3 });
    await setTariff(world.dispatcher, { vatPercent: 21 });
    await writeDown({ customerId: id, fareEur: 121 });
    await close(JANUARY);
    await record({ with: id });

    const query = { from: '2027-01-01', to: '2027-03-31' };
    const rows = parse(await bytesOf(world.dispatcher.send(invoicesApi.export, { query })), { bom: true });
    expect(rows.slice(1).map((row) => row.slice(6, 15))).toEqual([
      ['A58818501', "'=Calle Mayor 1", '100.00', '10', '10.00', '3.00', '113.00', '2027-04-01', '234.00'],
      ['A58818501', "'=Calle Mayor 1", '100.00', '21', '21.00', '0.00', '121.00', '2027-04-01', ''],
      ['', '', '200.00', '', '31.00', '3.00', '234.00', '', '234.00'],
    ]);
    expect((await world.operator.call(invoicesApi.list)).items).toEqual([]);
  });
});

test("the drivers' month adds up to the statement, and each driver sees only their own", async () => {
  const { dispatcher, driver } = world;
  const other = await addMember(server, dispatcher, 'driver', 'Zoe');
  const job = await ride(world, { fareEur: 80.01, tollsEur: 4, distanceKm: 50 });
  await writeDown({ driverId: other.id, fareEur: 20 });
  for (const [fromMonth, percent] of [
    [JANUARY, 45],
    [FEBRUARY, 50],
  ] as const)
    await dispatcher.call(driverMonthsApi.setShare, { params: driver.member, body: { fromMonth, percent } });
  await close(JANUARY);
  await correct(world, job, { fareEur: 70.01, distanceKm: 44 });

  const monthOf = async (who: typeof driver, month: string) =>
    (await who.call(driverMonthsApi.get, { query: { month } })).drivers;
  const all = await monthOf(dispatcher, JANUARY);
  expect(sumOf(all, ({ takingsEur }) => takingsEur)).toBe(
    (await statementOf(dispatcher, JANUARY)).totals.fareEur,
  );
  expect(await monthOf(driver, JANUARY)).toMatchObject([
    {
      rides: 1,
      distanceKm: 50,
      takingsEur: 80.01,
      tollsEur: 4,
      shareEur: 36,
      balanceEur: 36,
      lines: [{ jobId: job.id }],
    },
  ]);
  expect(await monthOf(driver, FEBRUARY)).toMatchObject([
    { rides: 0, distanceKm: -6, takingsEur: -10, shareEur: -5 },
  ]);
  expect(
    (await other.refusal(driverMonthsApi.get, { query: { month: JANUARY, driverId: driver.id } }))?.status,
  ).toBe(403);
  const [summary] = await readWorkbook(
    await bytesOf(other.send(driverMonthsApi.get, { query: { month: JANUARY, format: 'xlsx' } })),
  );
  expect(summary!.data.map((row) => [row[0], row[3]])).toEqual([
    ['Driver', 'Takings'],
    ['Zoe', 20],
    ['Total', 20],
  ]);
});
