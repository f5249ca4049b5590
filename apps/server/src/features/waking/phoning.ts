import { addMs, MINUTE, msBetween } from '@taxi/domain/common/time';
import { CALL_GAP_MIN, wakeUpTimes } from '@taxi/domain/escalation/waking';
import type { Job } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import { loadProvider } from '../../core/providers';
import { loadWaits, SHORTEST_WAITS } from '../escalation';
import { contactsOf } from './on-call';
import { wakeSpeech, wakeText } from './words';

/** Texts everyone on call about an unanswered request, then phones them in turn. */
export function registerPhoning(context: Context): void {
  const { db, jobs, tasks, texts, clock, config } = context;

  const hasAccount = async ({ assistanceOrgId, providerOrgId }: Job) =>
    !assistanceOrgId || (await loadProvider(db, assistanceOrgId, providerOrgId))?.hasAccount !== false;

  const text = texts.define('wake_text', async (job, turn) => {
    const contact = (await contactsOf(context, job.providerOrgId))[turn];
    const url = `${config.publicUrl}/app/jobs/${job.id}`;
    return contact && { to: contact.phone, write: () => wakeText(job, contact.language, url) };
  });

  const call = texts.define('wake_call', async (job, turn) => {
    const contacts = await contactsOf(context, job.providerOrgId);
    const contact = contacts[turn % contacts.length];
    if (!contact) return undefined;
    const { phone, language } = contact;
    return {
      to: phone,
      spokenIn: language,
      write: async () => wakeSpeech(job, language, await hasAccount(job)),
    };
  });

  /** A provider with no account has had its text already: the one with its link. */
  const textEveryone = async (job: Job) =>
    (await hasAccount(job))
      ? (await contactsOf(context, job.providerOrgId)).flatMap((_, turn) => text(job.id, turn))
      : [];

  const timer = tasks.define<{ jobId: string; step: number }>('waking.phone', async ({ jobId, step }) => {
    const job = await jobs.load(jobId);
    if (job?.status !== 'received') return undefined;
    const at = wakeUpTimes(job, await loadWaits(db, job))[step];
    if (!at) return undefined;
    const earlyByMs = msBetween(clock.now(), at);
    // A booking may be brought forward meanwhile.
    if (earlyByMs > 0) return { retryAfterMs: Math.min(earlyByMs, MINUTE) };
    await takeStep(job, step);
    return undefined;
  });

  async function takeStep(job: Job, step: number): Promise<void> {
    const messages = step === 0 ? await textEveryone(job) : call(job.id, step - 1);
    // Steps that are all overdue, as after a restart, must not ring one phone three times at once.
    const runAt = addMs(clock.now(), step === 0 ? 0 : CALL_GAP_MIN * MINUTE);
    await db.transaction((tx) =>
      tasks.enqueue(tx, ...messages, timer({ jobId: job.id, step: step + 1 }, { runAt })),
    );
  }

  jobs.addEffect(({ before, after }) => {
    if (!texts.isOn || before || after.status !== 'received') return undefined;
    const [runAt] = wakeUpTimes(after, SHORTEST_WAITS);
    return { rows: { tasks: [timer({ jobId: after.id, step: 0 }, { runAt })] } };
  });
}
