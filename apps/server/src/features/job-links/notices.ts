import { expectedSplit } from '@taxi/domain/billing/expected-split';
import { Refusal } from '@taxi/domain/common/refusals';
import { addMs, HOUR, SECOND } from '@taxi/domain/common/time';
import { hasLinkGoneOut } from '@taxi/domain/job-links/view';
import type { JobChange } from '@taxi/domain/jobs/changes/change';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { isRerouted } from '@taxi/domain/jobs/stops';
import type { Context } from '../../context';
import { loadTimeline } from '../../core/jobs/queries';
import { hasMobile } from '../../core/texts/spending';
import { spend } from '../../runtime/limits';
import { linkNews, makeLink, providerContact } from './links';
import { messageAbout, type Notice } from './messages';

type Kind = Notice['kind'];
type Contact = Awaited<ReturnType<typeof providerContact>>;

/** A company types the addresses itself, so its jobs must not be a way to send mail without end. */
const MAILS_PER_COMPANY = { name: 'job mails', max: 1000, perMs: HOUR };
const TIME_TO_SEND_MS = 30 * SECOND;

/** What a provider must hear of even with its page closed. */
function noticeOf({ before, after, events }: JobChange): Kind | undefined {
  if (!(before ?? after).byLink) return undefined;
  if (!before) return 'offer';
  const isTheCompanys = events.some(({ actorRole }) => actorRole === 'operator');
  if (!isTheCompanys || !before.acceptedAt || before.closedAt) return undefined;
  if (after.status === 'cancelled') return 'cancelled';
  const isChanged =
    isRerouted(before, after) ||
    before.scheduledAt !== after.scheduledAt ||
    before.fixedPriceEur !== after.fixedPriceEur ||
    expectedSplit(before)?.clientEur !== expectedSplit(after)?.clientEur ||
    before.passengers < after.passengers ||
    after.needs.some((need) => !before.needs.includes(need));
  return isChanged ? 'changed' : undefined;
}

/** Sends a provider with no account its link, and then what changes, by e-mail and by SMS. */
export function registerNotices(context: Context): void {
  const { db, jobs, tasks, texts, mailer, alerts, clock } = context;

  const withLink = async (kind: Kind, job: JobRecord): Promise<Notice> =>
    kind === 'offer' ? { kind, url: (await makeLink(context, db, job.id)).url } : { kind };

  const mayMail = (companyId: string) =>
    spend(db, MAILS_PER_COMPANY, companyId, clock.now()).then(
      () => true,
      (error: unknown) => {
        if (error instanceof Refusal) return false;
        throw error;
      },
    );

  async function sendMail(job: JobRecord, companyId: string, kind: Kind, { email, language }: Contact) {
    const news = (await mayMail(companyId))
      ? await mailer.deliver({ to: email, ...messageAbout(job, language, await withLink(kind, job)) })
      : 'over_limit';
    await jobs.change(job.id, (current) => linkNews({ actor: null, now: clock.now() }, current, news));
    return news === 'sent';
  }

  const isTexted = ({ phone, email }: Contact) => texts.isOn && (email ? hasMobile(phone) : phone !== '');

  const mail = tasks.define<{ jobId: string; kind: Kind }>(
    'job-links.mail',
    async ({ jobId, kind }, { createdAt }) => {
      const job = await jobs.load(jobId);
      if (!job?.assistanceOrgId || (job.closedAt && kind !== 'cancelled')) return undefined;
      const contact = await providerContact(context, db, job);
      const isMailed = contact.email !== '' && (await sendMail(job, job.assistanceOrgId, kind, contact));
      // Its driver may be on the way, with the page closed.
      if (kind !== 'offer' && !isMailed && !isTexted(contact))
        await alerts.raiseOnce('text_failed', job, createdAt);
      return undefined;
    },
  );

  const textAbout = (kind: Kind) => async (job: JobRecord) => {
    const contact = await providerContact(context, db, job);
    const write = async () => messageAbout(job, contact.language, await withLink(kind, job)).text;
    return isTexted(contact) ? { to: contact.phone, write } : undefined;
  };
  const text = {
    offer: texts.define('job_link', textAbout('offer')),
    changed: texts.define('job_changed', textAbout('changed')),
    cancelled: texts.define('job_cancelled', textAbout('cancelled')),
  };

  // A job that was forwarded or ordered by a program has no operator looking at it.
  const checkSent = tasks.define<{ jobId: string }>('job-links.check', async ({ jobId }) => {
    const job = await jobs.load(jobId);
    if (job?.status === 'received' && !hasLinkGoneOut(await loadTimeline(db, job)))
      await alerts.raiseOnce('link_unsent', job, job.createdAt);
    return undefined;
  });

  jobs.addEffect((change) => {
    const kind = noticeOf(change);
    const jobId = change.after.id;
    if (!kind) return undefined;
    const rows = [mail({ jobId, kind }), ...text[kind](jobId)];
    if (kind === 'offer') rows.push(checkSent({ jobId }, { runAt: addMs(clock.now(), TIME_TO_SEND_MS) }));
    return { rows: { tasks: rows } };
  });
}
