import { HOUR, MINUTE, SECOND } from '@taxi/domain/common/time';
import { expect, test } from 'vitest';
import { createMemoryDevice } from '../storage/memory';
import { createClock } from './clock';

const NOON = '2027-01-06T12:00:00.000Z';
const header = new Date(NOON).toUTCString();

function phone(offMs: number, device = createMemoryDevice()) {
  const hands = { time: Date.parse(NOON) + offMs };
  return { device, hands, clock: createClock(device.open(), () => hands.time) };
}

test.each([3 * HOUR, -3 * HOUR, 2 * MINUTE + SECOND])('a clock that is %i ms off is corrected', (offMs) => {
  const { clock } = phone(offMs);
  clock.compare()(header);
  expect(clock.now()).toBe(NOON);
});

test('a clock within 2 minutes is left alone', () => {
  const { clock } = phone(2 * MINUTE);
  clock.compare()(header);
  expect(clock.now()).toBe('2027-01-06T12:02:00.000Z');
});

test('the correction outlives a restart with no connection', async () => {
  const { clock, device } = phone(HOUR);
  clock.compare()(header);
  const restarted = phone(HOUR, device).clock;
  await restarted.restore();
  expect(restarted.now()).toBe(NOON);
});

test('the correction ends once the phone is put right', () => {
  const { clock, hands } = phone(HOUR);
  clock.compare()(header);
  hands.time -= HOUR;
  clock.compare()(header);
  expect(clock.now()).toBe(NOON);
});

test('an answer that the phone slept on, or one with no date, teaches nothing', () => {
  const { clock, hands } = phone(0);
  const learn = clock.compare();
  hands.time += HOUR;
  learn(header);
  clock.compare()(null);
  expect(clock.now()).toBe('2027-01-06T13:00:00.000Z');
});
