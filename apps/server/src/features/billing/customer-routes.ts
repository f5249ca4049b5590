import { customersApi } from '@taxi/domain/api/accounts';
import { payerOf } from '@taxi/domain/billing/charge';
import { type Customer, MAX_CUSTOMERS, taxIdKey } from '@taxi/domain/billing/customer';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields, enforce, found } from '@taxi/domain/common/refusals';
import type { Act } from '@taxi/domain/jobs/changes/change';
import { giveToCustomer } from '@taxi/domain/jobs/changes/customer';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { loadJobs } from '../../core/jobs/queries';
import { isLinked, lockOrganisation } from '../../core/organisations';
import { anyOf } from '../../db/columns';
import type { Executor, Transaction } from '../../db/database';
import { pageById } from '../../db/paging';
import { newId } from '../../runtime/secrets';
import { inSlices } from '../../runtime/slices';
import { holdAgreedTariffs } from './agreements';
import { findCustomer, payerFor, selectCustomers } from './customers';
import { lockLedgers } from './ledger-queries';
import { mailStatement } from './mail-statement';
import type { AnnounceOffers } from './offer-mail';
import { refreshScreens } from './refresh-screens';
import { tariffFor } from './tariffs';

const JOBS_PER_TRANSACTION = 25;

/** The provider's jobs that no company has, and whether each has been closed in a month. */
const selectPhoneIns = ({ sql }: Executor, providerOrgId: string) =>
  sql
    .selectFrom('jobs')
    .select((job) => [
      'id',
      job
        .exists(
          job
            .selectFrom('statementEntries')
            .select('id')
            .whereRef('jobId', '=', 'jobs.id')
            .where('kind', '<>', 'adjustment'),
        )
        .as('isBilled'),
    ])
    .where('providerOrgId', '=', providerOrgId)
    .where('assistanceOrgId', 'is', null);

const openIds = (jobs: { id: string; isBilled: unknown }[]) =>
  jobs.filter((job) => !job.isBilled).map(({ id }) => id);

async function saveCustomer(tx: Transaction, customer: Customer): Promise<Customer> {
  const others = await selectCustomers(tx, customer.providerOrgId).where('id', '<>', customer.id).execute();
  const keyOf = ({ name, taxId }: Customer) => `${name.toLowerCase()} ${taxIdKey(taxId)}`;
  enforce(others.length >= MAX_CUSTOMERS ? 'limit_reached' : null);
  enforce(others.map(keyOf).includes(keyOf(customer)) ? 'customer_exists' : null);
  await tx.sql
    .insertInto('customers')
    .values(customer)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(customer))
    .execute();
  return customer;
}

/** The customer's tariffs become the company's, but for days on which the company has one. */
const MOVE_TARIFFS = `with moved as (delete from tariffs where provider_org_id = $1 and customer_id = $2 returning *)
  insert into tariffs
  select (jsonb_populate_record(null::tariffs, to_jsonb(moved) || jsonb_build_object('customer_id', null, 'assistance_org_id', $3::uuid))).*
  from moved on conflict do nothing`;

const hasJobsFrom = ({ sql }: Executor, providerOrgId: string, assistanceOrgId: string) =>
  sql
    .selectFrom('jobs')
    .select('id')
    .where((job) => job.and({ providerOrgId, assistanceOrgId }))
    .limit(1)
    .executeTakeFirst();

export function registerCustomerRoutes(context: Context, announceOffers: AnnounceOffers): void {
  const { api, db, bus, jobs } = context;
  const visibility = {
    isVisible: async ({ orgId }: Actor, id: string) => Boolean(await findCustomer(db, orgId, id)),
  };

  /** A few jobs at a time, so that nobody waits. A retry does what is left. */
  async function give(act: Act, customer: Customer, jobIds: string[], { reprice }: { reprice: boolean }) {
    const { providerOrgId } = customer;
    const payer = await payerFor(db, customer);
    let given = 0;
    for await (const slice of inSlices(jobIds, JOBS_PER_TRANSACTION)) {
      given += await db.transaction(async (tx) => {
        await lockLedgers(tx, providerOrgId);
        const locked = selectPhoneIns(tx, providerOrgId).where('id', '=', anyOf(slice)).forNoKeyUpdate();
        const changes = [];
        for (const job of await loadJobs(tx, openIds(await locked.execute()))) {
          if (payerOf(job) === payerOf(payer)) continue;
          const tariff = reprice
            ? await tariffFor(tx, providerOrgId, payerOf(payer), job.scheduledAt)
            : job.tariff;
          changes.push(giveToCustomer(act, job, { ...payer, tariff }));
        }
        if (changes.length > 0) await jobs.commitIn(tx, changes);
        return changes.length;
      });
    }
    refreshScreens(bus, [providerOrgId, payer.assistanceOrgId]);
    return { jobs: given };
  }

  api.handle(customersApi.list, ({ actor, query }) =>
    pageById(selectCustomers(db, actor.orgId), 'id', query),
  );

  api.write(customersApi.create, async ({ tx, actor: { orgId }, body }) => {
    await lockOrganisation(tx, orgId);
    tx.afterCommit(() => refreshScreens(bus, [orgId]));
    return saveCustomer(tx, {
      id: newId(),
      providerOrgId: orgId,
      assistanceOrgId: null,
      active: true,
      ...body,
    });
  });

  api.write(
    customersApi.update,
    async ({ tx, actor: { orgId }, params, body }) => {
      await lockOrganisation(tx, orgId);
      tx.afterCommit(() => refreshScreens(bus, [orgId]));
      return saveCustomer(tx, { ...found(await findCustomer(tx, orgId, params.id)), ...body });
    },
    visibility,
  );

  api.handle(
    customersApi.giveJobs,
    async (call) => {
      const { actor, params, body } = call;
      const customer = found(await findCustomer(db, actor.orgId, params.id));
      const ids = [...new Set(body.jobIds)];
      const chosen = await db.sql
        .selectFrom('jobs')
        .select('id')
        .where('id', '=', anyOf(ids))
        .where('providerOrgId', '=', actor.orgId)
        .where((job) => job.or([job('assistanceOrgId', 'is', null), job('customerId', '=', customer.id)]))
        .execute();
      if (chosen.length < ids.length) throw badFields(fieldError('jobIds', 'invalid'));
      const phoneIns = await selectPhoneIns(db, actor.orgId).where('id', '=', anyOf(ids)).execute();
      enforce(phoneIns.some(({ isBilled }) => isBilled) ? 'already_billed' : null);
      return give(call, customer, ids, { reprice: true });
    },
    visibility,
  );

  // Never done by tax ID alone: any company with the link code could type in another's.
  api.handle(
    customersApi.merge,
    async (call) => {
      const { orgId } = call.actor;
      const { assistanceOrgId } = call.body;
      const customer = await db.transaction(async (tx) => {
        await lockOrganisation(tx, orgId);
        const before = found(await findCustomer(tx, orgId, call.params.id));
        if ((before.assistanceOrgId ?? assistanceOrgId) !== assistanceOrgId)
          throw badFields(fieldError('assistanceOrgId', 'invalid'));
        enforce((await isLinked(tx, assistanceOrgId, orgId)) ? null : 'not_linked');
        // Until the company orders by itself, the only prices that it has gone by are the customer's.
        if (await hasJobsFrom(tx, orgId, assistanceOrgId)) await holdAgreedTariffs(tx, orgId);
        await tx.prepared(MOVE_TARIFFS, [orgId, before.id, assistanceOrgId]);
        await announceOffers(tx, orgId);
        return saveCustomer(tx, { ...before, assistanceOrgId });
      });
      const own = await selectPhoneIns(db, orgId).where('customerId', '=', customer.id).execute();
      return give(call, customer, openIds(own), { reprice: false });
    },
    visibility,
  );

  api.handle(customersApi.mailStatement, (call) => mailStatement(context, call), visibility);
}
