import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import type { SystemNotifications } from '@/platform/push/types';
import { createMemoryDevice } from '@taxi/client/storage/memory';
import { startAlertCentre } from './alert-centre';
import type { MessageListener } from './channels';

const message = { title: 'New job', body: 'Pickup 10:30', data: { alertId: 'alert', jobId: 'job' } };

function channel(register: () => Promise<boolean>) {
  let listener: MessageListener = () => {};
  return {
    register,
    onMessage: (next: MessageListener) => ((listener = next), () => {}),
    async deliver({ wasMissed = false } = {}) {
      listener(message, wasMissed);
      await setImmediate();
    },
  };
}

async function app({ permission = 'granted', pushes = false, device = createMemoryDevice() } = {}) {
  const phone = { isInFront: true, tray: false };
  const seen = { show: vi.fn(async () => true), showInApp: vi.fn(), openJob: vi.fn(), onTap: vi.fn() };
  const platform = channel(async () => pushes || Promise.reject(new Error('No push service')));
  const local = channel(async () => true);
  const notifications = {
    ...seen,
    permission: async () => permission,
    showsPushesUnheard: () => !phone.isInFront,
    isShowing: async () => phone.tray,
  } as unknown as SystemNotifications;
  await startAlertCentre({
    ...seen,
    platform,
    local,
    notifications,
    storage: device.open(),
    isInFront: () => phone.isInFront,
  }).register();
  const shown = () => ({ system: seen.show.mock.calls.length, inApp: seen.showInApp.mock.calls.length });
  return { ...seen, phone, platform, local, shown };
}

test('one event alerts once, though it comes by socket, push and polling at the same moment', async () => {
  const { platform, local, shown } = await app({ pushes: true });
  await Promise.all([local.deliver(), platform.deliver(), local.deliver({ wasMissed: true })]);
  expect(shown()).toEqual({ system: 1, inApp: 0 });
});

test('neither a second tab nor a restart repeats it', async () => {
  const device = createMemoryDevice();
  const tabs = [await app({ device }), await app({ device })];
  await Promise.all(tabs.map(({ local }) => local.deliver()));
  const restarted = await app({ device });
  await restarted.local.deliver({ wasMissed: true });
  expect([...tabs, restarted].map(({ shown }) => shown().system)).toEqual([1, 0, 0]);
});

test('with no push service, the local channel notifies from the background', async () => {
  const { phone, local, shown } = await app();
  phone.isInFront = false;
  await local.deliver();
  expect(shown()).toEqual({ system: 1, inApp: 0 });
});

test('what the system showed by itself is not shown again', async () => {
  const { phone, local, shown } = await app({ pushes: true });
  phone.isInFront = false;
  await local.deliver();
  Object.assign(phone, { isInFront: true, tray: true });
  await local.deliver({ wasMissed: true });
  expect(shown()).toEqual({ system: 0, inApp: 0 });
});

test('a push that may never have come is mentioned on the screen, without ringing', async () => {
  const { local, shown } = await app({ pushes: true });
  await local.deliver({ wasMissed: true });
  expect(shown()).toEqual({ system: 0, inApp: 1 });
});

test('with permission denied it shows in the app, once someone is looking', async () => {
  const { phone, local, shown } = await app({ permission: 'denied' });
  phone.isInFront = false;
  await local.deliver();
  expect(shown()).toEqual({ system: 0, inApp: 0 });
  phone.isInFront = true;
  await local.deliver({ wasMissed: true });
  expect(shown()).toEqual({ system: 0, inApp: 1 });
});

test('a tap opens the job, and its alert does not come back by polling', async () => {
  const { onTap, openJob, local, shown } = await app();
  onTap.mock.calls[0]![0](message.data);
  await local.deliver({ wasMissed: true });
  expect(openJob.mock.calls).toEqual([['job']]);
  expect(shown()).toEqual({ system: 0, inApp: 0 });
});

test('a push that is handed to the app as it leaves the screen is shown', async () => {
  const { phone, platform, shown } = await app({ pushes: true });
  phone.isInFront = false;
  await platform.deliver();
  expect(shown()).toEqual({ system: 1, inApp: 0 });
});
