import { pageOf } from '@taxi/domain/api/endpoint';
import { ServerMessage } from '@taxi/domain/api/socket';
import { JOB_FIELDS } from '@taxi/domain/jobs/fields';
import { Job } from '@taxi/domain/jobs/model';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { completedJob } from '../../domain/test/billing';
import { readTolerantly } from './read-tolerantly';

const job = Job.parse(completedJob());

test('unknown fields and values are left out of a job, from a socket too', () => {
  const newer = { ...job, flightNumber: 'IB3100', needs: ['pet', 'skis'], cancelOutcome: 'strike' };
  expect(readTolerantly(ServerMessage, { type: 'job', job: newer })?.value).toEqual({
    type: 'job',
    job: { ...job, needs: ['pet'] },
  });
});

test('a job with an unknown status leaves its list alone, and that is told', () => {
  const onLeftOut = vi.fn();
  const page = { items: [{ ...job, status: 'on_ferry' }, job], nextCursor: null };
  expect(readTolerantly(pageOf(Job), page, onLeftOut)?.value.items).toEqual([job]);
  expect(onLeftOut).toHaveBeenCalledOnce();
});

test('a field that a job was stored without is blank, and a rare one stays left out', () => {
  const addable = Job.keyof().options.filter(
    (name) => Job.shape[name].safeParse(JOB_FIELDS[name].blank).success,
  );
  fc.assert(
    fc.property(fc.subarray(addable, { maxLength: 10 }), (missing) => {
      const older = Object.fromEntries(
        Object.entries(job).filter(([name]) => !missing.some((left) => left === name)),
      );
      const blanks = Object.fromEntries(
        missing.map((name) => [name, JOB_FIELDS[name].isRare ? undefined : JOB_FIELDS[name].blank]),
      );
      expect(readTolerantly(Job, older)?.value).toEqual({ ...job, ...blanks });
    }),
    { seed: 1 },
  );
});

test.each([{}, { error: 'Log in' }, { nextCursor: null }, [], null, 'ok'])(
  '%j is not an empty list',
  (answer) => {
    expect(readTolerantly(pageOf(Job), answer)).toBeUndefined();
  },
);
