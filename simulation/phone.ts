import { randomUUID } from 'node:crypto';
import { jobsApi } from '@taxi/domain/api/jobs';
import { HOUR } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { createMemoryDevice } from '@taxi/client/storage/memory';
import { createApiClient } from '@taxi/client/http/client';
import { createClock } from '@taxi/client/http/clock';
import { createJobStore } from '@/sync/jobs/job-store';
import { createPingQueue } from '@taxi/client/pings/ping-queue';
import type { QueuedAction } from '@taxi/client/queue/action';
import { createActionQueue } from '@taxi/client/queue/action-queue';
import type { Verdict } from '@taxi/client/queue/delivery';
import { withPendingActions } from '@taxi/client/queue/overlay';
import type { Staff } from '../apps/server/test/builders';
import type { TestServer } from '../apps/server/test/server';
import { clear, fetchThrough } from './network';

export type Phone = ReturnType<typeof createPhone>;
export type App = Awaited<ReturnType<Phone['launch']>>;

/** A driver's phone: its storage, its clock and its coverage. What runs on it is the app's own code. */
export function createPhone(server: TestServer, driver: Staff, device = createMemoryDevice()) {
  const { userId } = driver.member;
  let savedJobs: Job[] = [];

  const phone = {
    device,
    weather: clear,
    clockOffMs: 0,
    token: () => Promise.resolve(driver.token),
    /** Unless `retriesByItself`, the app sends only when told to, which makes a run repeatable. */
    async launch({ retriesByItself = false } = {}) {
      let isKilled = false;
      const tab = device.open();
      const storage: typeof tab = {
        ...tab,
        updateItem: (key, change) =>
          isKilled ? Promise.reject(new Error('Killed')) : tab.updateItem(key, change),
      };
      const clock = createClock(storage, () => Date.parse(server.clock.now()) + phone.clockOffMs);
      const { api } = createApiClient({
        fetch: (url, init) => fetchThrough(phone.weather, server.clock.now, url, init),
        address: () => server.url,
        token: () => phone.token(),
        newKey: randomUUID,
        clock,
      });
      const jobs = createJobStore();
      jobs.reset(savedJobs);
      const saveJobs = () => void (savedJobs = [...jobs.state.getState().jobs.values()]);

      const seen = { actions: [] as QueuedAction[], verdicts: [] as Verdict['is'][] };
      const pings = createPingQueue({ userId, storage, api });
      const queue = createActionQueue({
        userId,
        storage,
        api,
        now: clock.now,
        newId: randomUUID,
        jobs: {
          get: jobs.get,
          async keep(id, job) {
            if (job) jobs.hear(job);
            else jobs.remove(id);
            if (!isKilled) saveJobs();
          },
        },
        onChange: (actions) => (seen.actions = actions),
        onVerdict: (_action, verdict) => seen.verdicts.push(verdict.is),
        backoff: retriesByItself ? undefined : () => HOUR,
      });
      await Promise.all([clock.restore(), queue.load()]);

      return {
        api,
        clock,
        queue,
        pings,
        seen,
        /** The job as the driver's screen shows it. */
        shown(id: string) {
          const job = jobs.get(id);
          return job && withPendingActions(job, seen.actions, driver.member).job;
        },
        async refresh() {
          const read = jobs.beginRead();
          read.foundAllOpen((await api(jobsApi.list, { query: { view: 'open' } })).items);
          saveJobs();
        },
        isKilled: () => isKilled,
        /** From this instant nothing more is stored, whatever is under way. */
        kill() {
          isKilled = true;
          queue.stop();
          pings.stop();
        },
      };
    },
  };
  return phone;
}
