import { onCallApi } from '@taxi/domain/api/on-call';
import type { Language } from '@taxi/domain/common/fields';
import { enforce } from '@taxi/domain/common/refusals';
import { canSeeJob } from '@taxi/domain/jobs/visibility';
import type { Context } from '../../context';
import { visibleTo } from '../../core/jobs/queries';
import { loadProfile } from '../../core/providers';
import type { Executor } from '../../db/database';

export interface Contact {
  name: string;
  phone: string;
  language: Language;
}

// Whoever has since left, lost their number or can no longer answer a request is passed over.
const SELECT_ON_CALL = `select members.id, display_name as name, phone, language
  from on_call
  join members on members.org_id = on_call.org_id and members.id = any(member_ids)
  join users on users.id = user_id
  where on_call.org_id = $1 and active and role = 'dispatcher' and phone <> ''
  order by array_position(member_ids, members.id)`;

const loadOnCall = (executor: Executor, orgId: string) =>
  executor.prepared<Contact & { id: string }>(SELECT_ON_CALL, [orgId]);

async function officeOf({ db, organisations }: Context, providerOrgId: string): Promise<Contact[]> {
  const provider = await organisations.get(providerOrgId);
  if (!provider?.phone) return [];
  const { language } = await loadProfile(db, providerOrgId);
  return [{ name: provider.name, phone: provider.phone, language }];
}

/** Those on call, or else the provider's own number. */
export async function contactsOf(context: Context, providerOrgId: string): Promise<Contact[]> {
  const onCall = await loadOnCall(context.db, providerOrgId);
  return onCall.length > 0 ? onCall : officeOf(context, providerOrgId);
}

export function registerOnCall(context: Context): void {
  const { api, db, bus, jobs, texts } = context;
  const stateOf = async (executor: Executor, orgId: string) => ({
    memberIds: (await loadOnCall(executor, orgId)).map(({ id }) => id),
    hasGateway: texts.isOn,
  });

  api.handle(onCallApi.get, ({ actor }) => stateOf(db, actor.orgId));

  api.write(onCallApi.set, async ({ tx, actor: { orgId }, body: { memberIds } }) => {
    await tx.sql
      .insertInto('onCall')
      .values({ orgId, memberIds })
      .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ memberIds }))
      .execute();
    const state = await stateOf(tx, orgId);
    enforce(memberIds.every((id) => state.memberIds.includes(id)) ? null : 'cannot_be_on_call');
    tx.afterCommit(() => bus.publish('changed', { topic: 'members', orgIds: [orgId] }));
    return state;
  });

  api.handle(
    onCallApi.ofJob,
    async ({ actor, params }) => {
      const job = visibleTo(actor, await jobs.load(params.id));
      const contacts = await (job.status === 'received' ? contactsOf : officeOf)(context, job.providerOrgId);
      return contacts.map(({ name, phone }) => ({ name, phone }));
    },
    {
      async isVisible(actor, id) {
        const job = await jobs.load(id);
        return Boolean(job && canSeeJob(actor, job));
      },
    },
  );
}
