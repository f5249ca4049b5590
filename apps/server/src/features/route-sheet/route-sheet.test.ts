import { buffer } from 'node:stream/consumers';
import { jobsApi } from '@taxi/domain/api/jobs';
import { authApi } from '@taxi/domain/api/auth';
import { statementsApi } from '@taxi/domain/api/billing';
import { orgsApi } from '@taxi/domain/api/orgs';
import { privacyApi } from '@taxi/domain/api/privacy';
import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import type { Job } from '@taxi/domain/jobs/model';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { completedJob } from '../../../../../packages/domain/test/billing';
import { bytesOf, correct, pdfPages, ride, setTariff } from '../../../test/billing';
import { addMember, advance, buildWorld, completionData, jobIn, type World } from '../../../test/builders';
import { startTestServer, type TestServer } from '../../../test/server';
import { SOURCE_SANS } from './fonts';
import { pdfBytes } from './pdf-document';
import { drawSheets } from './sheet-pdf';
import { runsOf } from './text-runs';

let server: TestServer;
let world: World;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-01-13T10:00:00Z');
  world = await buildWorld(server);
  await setTariff(world.dispatcher);
});
afterAll(() => server.close());

const pagesOf = async ({ id }: Job) =>
  pdfPages(
    await bytesOf(world.driver.send(routeSheetsApi.ofJob, { params: { id }, query: { format: 'pdf' } })),
  );

test("a job has a sheet once assigned, for its own people, in the reader's language", async () => {
  const { operator, dispatcher } = world;
  const sheet = (job: Job, who = operator) => who.send(routeSheetsApi.ofJob, { params: { id: job.id } });
  const job = await jobIn(world, 'assigned', { caseRef: 'Año "27"/1\r\nX: y' });
  await operator.call(authApi.updateMe, { body: { language: 'es' } });

  const response = await sheet(job);
  expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(response.headers.get('content-disposition')).toBe(
    'inline; filename="Hoja-de-ruta-Ano-27-1-X-y.html"',
  );
  expect(await response.text()).toContain(world.vehicle.plate);
  expect((await sheet(await jobIn(world, 'accepted'))).status).toBe(422);
  expect((await sheet(job, await addMember(server, dispatcher, 'driver'))).status).toBe(404);
  await advance(dispatcher, job, 'cancelled', { reason: 'Not needed' });
});

test("the PDF is one page with the fare's sum, and keeps letters beyond Latin-1", async () => {
  const job = await ride(
    world,
    { distanceKm: 60, fareEur: 98.55, signedBy: 'Łukasz Иванов' },
    { notes: 'Gate 4. '.repeat(200) },
  );
  const pages = await pagesOf(job);
  expect(pages).toHaveLength(1);
  for (const fact of ['Łukasz Иванов', '60 km × €1.60', '€98.55', world.vehicle.plate])
    expect(pages[0]).toContain(fact);
});

test('four stops with long addresses still fit on one page', async () => {
  const stops = ['Alfa', 'Bravo', 'Charlie', 'Delta'].map((door) => ({
    address: `Hospital Universitario, Avenida de la Constitución 112, 28931 Móstoles, Madrid, puerta ${door}`,
    lat: 40.32,
    lng: -3.86,
  }));
  const pages = await pagesOf(
    await ride(world, { distanceKm: 60, fareEur: 98.55 }, { stops, notes: 'Gate 4. '.repeat(60) }),
  );
  expect(pages).toEqual([expect.stringMatching(/Alfa.*Bravo.*Charlie.*Delta/s)]);
});

test.each([
  ['letters', 'W'.repeat(4000), 'W'.repeat(4000)],
  ['accents', `x${'\u0301'.repeat(3800)}y`, `x${'\u0301'.repeat(4)}y`],
  ['punctuation', '! '.repeat(1999), '!'.repeat(1999)],
  ['spaces', `x${' '.repeat(3900)}y`, 'xy'],
])('notes of unbroken %s are printed', async (_kind, notes, printed) => {
  const pages = await pagesOf(await ride(world, {}, { notes }));
  expect(pages.join('').replace(/\s/g, '')).toContain(printed);
});

test.each(['王小明', '髙橋たろう', '김민준', 'محمد', 'שרה כהן', 'कमल', 'สมชาย', 'გიორგი', 'አበበ', 'ⴰⵎⴰⵣⵉⵖ'])(
  'the name %s is printed, and can be read back',
  async (clientName) => {
    expect((await pagesOf(await ride(world, {}, { clientName })))[0]).toContain(clientName);
  },
);

test('right-to-left words run from the right, and the numbers among them from the left', () => {
  const runs = runsOf('To شارع ١٢ (فاس) ok', SOURCE_SANS.regular).filter(({ text }) =>
    /[\p{L}\p{N}]/u.test(text),
  );
  expect(runs.map(({ text, direction }) => [text.trim(), direction])).toEqual([
    ['To', 'ltr'],
    ['فاس', 'rtl'],
    ['١٢', 'ltr'],
    ['شارع', 'rtl'],
    ['ok', 'ltr'],
  ]);
});

test('no mix of scripts breaks a PDF', async () => {
  const lettersFrom = (start: number) =>
    fc
      .array(fc.integer({ min: start, max: start + 127 }), { maxLength: 8 })
      .map((codes) => String.fromCodePoint(...codes));
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    lettersFrom(0x2000),
    fc.integer({ min: 6, max: 56 }).chain((block) => lettersFrom(block * 128)),
  );
  const jobs = fc
    .sample(fc.array(word, { minLength: 30 }), { seed: 7, numRuns: 20 })
    .map((words) => completedJob({ notes: `${words.join('')}\nThe end` }));
  const bytes = await buffer(pdfBytes({ title: '', language: 'en' }, (pdf) => drawSheets(pdf, jobs, 'en')));
  expect((await pdfPages(bytes)).join().match(/The end/g)).toHaveLength(20);
});

test("the sheet has the taxi's licence and when the ride was booked", async () => {
  const body = { licenceNumber: '0417', licenceTown: 'Aranda de Duero' };
  await world.dispatcher.call(vehiclesApi.update, { params: { id: world.vehicle.id }, body });
  const [page] = await pagesOf(await ride(world, {}, { scheduledAt: '2027-01-13T10:20:00Z' }));
  expect(page).toContain('Licence and town 0417 · Aranda de Duero');
  expect(page).toContain('Booked 13/01/2027 11:00');
});

test('a corrected tax ID reaches the sheet until its month is closed', async () => {
  const own = await buildWorld(server);
  const retax = (taxId: string) => own.dispatcher.call(orgsApi.update, { body: { taxId } });
  const { id } = await ride(own, {});
  async function expectTaxId(taxId: string) {
    expect(String(await bytesOf(own.operator.send(routeSheetsApi.ofJob, { params: { id } })))).toContain(
      taxId,
    );
    expect(
      String(await bytesOf(own.dispatcher.send(routeSheetsApi.ofDay, { query: { day: '2027-01-13' } }))),
    ).toContain(taxId);
  }
  await retax('A58818501');
  await expectTaxId('A58818501');
  await own.dispatcher.call(statementsApi.close, { body: { month: '2027-01' } });
  await retax('B00000000');
  await expectTaxId('A58818501');
});

test("a closed month's sheet keeps its notes and signed name, until the client is erased", async () => {
  const own = await buildWorld(server);
  const closedPdf = (who = own.operator) =>
    bytesOf(who.send(statementsApi.get, { query: { month: '2027-01', format: 'pdf' } })).then(pdfPages);
  let job = await correct(own, await ride(own, { notes: 'First', signedBy: 'Berta' }), {
    notes: 'As closed',
  });
  await own.dispatcher.call(statementsApi.close, { body: { month: '2027-01' } });
  const closed = await closedPdf();
  expect(closed[1]).toMatch(/Berta.*As closed/);

  job = await correct(own, job, { notes: 'Later', signedBy: 'Carlos' });
  await correct(own, job, { notes: 'Later still' });
  expect(await closedPdf()).toEqual(closed);

  for (const admin of [own.dispatcher, own.operator]) {
    await admin.call(privacyApi.eraseClient, { body: { clientPhone: job.clientPhone } });
    expect((await closedPdf(admin)).join()).not.toMatch(/Berta|As closed|Carlos|Later/);
  }
});

test('the longest notes run on to a second page, whole', async () => {
  const notes = (word: string) => Array.from({ length: 480 }, (_, index) => `${word}${index}`).join(' ');
  const pages = await pagesOf(await ride(world, { notes: notes('road') }, { notes: notes('case') }));
  expect(pages).toHaveLength(2);
  expect(pages.join(' ').match(/(road|case)\d+/g)).toHaveLength(960);
});

test.each(['M10 20 L300 90 Q5 5 40 40', 'M', 'L1 1', 'M1 2 3 L-- Q1 2 3 M.. 4', `M1 1L${'9'.repeat(400)} 1`])(
  'the signature %# breaks no PDF',
  async (signature) => {
    const job = await jobIn(world, 'passenger_on_board');
    const body = { ...completionData(job), version: job.version, signature };
    expect(
      await pagesOf(await world.driver.call(jobsApi.complete, { params: { id: job.id }, body })),
    ).toHaveLength(1);
  },
);

test("a dispatcher gets the sheets of one day on the provider's clock, in order", async () => {
  const at = (scheduledAt: string, caseRef: string) => ride(world, {}, { scheduledAt, caseRef });
  await at('2027-01-20T22:59:00Z', 'LAST');
  await at('2027-01-19T23:00:00Z', 'FIRST');
  await at('2027-01-20T23:00:00Z', 'NEXT');
  await jobIn(world, 'accepted', { scheduledAt: '2027-01-20T12:00:00Z' });
  const sheets = (day: string, format?: 'pdf', who = world.dispatcher) =>
    who.send(routeSheetsApi.ofDay, { query: { day, format } });

  expect(String(await bytesOf(sheets('2027-01-20'))).match(/FIRST|LAST|NEXT/g)).toEqual(['FIRST', 'LAST']);
  expect(await pdfPages(await bytesOf(sheets('2027-01-20', 'pdf')))).toHaveLength(2);
  expect((await sheets('2027-01-25')).status).toBe(404);
  expect((await sheets('2027-01-20', 'pdf', world.driver)).status).toBe(403);
});

test('runs of line breaks make no blank page', async () => {
  const gap = (lines: number) => `a${'\n'.repeat(lines)}b`;
  expect(await pagesOf(await ride(world, {}, { notes: gap(3000), pickupAddress: gap(400) }))).toHaveLength(1);
});
