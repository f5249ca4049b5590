import { join } from 'node:path';
import { photosApi } from '@taxi/domain/api/photos';
import { privacyApi } from '@taxi/domain/api/privacy';
import { PHOTO_LIMITS } from '@taxi/domain/photos/photo';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { advance, buildWorld, jobIn } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { createEmptyTestDriver } from '../../../test/databases';
import { bytesOf, picture, smallJpeg } from '../../../test/pictures';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';
import { sendRaw } from '../../../test/system/fuzz/requests';
import { temporaryFolder } from '../../../test/temporary-folder';
import { backUp } from '../../backup/backup';
import { verifyBackup } from '../../backup/format';
import { restore } from '../../backup/restore';
import { migrations } from '../../db/migrations';

const server = await startTestServer({ env: { PHOTOS_MB: '1' } });
afterAll(() => server.close());

const JPEG = await smallJpeg();
const upload = ({ id }, body = JPEG) => ({ params: { id }, body });
const at = ({ id, jobId }) => ({ params: { id: jobId, photoId: id } });
const download = async (who, photo) =>
  Buffer.from(await (await who.send(photosApi.get, at(photo))).arrayBuffer());
const listed = async (who, { id }) => (await who.call(photosApi.list, { params: { id } })).items;

async function ride(status: 'completed' | 'received' = 'completed') {
  const world = await buildWorld(server);
  return { ...world, job: await jobIn(world, status) };
}

test('a photo is kept upright and smaller, with nothing but its pixels', async () => {
  const { driver, operator, job } = await ride();
  const desk = await subscribe(operator);
  const taken = picture(3200, 2400)
    .withExif({ IFD0: { Model: 'Secret phone' } })
    .withMetadata({ orientation: 6 });
  const file = new Uint8Array(Buffer.concat([await taken.jpeg().toBuffer(), Buffer.from('Secret tail')]));
  expect((await sharp(file).metadata()).exif?.includes('Secret')).toBe(true);

  const photo = await driver.call(photosApi.add, { ...upload(job, file), key: 'once' });
  await driver.call(photosApi.add, { ...upload(job, file), key: 'once' });
  await desk.receive('photos');
  const kept = await download(operator, photo);
  const { format, width, height, exif, icc, xmp } = await sharp(kept).metadata();
  expect({ format, width, height, exif, icc, xmp }).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
  expect(kept.includes('Secret')).toBe(false);
  expect(await listed(operator, job)).toEqual([photo]);
  const counts = await operator.call(photosApi.counts, { query: { month: job.scheduledAt.slice(0, 7) } });
  expect(counts.items).toEqual([{ jobId: job.id, photos: 1 }]);
});

test('a file is judged by its content, whatever its label', async () => {
  const { driver, job } = await ride();
  const codeOf = async (body, type = 'image/jpeg') =>
    (await driver.refusal(photosApi.add, { ...upload(job, body), headers: { 'content-type': type } }))?.code;
  const ofText = (text) => new TextEncoder().encode(text);
  const grainy = await bytesOf(picture(300, 200, 20).jpeg());

  expect(await codeOf(await bytesOf(picture().png()))).toBeUndefined();
  expect(await codeOf(await bytesOf(picture(1, 1).webp()), 'application/octet-stream')).toBeUndefined();
  expect(await codeOf(await bytesOf(picture(9000, 2).png()), 'image/png')).toBeUndefined();
  for (const body of [ofText(''), ofText('%PDF-1.4'), grainy.slice(0, grainy.length / 2)])
    expect(await codeOf(body)).toBe('not_a_picture');
  expect(
    await codeOf(ofText('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'image/svg+xml'),
  ).toBe('not_a_picture');
  expect(await codeOf(ofText('{}'), 'application/json')).toBe('not_a_picture');
});

test('a damaged picture is kept or refused, and never fails the server', async () => {
  const { driver, job } = await ride();
  const damage = fc.array(fc.tuple(fc.nat(400), fc.nat(255)), { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(damage, async (changes) => {
    const file = JPEG.slice();
    for (const [index, byte] of changes) file[index] = byte;
    expect([undefined, 'not_a_picture', 'too_many_pixels']).toContain(
      (await driver.refusal(photosApi.add, upload(job, file)))?.code,
    );
  });
  await fc.assert(property, { seed: 18, numRuns: PHOTO_LIMITS.perJobAndSide });
});

test('too many bytes or pixels are refused', async () => {
  const { driver, job } = await ride();
  const huge = await bytesOf(picture(8000, 7000).jpeg({ optimiseCoding: false }));
  expect(await driver.refusal(photosApi.add, upload(job, huge))).toMatchObject({
    status: 413,
    code: 'too_many_pixels',
  });
  const headers = {
    authorization: `Bearer ${driver.token}`,
    'content-type': 'image/jpeg',
    'content-length': String(PHOTO_LIMITS.bytes + 1),
  };
  expect(
    (await sendRaw(server.url, { method: 'POST', path: `/jobs/${job.id}/photos`, headers })).status,
  ).toBe(413);
});

test("each side's count on a job holds under a race", async () => {
  const { driver, dispatcher, operator, job } = await ride();
  for (let count = 2; count < PHOTO_LIMITS.perJobAndSide; count++)
    await driver.call(photosApi.add, upload(job));
  const refusals = await Promise.all(
    [driver, dispatcher, driver, dispatcher].map((who) => who.refusal(photosApi.add, upload(job))),
  );
  expect(refusals.flatMap((refusal) => refusal?.code ?? [])).toEqual(['too_many_photos', 'too_many_photos']);
  expect(await operator.refusal(photosApi.add, upload(job))).toBeNull();
});

test("an organisation's total is its own, and only its side can free it", async () => {
  const { driver, dispatcher, operator, job } = await ride();
  const heavy = upload(job, await bytesOf(picture(1200, 1000, 80).jpeg()));
  const photo = await driver.call(photosApi.add, heavy);
  expect(await dispatcher.refusal(photosApi.add, heavy)).toMatchObject({
    status: 413,
    code: 'photo_storage_full',
  });
  expect(await operator.refusal(photosApi.add, heavy)).toBeNull();

  expect(await operator.refusal(photosApi.remove, at(photo))).toMatchObject({ status: 403 });
  await dispatcher.call(photosApi.remove, at(photo));
  expect(await dispatcher.refusal(photosApi.add, heavy)).toBeNull();
});

test('photos are in the export and in a backup', async () => {
  const { driver, operator, job } = await ride();
  const photo = await driver.call(photosApi.add, upload(job));
  const kept = await download(operator, photo);
  expect((await operator.call(privacyApi.export)).photos).toEqual([
    { ...photo, jpeg: kept.toString('base64') },
  ]);

  const file = join(temporaryFolder(), 'photos.backup');
  await backUp(server.context.db.driver, file);
  const database = await createEmptyTestDriver();
  await restore(database, file, await verifyBackup(file), migrations);
  const restored = await startTestServer({ driver: database });
  onTestFinished(() => restored.close());
  expect(await download(createClient(restored.url, operator.token), photo)).toEqual(kept);
});

test("photos go with an erasure: the provider's sight of them, and then the company's", async () => {
  const { driver, dispatcher, operator, job } = await ride();
  const photo = await driver.call(photosApi.add, upload(job));
  const erasure = { body: { clientPhone: job.clientPhone } };

  await dispatcher.call(privacyApi.eraseClient, erasure);
  expect(await driver.refusal(photosApi.get, at(photo))).toMatchObject({ status: 404 });
  expect([await listed(dispatcher, job), (await dispatcher.call(privacyApi.export)).photos]).toEqual([
    [],
    [],
  ]);
  expect(await listed(operator, job)).toEqual([photo]);

  await operator.call(privacyApi.eraseClient, erasure);
  expect(await server.context.db.prepared('select from job_photos where job_id = $1', [job.id])).toEqual([]);
  expect(await operator.refusal(photosApi.add, upload(job))).toMatchObject({ code: 'client_erased' });
});

test('a provider that rejects a request loses its photos', async () => {
  const { dispatcher, operator, job } = await ride('received');
  const photo = await operator.call(photosApi.add, upload(job));
  expect(await listed(dispatcher, job)).toEqual([photo]);
  await advance(dispatcher, job, 'rejected', { reason: 'No car free' });
  expect(await dispatcher.refusal(photosApi.get, at(photo))).toMatchObject({ status: 404 });
});
