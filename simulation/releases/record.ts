// Records what this release stores, for every later one to open. Run it once, when releasing:
// `npx tsx --tsconfig simulation/tsconfig.json simulation/releases/record.ts`. Never rewrite an earlier release's folder.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants } from 'node:zlib';
import { authApi } from '@taxi/domain/api/auth';
import { statementsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { messagesApi } from '@taxi/domain/api/messages';
import { apiKeysApi } from '@taxi/domain/api/partners';
import { photosApi } from '@taxi/domain/api/photos';
import { trackingApi } from '@taxi/domain/api/tracking';
import { MINUTE } from '@taxi/domain/common/time';
import { JobStatus } from '@taxi/domain/jobs/status';
import { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { storedDraft } from '@/parts/drafts/stored-draft';
import { openStoredCache } from '@/sync/cache/stored-cache';
import { createJobStore } from '@/sync/jobs/job-store';
import { createSession } from '@/sync/session/session';
import { backUp } from '../../apps/server/src/backup/backup';
import { verifyBackup } from '../../apps/server/src/backup/format';
import { restore } from '../../apps/server/src/backup/restore';
import { openEmbedded } from '../../apps/server/src/db/embedded';
import { migrate } from '../../apps/server/src/db/migrate';
import { migrations } from '../../apps/server/src/db/migrations';
import { openPostgres } from '../../apps/server/src/db/postgres';
import { ride, setTariff, statementOf } from '../../apps/server/test/billing';
import * as build from '../../apps/server/test/builders';
import { holderOfLink, listProvider, orderFrom, takeAs } from '../../apps/server/test/job-links';
import { smallJpeg } from '../../apps/server/test/pictures';
import { startPostgres } from '../../apps/server/test/postgres-cluster';
import { createTestClock, startTestServer } from '../../apps/server/test/server';
import { version } from '../../package.json';
import { createPhone } from '../phone';
import { device, storage } from './device';

const folder = fileURLToPath(new URL(version, import.meta.url));
mkdirSync(folder);
const pack = (name: string, bytes: Buffer | string) =>
  writeFileSync(
    join(folder, `${name}.br`),
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } }),
  );

const dataDir = mkdtempSync(join(tmpdir(), 'taxi-release-'));
const embedded = await openEmbedded(dataDir);
await migrate(embedded, migrations);
const clock = createTestClock();
clock.set('2026-12-20T10:00:00Z');
const server = await startTestServer({ driver: embedded, clock });
const world = await build.buildWorld(server, { name: 'Taxis Peñalara' });
const { operator, dispatcher } = world;

await setTariff(dispatcher);
await ride(world, { fareEur: 80, tollsEur: 4.2 });
clock.set('2027-01-04T09:00:00Z');
const { revision } = await dispatcher.call(statementsApi.summary, { query: { month: '2026-12' } });
await dispatcher.call(statementsApi.close, { body: { month: '2026-12', revision } });

const second = await build.foundOrganisation(server, 'provider');
await build.link(operator, second);
const request = { notes: 'Two lines,\n"quoted" \\ ñ 🚕', needs: ['pet' as const] };
const crew = async () => ({
  ...world,
  driver: await build.addMember(server, dispatcher, 'driver'),
  vehicle: await build.addVehicle(dispatcher),
});
for (const status of JobStatus.options) await build.jobIn(await crew(), status, request);
const { id, version: seen } = await build.jobIn(world, 'received', request);
await operator.call(jobsApi.forward, {
  params: { id },
  body: { providerOrgId: second.orgId, version: seen },
});
const underWay = await build.jobIn(world, 'en_route');
const { key } = await operator.call(apiKeysApi.create, { body: { name: 'Claims' } });
const { token: tracking } = await operator.call(trackingApi.createLink, { params: { id: underWay.id } });

const listed = await listProvider(operator);
const byLink = await orderFrom(operator, listed);
await takeAs(await holderOfLink(operator, byLink), byLink);
const params = { id: underWay.id };
await operator.call(messagesApi.write, { params, body: { text: 'Espera en el bar', shared: true } });
await dispatcher.call(photosApi.add, { params, body: await smallJpeg() });

const { driver } = world;
const tokenStore = { read: () => Promise.resolve(null), write: async () => {}, clear: async () => {} };
const fetchMe = () => driver.call(authApi.me);
await createSession({ storage, tokenStore, fetchMe, switchAccount: async () => {} }).signIn(driver.token);
const { userId } = driver.member;
const jobStore = createJobStore();
jobStore.reset((await driver.call(jobsApi.list)).items);
const scope = `${userId} ${driver.id} driver`;
await (await openStoredCache({ storage, queryClient: new QueryClient(), jobStore, userId, scope })).save();

const phone = createPhone(server, driver, device);
phone.token = () => Promise.reject(new Error('Nothing leaves this phone.'));
const app = await phone.launch();
const place = { lat: 40.4179, lng: -3.6995 };
await app.pings.add({ jobId: underWay.id, ...place, at: clock.now() });
for (const toStatus of ['on_site', 'passenger_on_board'] as const) {
  clock.advance(10 * MINUTE);
  await app.queue.add(underWay, { kind: 'step', toStatus }, place);
}
clock.advance(30 * MINUTE);
const completion = { ...build.completionData(underWay), dropoffAt: clock.now(), signature: 'M10 20L30 40' };
await app.queue.add(underWay, { kind: 'completion', completion }, place);
app.kill();

const drafts = [
  { slot: 'completion', origin: id, typed: { fareEur: '98,55', signedBy: 'Lucía', signature: 'M1 2L3 4' } },
  {
    slot: 'request',
    origin: '',
    typed: { ...build.requestDetails(request), pickupDoubt: 'retyped', capEur: '90' },
  },
];
for (const { typed, ...draft } of drafts)
  await storedDraft<object>(driver.id, { ...draft, schema: z.object({}) }).write(typed, {});

const { items } = await operator.call(jobsApi.list);
const answers: Record<string, unknown> = {};
const paths = [
  ...['/me', '/members', '/links', '/tariffs', '/providers'],
  ...items.map((job) => `/jobs/${job.id}`),
  ...['messages', 'photos'].map((part) => `/jobs/${underWay.id}/${part}`),
];
for (const path of paths) {
  const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${operator.token}` } });
  answers[path] = await response.json();
}
const totals: Record<string, unknown> = {};
for (const month of ['2026-12', '2027-01']) totals[month] = (await statementOf(operator, month)).totals;
const recording = {
  madeAt: clock.now(),
  tokens: { operator: operator.token, dispatcher: dispatcher.token, driver: driver.token, key, tracking },
  answers,
  totals,
  phone: { items: [...device.items], scope, jobId: underWay.id, completion, drafts, savedAt: Date.now() },
};
pack('recording.json', JSON.stringify(recording));

const backup = join(folder, 'all.backup');
await backUp(embedded, backup);
await server.close();
pack('data-folder.tar', execFileSync('tar', ['-c', '-C', dataDir, '.'], { maxBuffer: Infinity }));
rmSync(dataDir, { recursive: true });

const cluster = await startPostgres();
const url = await cluster.createDatabase();
const postgres = openPostgres(url);
await restore(postgres, backup, await verifyBackup(backup), migrations);
await postgres.close();
pack('postgres.sql', execFileSync('pg_dump', ['--inserts', '--no-owner', url]));
await cluster.stop();
