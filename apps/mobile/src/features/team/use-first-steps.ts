import { useLinks, useMember, useMembers, useVehicles } from '@/sync';

/** What a provider has set up so far. Null for anyone but its admin, and until that is known. */
export function useFirstSteps() {
  const { isAdmin, role } = useMember();
  const applies = isAdmin && role === 'dispatcher';
  const { data: vehicles } = useVehicles(applies);
  const { data: members } = useMembers(applies);
  const { data: links } = useLinks(applies);
  if (!applies || !vehicles || !members || !links) return null;
  return {
    hasVehicle: vehicles.some(({ active }) => active),
    hasDriver: members.some(({ active, drives }) => active && drives),
    hasLink: links.some(({ active }) => active),
  };
}

export function useNeedsFirstSteps() {
  const steps = useFirstSteps();
  return steps !== null && !Object.values(steps).every(Boolean);
}
