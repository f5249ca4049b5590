import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMs, MINUTE } from '../common/time';
import { mayDo } from './actions';
import { BLANK_JOB } from './fields';
import { needsAttention } from './needs-attention';

const NOW = '2027-03-01T10:00:00.000Z';
const at = (minutes) => addMs(NOW, minutes * MINUTE);
const operator = { id: 'olga', userId: 'u1', orgId: 'company', role: 'operator' };
const dispatcher = { id: 'diego', userId: 'u2', orgId: 'provider', role: 'dispatcher' };
const driver = (id, onDuty) => ({
  id,
  orgId: 'provider',
  role: 'driver',
  active: true,
  drives: true,
  onDuty,
});
const job = (id, status, dueIn, fields = {}) => ({
  ...BLANK_JOB,
  id,
  status,
  assistanceOrgId: 'company',
  providerOrgId: 'provider',
  clientName: 'Carmen',
  clientPhone: '600111222',
  createdAt: at(-600),
  scheduledAt: at(dueIn),
  driverId: ['received', 'accepted', 'rejected'].includes(status) ? null : 'marta',
  ...fields,
});

const JOBS = [
  job('booking', 'accepted', 2880),
  job('on time', 'en_route', 10),
  job('sent on', 'rejected', -5, { nextJobId: 'booking' }),
  job('reported', 'cancelled', -300),
  job('unread', 'completed', -200),
  job('new', 'received', 0, { createdAt: at(-1) }),
  job('slow', 'en_route', 5),
  job('driverless', 'accepted', 20),
  job('nobody there', 'on_site', -20, { onSiteAt: at(-20), noShowAt: at(-1) }),
  job('unwanted', 'en_route', 5, { cancelRequestReason: 'Found a lift' }),
  job('ignored', 'received', -9, { createdAt: at(-9) }),
  job('late', 'en_route', -5),
  job('later still', 'accepted', -50),
  job('driver left', 'assigned', 40, { driverId: 'iker' }),
  job('driver away tonight', 'assigned', 900, { driverId: 'iker' }),
  job('rejected', 'rejected', 0, { needsTaxi: true }),
];
const FACTS = {
  fleet: { members: [driver('marta', true), driver('iker', false)], vehicles: [] },
  alerts: [
    { jobId: 'slow', kind: 'will_be_late' },
    { jobId: 'on time', kind: 'edited' },
  ],
  flagged: { late_report: ['reported'], unread_message: ['unread', 'late'] },
};
const listFor = (actor, jobs = JOBS) =>
  needsAttention(actor, jobs, FACTS, NOW).map(({ job, reason, action }) => `${job.id}: ${reason}, ${action}`);

test("a dispatcher's list has each job once, most urgent first", () => {
  expect(listFor(dispatcher)).toEqual([
    'driver left: stranded, assign',
    'later still: late, assign',
    'late: late, call',
    'ignored: unanswered, accept',
    'unwanted: cancel_requested, open',
    'nobody there: no_show, call',
    'driverless: due_without_driver, assign',
    'slow: will_be_late, call',
    'new: new_request, accept',
    'unread: unread_message, open',
    'driver away tonight: stranded_booking, assign',
    'reported: late_report, open',
  ]);
});

test("an operator's starts with the client who has no taxi, and leaves out the provider's own business", () => {
  expect(listFor(operator)).toEqual([
    'rejected: needs_taxi, forward',
    'later still: late, call',
    'late: late, call',
    'ignored: unanswered, forward',
    'unwanted: cancel_requested, call',
    'nobody there: no_show, call',
    'driverless: due_without_driver, call',
    'slow: will_be_late, call',
    'unread: unread_message, open',
  ]);
});

test('the order never depends on how the jobs came, and no action is offered that would be refused', () => {
  const cases = [
    fc.constantFrom(operator, dispatcher),
    fc.shuffledSubarray(JOBS),
    fc.integer({ min: 0, max: 4000 }),
  ] as const;
  fc.assert(
    fc.property(...cases, (actor, jobs, minutes) => {
      const rows = needsAttention(actor, jobs, FACTS, at(minutes));
      expect(rows).toEqual(
        needsAttention(actor, JOBS, FACTS, at(minutes)).filter((row) => jobs.includes(row.job)),
      );
      for (const { job, action } of rows)
        expect(action === 'call' || action === 'open' || mayDo(actor, job, action, at(minutes))).toBe(true);
    }),
    { seed: 18 },
  );
});

test('an unread message is still marked on a job that is listed for something worse', () => {
  const facts = {
    fleet: { members: [], vehicles: [] },
    alerts: [],
    flagged: { unread_message: ['late', 'unread'] },
  };
  const marked = needsAttention(operator, JOBS, facts, NOW).filter(({ isAlsoUnread }) => isAlsoUnread);
  expect(marked).toMatchObject([{ job: { id: 'late' }, reason: 'late' }]);
});
