import type { Language } from '@taxi/domain/common/fields';
import { SECOND } from '@taxi/domain/common/time';
import { eventOf, noted } from '@taxi/domain/jobs/changes/change';
import type { JobRecord } from '@taxi/domain/jobs/model';
import {
  isTextNeeded,
  type TextFailure,
  type TextOutcome,
  type TextPurpose,
} from '@taxi/domain/texts/outcomes';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../../config';
import type { Database } from '../../db/database';
import type { Clock } from '../../runtime/clock';
import type { TaskRow, Tasks } from '../../runtime/tasks';
import { loadJob } from '../jobs/queries';
import type { JobStore } from '../jobs/store';
import { allowedNumber, fitsDailyCaps } from './spending';
import { connectTwilio, type Receipt } from './twilio';

export interface Text {
  /** A phone number, as it was typed. */
  to: string;
  /** Runs only once the message may go, so no link is made for one that is held back. */
  write: () => string | Promise<string>;
  /** Phones them and reads it aloud, in this language. */
  spokenIn?: Language;
  /** Nobody is left without a taxi for want of it, so it is the first to stop near a cap. */
  isCourtesy?: boolean;
}

interface Dependencies {
  config: Config;
  log: FastifyBaseLogger;
  clock: Clock;
  db: Database;
  tasks: Tasks;
  jobs: JobStore;
}

/** A request that timed out may have gone all the same, but a second text is better than none. */
const RETRY_DELAYS_MS = [5, 20].map((seconds) => seconds * SECOND);
/** Asking needs no address that the gateway can reach. These outlast the time for which it may queue a text. */
const ASK_AGAIN_AFTER_MS = [5, 10, 15, 30, 30, 60, 150, 330, 900].map((seconds) => seconds * SECOND);

export type Texts = Awaited<ReturnType<typeof createTexts>>;

/** Every SMS and phone call goes through here, so none escapes the caps or the list of countries. */
export async function createTexts({
  config: { texts: settings },
  log,
  clock,
  db,
  tasks,
  jobs,
}: Dependencies) {
  const gateway = settings && (await connectTwilio(settings, log));

  async function send(
    orgId: string,
    { to, write, spokenIn, isCourtesy }: Text,
  ): Promise<Receipt | TextFailure> {
    if (!settings || !gateway) return 'gateway_down';
    const allowed = allowedNumber(to, spokenIn !== undefined, settings.countries);
    if (typeof allowed === 'string') return allowed;
    if (!(await fitsDailyCaps(db, settings, { orgId, isCourtesy }, clock.now()))) return 'over_daily_cap';
    return gateway.send(allowed.number, await write(), spokenIn);
  }

  const report = (jobId: string, purpose: TextPurpose, outcome: TextOutcome, ...next: TaskRow[]) =>
    db.transaction(async (tx) => {
      const job = await loadJob(tx, jobId);
      if (!job) return undefined;
      const act = { actor: null, now: clock.now() };
      await jobs.commitIn(tx, [
        noted(job, eventOf(act, 'text_or_call', { fromValue: purpose, toValue: outcome })),
      ]);
      await tasks.enqueue(tx, ...next);
      return undefined;
    });

  const followUp = tasks.define<Receipt & { jobId: string; purpose: TextPurpose }>(
    'texts.outcome',
    async ({ jobId, purpose, ...receipt }, { attempt }) => {
      const outcome = await gateway?.outcomeOf(receipt);
      if (outcome) return report(jobId, purpose, outcome);
      // Some networks never confirm a delivery, and the text then stays `sent`.
      const retryAfterMs = ASK_AGAIN_AFTER_MS[attempt - 1];
      return retryAfterMs ? { retryAfterMs } : undefined;
    },
  );

  return {
    isOn: gateway !== undefined,

    /** For a text about no job, counted against `orgId`. It is tried once; never call it inside a transaction. */
    send,

    /**
     * Registers a kind of message about a job, and returns the maker of its task rows: none with no gateway.
     * `compose` runs when it is sent, so neither number nor link is stored. How it went is added to the timeline.
     */
    define(
      purpose: TextPurpose,
      compose: (job: JobRecord, turn: number) => Text | Promise<Text | undefined>,
    ) {
      const task = tasks.define<{ jobId: string; turn: number }>(
        `texts.${purpose}`,
        async ({ jobId, turn }, { attempt }) => {
          const job = await jobs.load(jobId);
          const text = job && isTextNeeded(purpose, job) && (await compose(job, turn));
          if (!text) return undefined;

          const mayTry = attempt <= RETRY_DELAYS_MS.length + 1;
          const result = mayTry ? await send(job.assistanceOrgId ?? job.providerOrgId, text) : 'gateway_down';
          if (typeof result !== 'string')
            return report(jobId, purpose, 'sent', followUp({ ...result, jobId, purpose }));
          const retryAfterMs = result === 'gateway_down' && RETRY_DELAYS_MS[attempt - 1];
          return retryAfterMs ? { retryAfterMs } : report(jobId, purpose, result);
        },
      );
      /** `turn` tells apart the messages of a series. */
      return (jobId: string, turn = 0): TaskRow[] => (gateway ? [task({ jobId, turn })] : []);
    },
  };
}
