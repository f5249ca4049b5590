import type { DriverOnDuty } from '@taxi/domain/api/location';
import { expect, test } from 'vitest';
import { withPositions, withTracePoint } from './moving';

const fixAt = (time: string, memberId = 'a') => ({
  memberId,
  jobId: null,
  lat: 40,
  lng: -3,
  accuracyM: 5,
  at: `2027-01-06T${time}:00.000Z`,
});
const driver = (memberId: string) => ({ memberId, position: fixAt('10:05', memberId) }) as DriverOnDuty;

test('a 10:05 ping, then 10:01 and 10:02: the marker stays at 10:05', () => {
  let drivers = [driver('a')];
  let trace = withTracePoint({ position: null, points: [] }, fixAt('10:05'));
  for (const time of ['10:01', '10:02']) {
    drivers = withPositions(drivers, new Map([['a', fixAt(time)]]));
    trace = withTracePoint(trace, fixAt(time));
  }
  expect(drivers[0]?.position).toEqual(fixAt('10:05'));
  expect(trace.position).toEqual(fixAt('10:05'));
});

test('only the driver who moved is a new object', () => {
  const before = [driver('a'), driver('b')];
  const after = withPositions(before, new Map([['a', fixAt('10:06')]]));
  expect(after[0]?.position).toEqual(fixAt('10:06'));
  expect(after[1]).toBe(before[1]);
});
