import { authApi, type Me } from '@taxi/domain/api/auth';
import { enforce, found } from '@taxi/domain/common/refusals';
import type { Member } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { changeMember } from '../orgs';

async function formerOrganisation({ sql }: Executor, userId: string): Promise<string | undefined> {
  const last = await sql
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select('organisations.name')
    .where('members.userId', '=', userId)
    .orderBy('members.id', 'desc')
    .executeTakeFirst();
  return last?.name;
}

export function registerMe(context: Context): void {
  const { api, db, organisations } = context;

  async function describe(executor: Executor, userId: string, member: Member | null): Promise<Me> {
    const user = await executor.sql
      .selectFrom('users')
      .select(['email', 'language'])
      .where('id', '=', userId)
      .executeTakeFirst();
    const organisation = member && found(await organisations.get(member.orgId, executor));
    const removedFrom = member ? undefined : await formerOrganisation(executor, userId);
    return { userId, ...found(user), member, organisation, removedFrom };
  }

  api.handle(authApi.me, ({ caller, actor }) => describe(db, caller.userId, actor));

  api.write(authApi.updateMe, async ({ tx, caller, actor, body: { language, ...patch } }) => {
    if (language)
      await tx.sql.updateTable('users').set({ language }).where('id', '=', caller.userId).execute();
    if (Object.keys(patch).length === 0) return describe(tx, caller.userId, actor);

    enforce(!actor || (patch.onDuty && !actor.drives) ? 'forbidden' : null);
    return describe(tx, caller.userId, await changeMember(context, tx, found(actor), patch));
  });
}
