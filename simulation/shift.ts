import { jobsApi } from '@taxi/domain/api/jobs';
import { ridesApi } from '@taxi/domain/api/rides';
import { HOUR, MINUTE, SECOND, type Instant } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal, isRide, nextStep } from '@taxi/domain/jobs/status';
import type { Intent, QueuedAction } from '@taxi/client/queue/action';
import { jobIn } from '../apps/server/test/builders';
import type { TestServer } from '../apps/server/test/server';
import { Refused } from '../apps/server/test/client';
import { createDice } from './dice';
import { clear, FAULTS, noCoverage, type Weather } from './network';
import { acceptLateReports, cancel, currentJob, MEDDLINGS, setActive, type Fleet } from './office';
import { createPhone } from './phone';

export interface Tap {
  jobId: string;
  intent: Intent;
  /** By the app's clock. */
  at: Instant;
  /** Left out when the phone's clock had jumped since it last heard the server's. */
  trueAt?: Instant;
  /** A completion that was refused, and that the driver then corrected. */
  wasCorrected?: true;
}

const CLOCK_ERRORS_MS = [
  0,
  0,
  0,
  90 * SECOND,
  -90 * SECOND,
  7 * MINUTE,
  -HOUR,
  26 * HOUR,
  -20 * 365 * 24 * HOUR,
];

/** One driver's shift of up to three jobs. It ends back in coverage, with all that can be sent, sent. */
export async function workShift(server: TestServer, fleet: Fleet, seed: number) {
  const dice = createDice(seed);
  const phone = createPhone(server, fleet.driver);
  const jobs: Job[] = [];
  for (let count = dice.between(1, 3); count > 0; count--) jobs.push(await jobIn(fleet, 'assigned'));
  const taps: Tap[] = [];
  const takenAway = new Set<string>();
  const verdicts: string[] = [];
  const mishaps: string[] = [];
  /** The provider's active jobs after each move of its office. */
  const boards: Job[][] = [];
  const rejected = dice.chance(0.3) ? [await jobIn(fleet, 'rejected')] : [];
  let isActive = true;

  phone.clockOffMs = dice.pick(CLOCK_ERRORS_MS);
  let isClockKnown = true;
  let app = await phone.launch();
  await app.refresh();

  async function meddle() {
    const job = await currentJob(fleet, dice.pick(jobs));
    const meddling = dice.pick(MEDDLINGS);
    if (!meddling.appliesTo(job)) return;
    if (meddling.takesJobAway) takenAway.add(job.id);
    try {
      await meddling.make(fleet, job);
    } catch (error) {
      if (!(error instanceof Refused && meddling.mayMeet?.includes(error.problem.code))) throw error;
      mishaps.push(error.problem.code);
    }
    boards.push(await activeJobs());
  }

  const activeJobs = async () =>
    (await fleet.dispatcher.call(jobsApi.list, { query: { view: 'active' } })).items;

  async function deactivate() {
    if (!isActive || !dice.chance(0.3)) return;
    isActive = false;
    for (const { id } of jobs) takenAway.add(id);
    mishaps.push('deactivated');
    await setActive(fleet, false);
  }

  /** It needs a connection, so with none it simply does not happen. */
  async function handBack() {
    const job = app.shown(dice.pick(jobs).id);
    if (!job) return;
    const request = { params: { id: job.id }, body: { reason: 'Unwell', version: job.version } };
    await app.api(ridesApi.handBack, request).catch(() => {});
    if (!(await currentJob(fleet, job)).events.some(({ type }) => type === 'hand_back')) return;
    takenAway.add(job.id);
    mishaps.push('handed back');
  }

  const patchy: Weather = async () => {
    if (dice.chance(0.05)) await meddle();
    if (dice.chance(0.05)) app.kill();
    return dice.chance(0.4) ? dice.pick(FAULTS) : undefined;
  };

  async function restart() {
    app.kill();
    verdicts.push(...app.seen.verdicts);
    app = await phone.launch();
  }

  async function tap(job: Job, intent: Intent) {
    const before = new Set(app.seen.actions.map(({ id }) => id));
    const trueAt = isClockKnown ? server.clock.now() : undefined;
    const weather = phone.weather;
    phone.weather = noCoverage;
    await app.queue.add(job, intent, dice.chance(0.8) ? { lat: 40.42, lng: -3.7 } : null);
    await app.queue.send();
    phone.weather = weather;
    const stored = app.seen.actions.find(({ id }) => !before.has(id));
    if (!stored) throw new Error(`The tap ${JSON.stringify(intent)} was not stored.`);
    taps.push({ jobId: job.id, intent, at: stored.at, trueAt });
  }

  const refusedFor = (jobId: string) =>
    app.seen.actions.find(({ job, state }) => job.id === jobId && state.is === 'refused');

  async function complete(job: Job, refused?: QueuedAction) {
    if (refused) taps.find(({ at, jobId }) => at === refused.at && jobId === job.id)!.wasCorrected = true;
    // A correction is read off the dashboard's clock.
    const dropoffAt = refused ? [server.clock.now(), job.boardedAt ?? ''].sort()[1]! : app.clock.now();
    const figures = {
      distanceKm: dice.between(1, 300),
      waitingMin: 4,
      tollsEur: 0,
      fareEur: dice.between(500, 30_000) / 100,
    };
    const signed = { signedBy: 'Lucía Ortega', signature: `M${seed} ${taps.length}L30 40` };
    await tap(job, { kind: 'completion', completion: { ...figures, ...signed, dropoffAt } });
  }

  async function pressBigButton() {
    const job = app.shown(dice.pick(jobs).id);
    const toStatus = job && nextStep(job.status);
    if (!job || !toStatus) return;
    if (isRide(job.status) && dice.chance(0.1)) await tap(job, { kind: 'undo', step: job.status });
    else if (toStatus === 'completed') await complete(job, refusedFor(job.id));
    else if (job.status === 'on_site' && !job.noShowAt && dice.chance(0.2))
      await tap(job, { kind: 'no_show' });
    else await tap(job, { kind: 'step', toStatus });
  }

  async function refresh() {
    await app.refresh().then(
      () => (isClockKnown = !app.isKilled() || isClockKnown),
      () => {},
    );
  }

  function setClock() {
    phone.clockOffMs = dice.pick(CLOCK_ERRORS_MS);
    isClockKnown = false;
  }

  const changeCoverage = () => (phone.weather = dice.pick([clear, patchy, patchy, noCoverage, noCoverage]));
  const often = <Event>(times: number, event: Event) => Array<Event>(times).fill(event);
  const events = [
    ...often(26, pressBigButton),
    ...often(5, changeCoverage),
    ...often(8, meddle),
    ...often(3, refresh),
    ...often(2, restart),
    setClock,
    handBack,
    deactivate,
  ];

  changeCoverage();
  for (let left = jobs.length * 12; left > 0; left--) {
    server.clock.advance(dice.between(20, 300) * SECOND);
    await dice.pick(events)();
    await app.queue.send();
    if (app.isKilled()) await restart();
  }

  phone.weather = clear;
  await refresh();
  await app.queue.send();
  for (const { id } of jobs) {
    server.clock.advance(10 * MINUTE);
    const refused = refusedFor(id);
    const job = app.shown(id);
    if (refused && job) await complete(job, refused);
    await app.queue.send();
  }
  await restart();
  app.kill();

  const lookAtJobs = () => Promise.all(jobs.map((job) => currentJob(fleet, job)));
  const ended = await lookAtJobs();
  const inSight = {
    dispatcher: await activeJobs(),
    operator: (await fleet.operator.call(jobsApi.list, { query: { view: 'open' } })).items,
  };

  for (const job of jobs) await acceptLateReports(fleet, job);
  const settled = await lookAtJobs();
  for (const job of await activeJobs()) await cancel(fleet, job);
  if (!isActive) await setActive(fleet, true);

  const unserved = [...ended.filter(({ status }) => !isFinal(status)), ...rejected];
  const leftOnPhone = app.seen.actions;
  return { taps, jobs: ended, settled, takenAway, leftOnPhone, verdicts, mishaps, boards, inSight, unserved };
}

export type Shift = Awaited<ReturnType<typeof workShift>>;
