import { type ClientErasure, privacyApi } from '@taxi/domain/api/privacy';
import { isSamePhone, phoneNumbers, requirePhone } from '@taxi/domain/common/phone';
import { found } from '@taxi/domain/common/refusals';
import type { Act } from '@taxi/domain/jobs/changes/change';
import type { JobRecord } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { canSeeJob, sideOf } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { eraseClient, erasesForBoth } from '@taxi/domain/privacy/erase-client';
import { isErased } from '@taxi/domain/privacy/erased';
import { providerKnowsClient } from '@taxi/domain/privacy/provider-copy';
import type { Client } from '@taxi/domain/privacy/without-client';
import type { Context } from '../../context';
import { loadJobs } from '../../core/jobs/queries';
import type { Database } from '../../db/database';
import { inSlices } from '../../runtime/slices';
import { searchQuery } from '../jobs';
import { eraseCopies, eraseFromReasons, eraseMessagesAndPhotos } from './copies';

/** Each slice is a statement or a transaction of its own, so that others' writes get turns in between. */
const JOBS_PER_READ = 100;
const JOBS_PER_TRANSACTION = 10;

type Match = Client & Pick<JobRecord, 'id' | 'status' | 'assistanceOrgId'>;

/** The jobs with this phone and, for a company, the same requests at other providers, whatever phone those have. */
async function findClientsJobs(db: Database, admin: Actor, phone: string): Promise<Match[]> {
  const anyNumber = phoneNumbers(phone).map(({ national }) => `(${searchQuery(admin.orgId, [national])})`);
  const candidates = await db.prepared<{ id: string }>(
    'select job_id as id from job_search where terms @@ $1::tsquery',
    [anyNumber.join(' | ')],
  );
  const isCompany = sideOf(admin) === 'assistance';
  const matches = new Map<string, Match>();

  async function add(ids: string[], isTheirs: (job: JobRecord) => boolean) {
    const forwarded: string[] = [];
    for await (const slice of inSlices(ids, JOBS_PER_READ)) {
      for (const job of await loadJobs(db, slice)) {
        if (!canSeeJob(admin, job) || !(isCompany || providerKnowsClient(job)) || !isTheirs(job)) continue;
        const { id, status, assistanceOrgId, clientName, clientPhone } = job;
        matches.set(id, { id, status, assistanceOrgId, clientName, clientPhone });
        if (isCompany)
          forwarded.push(...[job.previousJobId, job.nextJobId].filter((other) => other !== null));
      }
    }
    const unseen = forwarded.filter((id) => !matches.has(id));
    if (unseen.length > 0) await add(unseen, () => true);
  }
  await add(
    candidates.map(({ id }) => id),
    ({ clientPhone }) => isSamePhone(clientPhone, phone),
  );
  return [...matches.values()].filter((job) => !isErased(job));
}

const distinct = (texts: string[]) => [...new Set(texts)].sort();

/** If it is cut short, asking again finds the rest: the jobs that bear the phone go last. */
async function erase({ db, jobs }: Context, act: Act, matches: Match[], phone: string) {
  const client = {
    clientName: distinct(matches.map(({ clientName }) => clientName)).join(' '),
    clientPhone: distinct(matches.map(({ clientPhone }) => clientPhone)).join(' '),
  };
  const phones = distinct(matches.map(({ clientPhone }) => clientPhone));
  const asked = new Set(phones.filter((other) => isSamePhone(other, phone)));
  const ids = matches
    .toSorted((a, b) => Number(asked.has(a.clientPhone)) - Number(asked.has(b.clientPhone)))
    .map(({ id }) => id);

  for await (const slice of inSlices(ids, JOBS_PER_TRANSACTION)) {
    await db.transaction(async (tx) => {
      const ended = await loadJobs(tx, slice);
      await eraseFromReasons(tx, ended, client);
      // Before the change, whose own webhooks must not be deleted.
      await eraseCopies(
        tx,
        ended.filter((job) => erasesForBoth(act.actor, job)),
        client,
      );
      await jobs.commitIn(
        tx,
        ended.map((job) => eraseClient(act, job, client)),
      );
      await eraseMessagesAndPhotos(tx, act.actor, ended);
    });
  }
}

export function registerClientErasure(context: Context): void {
  const outcomes = new WeakMap<object, ClientErasure>();

  context.api.write(privacyApi.eraseClient, ({ request }) => Promise.resolve(found(outcomes.get(request))), {
    isConfidential: true,
    // Too long for one transaction, so the route's own stores only the receipt.
    async before({ request, actor, body: { clientPhone, preview }, now }) {
      requirePhone('clientPhone', clientPhone);
      const matches = await findClientsJobs(context.db, actor, clientPhone);
      const ended = matches.filter(({ status }) => isFinal(status));
      if (!preview) await erase(context, { actor, now }, ended, clientPhone);
      outcomes.set(request, {
        clientNames: distinct(ended.map(({ clientName }) => clientName)),
        endedJobs: ended.length,
        openJobs: matches.length - ended.length,
        keptByCompany: ended.filter((job) => !erasesForBoth(actor, job)).length,
      });
    },
  });
}
