import { expect, test } from 'vitest';
import { addMs, DAY, MINUTE, msBetween } from '../common/time';
import { dueSoonAt, unansweredAt } from '../jobs/attention';
import { nextRingAt, wakeUpTimes } from './waking';

const createdAt = '2027-01-06T03:00:00.000Z';
const request = (noticeMin) => ({
  status: 'received',
  createdAt,
  scheduledAt: addMs(createdAt, noticeMin * MINUTE),
});

test.each([0, 61, 1440])(
  'with %i minutes of notice, the text and the first call come before any hand-over',
  (notice) => {
    for (let escalateAfterMin = 1; escalateAfterMin <= 120; escalateAfterMin++) {
      for (const remindAfterMin of [1, escalateAfterMin]) {
        const [text, call] = wakeUpTimes(request(notice), { remindAfterMin, escalateAfterMin });
        expect(text < call && call < unansweredAt(request(notice), escalateAfterMin)).toBe(true);
      }
    }
  },
);

test('a booking rings slowly until it is due soon, then every minute, and not for ever', () => {
  const job = request(600);
  const gapAt = (at) => msBetween(at, nextRingAt(job, at)) / MINUTE;
  expect([-300, -7, 0, 20, 90].map((minutes) => gapAt(addMs(dueSoonAt(job), minutes * MINUTE)))).toEqual([
    30, 7, 1, 5, 30,
  ]);
  expect(nextRingAt(job, addMs(job.scheduledAt, DAY))).toBeNull();
});
