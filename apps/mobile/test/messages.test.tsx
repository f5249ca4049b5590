import { expect, test } from '@jest/globals';
import { messagesApi } from '@taxi/domain/api/messages';
import { photosApi } from '@taxi/domain/api/photos';
import { waitFor } from '@testing-library/react-native';
import { camera } from './device/camera';
import { disk } from './device/disk';
import { setAirplaneMode } from './device/network';
import { world } from './outside';
import { goTo, launch, sees, tap } from './phone';

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4f5oVAAScAdBwZI3hAAAAAElFTkSuQmCC';
const storedPictures = () => [...disk.keys()].filter((key) => key.includes(':picture:'));

test('an answer and a photo made in a tunnel arrive after it', async () => {
  const { operator, driver, job } = await world.team();
  const params = { id: (await job('assigned')).id };
  await operator.api(messagesApi.write, { params, body: { text: 'She is in the café', shared: true } });
  await launch(driver, '/my-jobs');
  await sees('She is in the café');

  setAirplaneMode(true);
  await tap('Understood');
  Object.assign(camera, { isAllowed: false, inView: ONE_PIXEL });
  await tap('Photo');
  await sees('The app is not allowed to use the camera.');
  camera.isAllowed = true;
  await tap('Photo');
  await sees('Offline – 2 actions pending');

  setAirplaneMode(false);
  await waitFor(async () => {
    expect((await operator.api(photosApi.list, { params })).items).toHaveLength(1);
    expect((await operator.api(messagesApi.list, { params })).items.at(-1)?.text).toBe('Understood');
    expect(storedPictures()).toEqual([]);
  });
});

test('a photo is taken in after the system closed the app behind the camera, and kept if it is refused', async () => {
  const { driver, job } = await world.team();
  disk.set(`awaiting-photo:${driver.member.userId}`, JSON.stringify(await job('assigned')));
  camera.pending = btoa('damaged');
  await launch(driver, '/my-jobs');

  await sees('1 action not sent');
  await goTo('/not-sent');
  await sees(/not a picture/);
  expect(storedPictures()).toHaveLength(1);
});
