import { enforce, found, Refusal } from '@taxi/domain/common/refusals';
import { isRide } from '@taxi/domain/jobs/status';
import {
  changedMember,
  hasAccount,
  isActiveAdmin,
  type MemberPatch,
  roleRefusal,
} from '@taxi/domain/orgs/membership';
import type { Member } from '@taxi/domain/orgs/model';
import { isDeletedAccount } from '@taxi/domain/privacy/erased';
import type { Context } from '../../context';
import { type Transaction, violatedUnique } from '../../db/database';
import { newId } from '../../runtime/secrets';
import { findVehicle } from '../../core/vehicles';
import { heldJobs } from '../../core/jobs/queries';
import { lockOrganisation, selectMembers, withdrawInvites } from '../../core/organisations';
import { alertAboutStranded } from '../../core/stranded';

type Dependencies = Pick<Context, 'callers' | 'organisations' | 'alerts' | 'clock'>;

function refuseSecondMembership(error: unknown): never {
  throw violatedUnique(error) === 'members_one_active' ? new Refusal('already_member') : error;
}

async function hasAnotherAdmin(tx: Transaction, member: Member): Promise<boolean> {
  // Two admins who remove each other at once take turns here.
  await lockOrganisation(tx, member.orgId);
  const other = await tx.sql
    .selectFrom('members')
    .select('id')
    .where((row) => row.and({ orgId: member.orgId, isAdmin: true, active: true }))
    .where('id', '<>', member.id)
    .executeTakeFirst();
  return other !== undefined;
}

export async function changeMember(
  { callers, organisations, alerts, clock }: Dependencies,
  tx: Transaction,
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  patch: MemberPatch,
  { evenOnARide = false } = {},
): Promise<Member> {
  const before = found(
    await selectMembers(tx)
      .where('id', '=', id)
      .where('orgId', '=', orgId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  enforce(isDeletedAccount(before) ? 'not_found' : null);
  const after = changedMember(before, patch);

  enforce(roleRefusal(after, found(await organisations.get(orgId, tx)).type));
  // Nobody could sign in as such a dispatcher or admin.
  enforce(hasAccount(after) || after.role === 'driver' ? null : 'role_mismatch');
  enforce(patch.onDuty && !after.onDuty ? 'driver_unavailable' : null);
  if (isActiveAdmin(before) && !isActiveAdmin(after))
    enforce((await hasAnotherAdmin(tx, before)) ? null : 'last_admin');
  if (patch.onDuty === false && !evenOnARide) {
    enforce((await heldJobs(tx, [id])).some(({ status }) => isRide(status)) ? 'on_a_ride' : null);
  }
  if (patch.defaultVehicleId && patch.defaultVehicleId !== before.defaultVehicleId) {
    enforce((await findVehicle(tx, orgId, patch.defaultVehicleId))?.active ? null : 'vehicle_unavailable');
  }

  const { email, id: _id, orgId: _orgId, userId: _userId, ...fields } = after;
  // An invite that is still open would let them straight back in.
  if (before.active && !after.active) await withdrawInvites(tx, orgId, email);
  await tx.sql
    .updateTable('members')
    .set(fields)
    .where('id', '=', id)
    .execute()
    .catch(refuseSecondMembership);
  await callers.memberChanged(tx, before, after);
  if ((['active', 'drives', 'onDuty'] as const).some((ability) => before[ability] && !after[ability]))
    await alertAboutStranded(alerts, tx, before, clock.now());
  return after;
}

type Joining = Pick<Member, 'userId' | 'orgId' | 'role'> &
  Partial<Pick<Member, 'isAdmin' | 'drives' | 'displayName' | 'phone'>>;

/** Someone who comes back to an organisation gets their old member row, and with it their history. */
export async function addMember(
  { callers }: Dependencies,
  tx: Transaction,
  { userId, orgId, ...joining }: Joining,
): Promise<Member> {
  const { email } = await tx.sql
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const fields = {
    role: joining.role,
    isAdmin: joining.isAdmin ?? false,
    canBill: false,
    drives: joining.drives ?? joining.role === 'driver',
    displayName: joining.displayName ?? email.slice(0, email.indexOf('@')),
    phone: joining.phone ?? '',
    onDuty: false,
    away: false,
    active: true,
  };
  const row = await tx.sql
    .insertInto('members')
    .values({ id: newId(), userId, orgId, ...fields })
    .onConflict((conflict) => conflict.columns(['userId', 'orgId']).doUpdateSet(fields))
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseSecondMembership);
  const member = { ...row, email };
  await callers.memberChanged(tx, null, member);
  return member;
}
