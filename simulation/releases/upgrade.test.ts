import { execFileSync } from 'node:child_process';
import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { trackingApi } from '@taxi/domain/api/tracking';
import { QueryClient } from '@tanstack/react-query';
import { describe, expect, test } from 'vitest';
import { createMemoryDevice } from '@taxi/client/storage/memory';
import { openStoredCache } from '@/sync/cache/stored-cache';
import { createJobStore } from '@/sync/jobs/job-store';
import { createSession } from '@/sync/session/session';
import { verifyBackup } from '../../apps/server/src/backup/format';
import { restore } from '../../apps/server/src/backup/restore';
import { readConfig } from '../../apps/server/src/config';
import type { Driver } from '../../apps/server/src/db/driver';
import { migrations } from '../../apps/server/src/db/migrations';
import { openMigratedDriver } from '../../apps/server/src/db/open';
import { statementOf } from '../../apps/server/test/billing';
import { requestDetails } from '../../apps/server/test/builders';
import { createClient } from '../../apps/server/test/client';
import { createEmptyTestDriver, testDatabaseKind } from '../../apps/server/test/databases';
import { createDatabase, runSql } from '../../apps/server/test/postgres-cluster';
import { createTestClock, startTestServer } from '../../apps/server/test/server';
import { temporaryFolder } from '../../apps/server/test/temporary-folder';
import { createPhone } from '../phone';
import { backupOf, recordingOf, RELEASES, unpacked } from './recordings';

const OPENERS: Record<string, (release: string) => Promise<Driver>> = {
  async backup(release) {
    const driver = await createEmptyTestDriver();
    await restore(driver, backupOf(release), await verifyBackup(backupOf(release)), migrations);
    return driver;
  },
  'data folder'(release) {
    const DATA_DIR = temporaryFolder();
    execFileSync('tar', ['-x', '-C', DATA_DIR], { input: unpacked(release, 'data-folder.tar') });
    return openMigratedDriver(readConfig({ DATA_DIR }));
  },
  async 'PostgreSQL database'(release) {
    const DATABASE_URL = await createDatabase(process.env.TEST_POSTGRES_URL!);
    // Lines that begin with a backslash are for psql.
    await runSql(
      DATABASE_URL,
      unpacked(release, 'postgres.sql')
        .toString()
        .replace(/^\\\w.*$/gm, ''),
    );
    return openMigratedDriver(readConfig({ DATABASE_URL }));
  },
};
const stores = ['backup', testDatabaseKind === 'postgres' ? 'PostgreSQL database' : 'data folder'];

describe.each(RELEASES)('what %s stored', (release) => {
  const { madeAt, tokens, answers, totals, phone: stored } = recordingOf(release);

  test.for(stores)('in a %s opens whole, and work goes on', async (store) => {
    const [driver, clock] = [await OPENERS[store]!(release), createTestClock()];
    clock.set(madeAt);
    const server = await startTestServer({ driver, clock });
    try {
      const as = (who: keyof typeof tokens) => createClient(server.url, tokens[who]);
      for (const [path, answer] of Object.entries(answers)) {
        const headers = { authorization: `Bearer ${tokens.operator}` };
        expect(await (await fetch(server.url + path, { headers })).json(), path).toMatchObject(answer);
      }
      for (const [month, sums] of Object.entries(totals))
        expect((await statementOf(as('operator'), month)).totals, month).toMatchObject(sums);
      const tracked = await server.stranger.call(trackingApi.view, { params: { token: tokens.tracking } });
      expect(tracked.status).toBe('en_route');

      const found = async (who: keyof typeof tokens, q: string) =>
        (await as(who).call(jobsApi.list, { query: { q } })).items;
      const everyJob = await found('key', 'ortega');
      expect(everyJob).toHaveLength(
        Object.keys(answers).filter((path) => /^\/jobs\/[^/]+$/.test(path)).length,
      );

      const lost = everyJob.filter(({ status, nextJobId }) => status === 'rejected' || nextJobId);
      expect(lost).toHaveLength(2);
      const named = [...(await found('dispatcher', 'ortega')), ...(await found('dispatcher', '600111222'))];
      for (const { id, caseRef } of lost) {
        expect(named.map((job) => job.id)).not.toContain(id);
        expect(await found('dispatcher', caseRef)).toMatchObject([
          { clientPhone: '', pickupAddress: 'Madrid' },
        ]);
      }

      const { member, email } = await as('driver').call(authApi.me);
      const staff = { ...as('driver'), ...member!, token: tokens.driver, member: member!, email };
      const device = createMemoryDevice(new Map(stored.items));
      const app = await createPhone(server, staff, device).launch();
      expect(app.seen.actions).toHaveLength(3);
      await app.pings.send();
      await app.queue.send();
      app.kill();
      expect(app.seen.verdicts).toEqual(['applied', 'applied', 'applied']);
      const params = { id: stored.jobId };
      const { completion, signature, providerOrgId } = await as('dispatcher').call(jobsApi.get, { params });
      expect({ ...completion, signature }).toMatchObject(stored.completion);
      // The stored ping, and the places of the three taps.
      expect((await as('dispatcher').call(locationApi.trace, { params })).points).toHaveLength(4);
      await as('key').call(jobsApi.create, { body: { ...requestDetails(), providerOrgId } });
    } finally {
      await server.close();
    }
  });

  test('on a phone starts signed in and with its jobs, with no connection', async () => {
    const storage = createMemoryDevice(new Map(stored.items)).open();
    const session = createSession({
      storage,
      tokenStore: { read: async () => tokens.driver, write: async () => {}, clear: async () => {} },
      fetchMe: () => Promise.reject(new Error('Offline')),
      switchAccount: async () => {},
    });
    await session.restore();
    const { userId } = session.state.getState().me!;

    const jobStore = createJobStore();
    await openStoredCache({ storage, queryClient: new QueryClient(), jobStore, userId, scope: stored.scope });
    expect(jobStore.get(stored.jobId)).toMatchObject({ status: 'en_route', clientName: 'Lucía Ortega' });
    expect(jobStore.state.getState().jobs.size).toBe(2);
  });
});
