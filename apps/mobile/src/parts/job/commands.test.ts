import { expect, test } from 'vitest';
import { addMs, MINUTE } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { systemActor } from '@taxi/domain/orgs/access';
import { completedJob } from '../../../../../packages/domain/test/billing';
import { commandsFor } from './commands';

const done = completedJob();
const operator = systemActor(done.assistanceOrgId!);
const dispatcher = { ...systemActor(done.providerOrgId), id: 'dispatcher', role: 'dispatcher' as const };
const actors = {
  operator,
  dispatcher,
  ownerDriver: { ...dispatcher, drives: true },
  driver: { ...dispatcher, id: done.driverId, role: 'driver' as const, drives: true },
};
const unassigned = {
  driverId: null,
  assignedAt: null,
  onSiteAt: null,
  completion: null,
  scheduledAt: done.createdAt,
};

test.each<[keyof typeof actors, Partial<Job>, number, string[]]>([
  ['dispatcher', { ...unassigned, status: 'received' }, 0, ['accept', 'reject']],
  ['ownerDriver', { ...unassigned, status: 'received' }, 0, ['take', 'accept', 'reject']],
  ['dispatcher', { ...unassigned, status: 'accepted' }, 0, ['assign']],
  ['ownerDriver', { ...unassigned, status: 'accepted' }, 0, ['take', 'assign']],
  [
    'ownerDriver',
    { ...unassigned, status: 'accepted', pencilledDriverId: done.driverId },
    0,
    ['take', 'assign'],
  ],
  ['dispatcher', { status: 'en_route' }, 0, []],
  ['operator', { ...unassigned, status: 'received' }, 1, []],
  ['operator', { ...unassigned, status: 'received' }, 2, ['forward']],
  ['operator', { ...unassigned, status: 'rejected', needsTaxi: true }, 0, ['forward', 'noTaxiNeeded']],
  ['operator', { ...unassigned, status: 'rejected' }, 0, []],
  ['operator', { ...unassigned, status: 'rejected', nextJobId: done.id }, 0, []],
  ['driver', {}, 0, ['print']],
])('case %#: what a job awaits from the %s', (who, job, minutesOld, next) => {
  expect(
    commandsFor(actors[who], { ...done, ...job }, addMs(done.createdAt, minutesOld * MINUTE)).next,
  ).toEqual(next);
});

test('once the taxi has set off, the operator can only ask to cancel', () => {
  const { others } = commandsFor(operator, { ...done, status: 'en_route' }, done.createdAt);
  expect(others).toContain('requestCancel');
  expect(others).not.toContain('cancel');
});

test('taking a job that is pencilled in for another keeps its place, but is not the main action', () => {
  const mainOf = (pencilledDriverId: string | null) =>
    commandsFor(
      actors.ownerDriver,
      { ...done, ...unassigned, status: 'accepted', pencilledDriverId },
      done.createdAt,
    ).main;
  expect([mainOf(null), mainOf(done.driverId)]).toEqual(['take', 'assign']);
});
