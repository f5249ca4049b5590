import { claimsApi } from '@taxi/domain/api/claims';
import { directoryApi } from '@taxi/domain/api/directory';
import { onCallApi } from '@taxi/domain/api/on-call';
import { invitesApi } from '@taxi/domain/api/orgs';
import { buildWorld, jobIn, signIn, type Site, unique } from './builders';
import type { Visit } from './tour';

export async function visitJoining({ site, visit }: { site: Site; visit: Visit }) {
  const world = await buildWorld(site);
  const { operator, dispatcher } = world;

  await visit(dispatcher, onCallApi.set, { body: { memberIds: [] } });
  await visit(dispatcher, onCallApi.get);
  await visit(operator, onCallApi.ofJob, { params: await jobIn(world, 'received') });
  await visit(operator, invitesApi.createMany, {
    body: { emails: `${unique()}@example.com`, role: 'operator' },
  });

  const { providerOrgId: id } = await operator.call(directoryApi.create, { body: { name: 'Taxi Bahía' } });
  const { code } = await visit(operator, claimsApi.handOver, { params: { id } });
  const newcomer = await signIn(site);
  await visit(newcomer, claimsApi.requestCode, { body: { contact: newcomer.email } });
  await visit(newcomer, claimsApi.preview, { body: { code } });
  await visit(newcomer, claimsApi.claim, { body: { code, providerOrgIds: [id] } });
}
