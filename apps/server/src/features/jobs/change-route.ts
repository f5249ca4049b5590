import type { Endpoint } from '@taxi/domain/api/endpoint';
import type { Job, JobRecord } from '@taxi/domain/jobs/model';
import { jobAsSeenBy, sideOf } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import type { Call } from '../../http/api';
import type { JobChange } from '@taxi/domain/jobs/changes/change';
import { loadJob, visibleTo } from '../../core/jobs/queries';
import type { RowsFor } from '../../core/jobs/store';

/** All that a repeat needs beyond the job itself, and nothing about a person. */
type Outcome = Pick<Job, 'id' | 'status' | 'version' | 'updatedAt'>;

type JobEndpoint = Endpoint & { response: typeof Job };
type JobCall<E extends Endpoint> = Call<E> & { actor: Actor & { id: string }; params: { id: string } };

/** Three ways to add a route that changes a job and answers with it. */
export function jobChangeRoutes({ api, db, jobs, idempotently }: Context) {
  function custom<E extends JobEndpoint>(
    endpoint: E,
    change: (call: JobCall<E>, receipt?: RowsFor) => Promise<JobRecord>,
  ) {
    api.handle<Endpoint>(endpoint, async (anyCall) => {
      const call = anyCall as JobCall<E>;
      const { actor, params, request } = call;
      const loadVisible = async (id: string) => visibleTo(actor, await jobs.load(id));
      const job = await idempotently<Outcome, JobRecord>(request, actor.linkedJobId ?? actor.id, {
        run: (receipt) =>
          change(
            call,
            receipt && (({ id, status, version, updatedAt }) => receipt({ id, status, version, updatedAt })),
          ),
        replay: async (outcome) => ({ ...(await loadVisible(outcome.id)), ...outcome }),
        checkAccess: async () => params.id && loadVisible(params.id),
      });
      return jobAsSeenBy(sideOf(actor), job);
    });
  }

  return {
    custom,

    /** The decision needs only the job: no transaction, and a commit shared with other requests. */
    decided<E extends JobEndpoint>(endpoint: E, decide: (call: JobCall<E>, job: JobRecord) => JobChange) {
      custom(endpoint, (call, receipt) => jobs.change(call.params.id, (job) => decide(call, job), receipt));
    },

    /** The decision reads or locks other rows. */
    transacted<E extends JobEndpoint>(
      endpoint: E,
      decide: (call: JobCall<E>, job: JobRecord, tx: Transaction) => Promise<JobChange | JobChange[]>,
    ) {
      custom(endpoint, (call, receipt) =>
        db.transaction(async (tx) => {
          const job = visibleTo(call.actor, await loadJob(tx, call.params.id));
          return jobs.commitIn(tx, [await decide(call, job, tx)].flat(), receipt);
        }),
      );
    },
  };
}
