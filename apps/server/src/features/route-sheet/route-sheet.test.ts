import { buffer } from 'node:stream/consumers';
import { jobsApi } from '@taxi/domain/api/jobs';
import { authApi } from '@taxi/domain/api/auth';
import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import type { Job } from '@taxi/domain/jobs/model';
import PDFDocument from 'pdfkit';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { bytesOf, pdfPages, ride, setTariff } from '../../../test/billing';
import { addMember, advance, buildWorld, completionData, jobIn, type World } from '../../../test/builders';
import { startTestServer, type TestServer } from '../../../test/server';
import { pdfBytes } from './pdf-document';
import { drawSheets } from './sheet-pdf';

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

test.each([
  ['letters', 'W'.repeat(4000), 'W'.repeat(4000)],
  ['accents', `x${'\u0301'.repeat(3800)}y`, `x${'\u0301'.repeat(4)}y`],
  ['punctuation', '! '.repeat(1999), '!'.repeat(1999)],
  ['spaces', `x${' '.repeat(3900)}y`, 'xy'],
])('notes of unbroken %s are printed, and never measured whole', async (_kind, notes, printed) => {
  const job = await jobIn(await buildWorld(server), 'assigned', { notes });
  const widthOfString = vi.spyOn(PDFDocument.prototype, 'widthOfString');
  const bytes = await buffer(pdfBytes({ title: '', language: 'en' }, (pdf) => drawSheets(pdf, [job], 'en')));
  const lettersMeasured = widthOfString.mock.calls.reduce((sum, [text]) => sum + text.length, 0);
  widthOfString.mockRestore();
  expect(lettersMeasured).toBeLessThan(10 * notes.length);
  expect((await pdfPages(bytes)).join('').replace(/\s/g, '')).toContain(printed);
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
