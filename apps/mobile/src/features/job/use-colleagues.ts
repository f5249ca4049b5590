import { useMember, useMembers } from '@/sync';

/** An operator's fellow operators. Someone who has none is shown nothing about owners. */
export function useColleagues() {
  const { id: ownId, role } = useMember();
  const { data: members = [] } = useMembers(role === 'operator');
  return members
    .filter(({ id, active }) => role === 'operator' && active && id !== ownId)
    .sort((a, b) => Number(a.away) - Number(b.away) || a.displayName.localeCompare(b.displayName));
}
