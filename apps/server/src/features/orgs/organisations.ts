import { orgsApi } from '@taxi/domain/api/orgs';
import { enforce } from '@taxi/domain/common/refusals';
import { roleRefusal, ROLES_OF } from '@taxi/domain/orgs/membership';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { newCode, newId } from '../../runtime/secrets';
import { addMember } from './change-member';
import { admitFounder } from './founding';
import { setLink } from './links';
import { ORGANISATION_FIELDS } from '../../core/organisations';

export function registerOrganisations(context: Context): void {
  const { api, bus, config, organisations } = context;

  api.write(orgsApi.create, async ({ tx, caller, actor, body, now }) => {
    const { type, name, taxId, phone = '', timeZone = DEFAULT_TIME_ZONE, displayName, drives = false } = body;
    const founder = { role: ROLES_OF[type][0], isAdmin: true, drives };
    enforce(actor ? 'already_member' : roleRefusal(founder, type));
    const inviters = await admitFounder(config, tx, caller.userId, now);

    const linkCode = type === 'provider' ? newCode() : null;
    const organisation = await tx.sql
      .insertInto('organisations')
      .values({ id: newId(), type, name, taxId, phone, timeZone, linkCode, createdAt: now })
      .returning(ORGANISATION_FIELDS)
      .executeTakeFirstOrThrow();
    await addMember(context, tx, { ...founder, userId: caller.userId, orgId: organisation.id, displayName });
    for (const { orgId, type: partnerType } of inviters) {
      if (partnerType === type || !body.linkTo?.includes(orgId)) continue;
      const [company, provider] = type === 'provider' ? [orgId, organisation.id] : [organisation.id, orgId];
      await setLink(bus, tx, company, provider, true);
    }
    return organisation;
  });

  api.write(orgsApi.update, async ({ tx, actor: { orgId }, body }) => {
    await organisations.invalidate(tx, orgId);
    tx.afterCommit(() =>
      bus.publish('changed', { topic: 'organisation', orgIds: [orgId], withDrivers: true }),
    );
    return tx.sql
      .updateTable('organisations')
      .set({ ...body, id: orgId })
      .where('id', '=', orgId)
      .returning(ORGANISATION_FIELDS)
      .executeTakeFirstOrThrow();
  });
}
