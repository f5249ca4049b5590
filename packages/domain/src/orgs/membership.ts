import type { RefusalCode } from '../common/refusals';
import type { Member, OrganisationType, Role } from './model';

export const ROLES_OF: Record<OrganisationType, readonly [founder: Role, ...others: Role[]]> = {
  assistance: ['operator'],
  provider: ['dispatcher', 'driver'],
};

export type MemberPatch = Partial<
  Pick<
    Member,
    | 'role'
    | 'isAdmin'
    | 'canBill'
    | 'drives'
    | 'active'
    | 'displayName'
    | 'phone'
    | 'defaultVehicleId'
    | 'onDuty'
    | 'away'
  >
>;

/** The member after a change, with what follows from it: a new driver drives, a leaver is off duty. */
export function changedMember(member: Member, patch: MemberPatch): Member {
  const implied = patch.role === 'driver' ? { drives: true, isAdmin: false, canBill: false } : {};
  const next = { ...member, ...implied, ...patch };
  return { ...next, onDuty: next.onDuty && next.drives && next.active };
}

export function roleRefusal(
  member: Pick<Member, 'role' | 'drives' | 'isAdmin'>,
  type: OrganisationType,
): RefusalCode | null {
  const fits =
    ROLES_OF[type].includes(member.role) &&
    (member.role !== 'operator' || !member.drives) &&
    (member.role !== 'driver' || (member.drives && !member.isAdmin));
  return fits ? null : 'role_mismatch';
}

export const hasAccount = ({ email }: Pick<Member, 'email'>): boolean => email !== '';

export const isActiveAdmin = (member: Member): boolean => member.active && member.isAdmin;
