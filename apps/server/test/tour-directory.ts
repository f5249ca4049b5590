import { directoryApi } from '@taxi/domain/api/directory';
import { buildWorld, type Site } from './builders';
import type { Visit } from './tour';

export async function visitDirectory({ site, visit }: { site: Site; visit: Visit }) {
  const { operator, dispatcher } = await buildWorld(site);
  const area = { baseLat: 36.53, baseLng: -6.29, radiusKm: 30 };

  const { providerOrgId: id } = await visit(operator, directoryApi.create, {
    body: { name: 'Taxi Bahía', ...area },
  });
  await visit(operator, directoryApi.update, {
    params: { id },
    body: { paused: true, equipment: ['pet'], hours: [{ days: [1], from: '08:00', to: '20:00' }] },
  });
  await visit(operator, directoryApi.import, {
    body: Buffer.from('Nombre;Latitud;Longitud\nTaxi Duero;41,76;-2,46'),
  });
  await visit(operator, directoryApi.list);
  await visit(dispatcher, directoryApi.updateOwnProfile, { body: area });
  await visit(dispatcher, directoryApi.ownProfile);
}
