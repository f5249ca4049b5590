import type { Instant } from '@taxi/domain/common/time';
import { isPhonedIn, isProxy, mayDo, type JobAction } from '@taxi/domain/jobs/actions';
import { isBooking, urgencyOf } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import type { NextAction } from '@taxi/domain/jobs/needs-attention';
import type { Actor } from '@taxi/domain/orgs/access';
import { hasRouteSheet } from '@taxi/domain/route-sheet/template';

/** What a screen offers for a job, apart from the driver's steps, in the order shown. */
const COMMANDS = [
  'take',
  'accept',
  'reject',
  'assign',
  'reassign',
  'nameDriver',
  'forward',
  'noTaxiNeeded',
  'pencil',
  'promise',
  'changeVehicle',
  'clientMoved',
  'proposeDestination',
  'undo',
  'setStepTime',
  'editCompletion',
  'askForCorrection',
  'addCharge',
  'namePrice',
  'edit',
  'copy',
  'returnTrip',
  'print',
  'sharePdf',
  'handBack',
  'requestCancel',
  'cancel',
] as const;
export type Command = (typeof COMMANDS)[number];

export const commandOf = (action: NextAction, job: Job): Command | undefined =>
  action === 'assign' && job.driverId !== null ? 'reassign' : COMMANDS.find((command) => command === action);

export function isOffered(command: Command, actor: Actor, job: Job, now: Instant): boolean {
  const may = (action: JobAction) => mayDo(actor, job, action, now);
  switch (command) {
    case 'assign':
    case 'reassign':
      return may('assign') && (job.driverId === null) === (command === 'assign');
    case 'nameDriver':
      return may('nameDriver') && job.status !== 'received';
    case 'namePrice':
      // With no company to agree to it, the price is simply edited.
      return may('namePrice') && job.assistanceOrgId !== null;
    case 'pencil':
      return may('pencil') && isBooking(job);
    case 'proposeDestination':
      return may('proposeDestination') && !may('edit');
    case 'undo':
      // The driver's own button asks for no reason, and works with no connection.
      return may('undo') && job.driverId !== actor.id;
    case 'askForCorrection':
      return may('askForCorrection') && actor.role === 'driver';
    case 'print':
    case 'sharePdf':
      return hasRouteSheet(job);
    case 'copy':
    case 'returnTrip':
      // A provider's copy is a phone-in job, which would cut the company out of its own request.
      return actor.role === 'operator' || (actor.role === 'dispatcher' && isPhonedIn(job));
    case 'cancel':
      return may('cancel') && (actor.role === 'operator' || !may('reject'));
    default:
      return may(command);
  }
}

function isNext(command: Command, actor: Actor, job: Job, now: Instant): boolean {
  if (command === 'print') return job.status === 'completed';
  if (command === 'noTaxiNeeded') return true;
  if (command === 'forward') return job.needsTaxi || urgencyOf(job, now) === 'unanswered';
  // A provider usually answers by itself, on its link.
  if (isProxy(actor, job)) return command === 'nameDriver' && job.status === 'accepted';
  return command === 'take' || command === 'accept' || command === 'reject' || command === 'assign';
}

/** `next` is what the job is waiting for, which its row offers too, always in the same order. `main` is the one to stress. */
export function commandsFor(actor: Actor, job: Job, now: Instant) {
  const offered = COMMANDS.filter((command) => isOffered(command, actor, job, now));
  const next = offered.filter((command) => isNext(command, actor, job, now));
  // Taking it oneself must not be the obvious press on a job that is promised to another driver.
  const isAnothers = job.pencilledDriverId !== null && job.pencilledDriverId !== actor.id;
  return {
    next,
    main: next.find((command) => !(isAnothers && command === 'take')),
    others: offered.filter((command) => !isNext(command, actor, job, now)),
  };
}
