import type { Context } from '../../context';
import type { Bus } from '../../runtime/bus';

/** Has the open screens of these organisations read their tariffs and statements again. */
export function refreshScreens(bus: Bus, orgIds: (string | null)[]): void {
  bus.publish('changed', { topic: 'billing', orgIds: [...new Set(orgIds)].filter((id) => id !== null) });
}

/** The same for a provider and every company that is or was linked to it. */
export async function refreshLinkedScreens({ db, bus }: Pick<Context, 'db' | 'bus'>, providerOrgId: string) {
  const links = await db.sql
    .selectFrom('providerLinks')
    .select('assistanceOrgId')
    .where('providerOrgId', '=', providerOrgId)
    .execute();
  refreshScreens(bus, [providerOrgId, ...links.map((link) => link.assistanceOrgId)]);
}
