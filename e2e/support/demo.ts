import { jobsApi } from '@taxi/domain/api/jobs';
import { demoApi, type DemoPerson } from '@taxi/domain/api/system';
import { createClient, type Client } from '../../apps/server/test/client';

const DEMO_ROLES = {
  operator: ({ role }) => role === 'operator',
  dispatcher: ({ role, drives }) => role === 'dispatcher' && !drives,
  driver: ({ role }) => role === 'driver',
} satisfies Record<string, (person: DemoPerson) => boolean>;

export type DemoRole = keyof typeof DEMO_ROLES;

export async function enterDemo(serverUrl: string, role: DemoRole) {
  const visitor = createClient(serverUrl).call;
  const { memberId } = (await visitor(demoApi.people)).find(DEMO_ROLES[role])!;
  const { token } = await visitor(demoApi.enter, { body: { memberId } });
  return { token, api: createClient(serverUrl, token).call };
}

/** One job of each status that this person can see. */
export async function jobIdsByStatus(api: Client['call']) {
  const views = await Promise.all([
    api(jobsApi.list, { query: { view: 'done' } }),
    api(jobsApi.list, { query: { view: 'open' } }),
  ]);
  return Object.fromEntries(
    views.flatMap(({ items }) => items.toReversed()).map(({ status, id }) => [status, id]),
  );
}
