import { messagesApi } from '@taxi/domain/api/messages';
import { photosApi } from '@taxi/domain/api/photos';
import { expect, onTestFinished, test } from 'vitest';
import { buildWorld, jobIn } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { createTestDatabaseUrl } from '../../../test/databases';
import { smallJpeg } from '../../../test/pictures';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';
import { openPostgres } from '../../db/postgres';

test('a photo and a message sent to one instance are announced and served by another', async () => {
  const url = await createTestDatabaseUrl();
  const here = await startTestServer({ driver: openPostgres(url) });
  const there = await startTestServer({ driver: openPostgres(url) });
  onTestFinished(async () => void (await Promise.all([here.close(), there.close()])));
  const world = await buildWorld(here);
  const params = { id: (await jobIn(world, 'on_site')).id };
  const operator = createClient(there.url, world.operator.token);
  const desk = await subscribe(operator);

  await world.dispatcher.call(messagesApi.write, { params, body: { text: 'Between us', shared: false } });
  await world.driver.call(messagesApi.write, { params, body: { text: 'Nobody here', shared: true } });
  const photo = await world.driver.call(photosApi.add, { params, body: await smallJpeg() });

  await desk.receive('photos');
  expect(desk.all('messages')).toHaveLength(1);
  const file = await operator.send(photosApi.get, { params: { ...params, photoId: photo.id } });
  expect((await file.arrayBuffer()).byteLength).toBe(photo.bytes);
});
