import { isPermitted } from '@taxi/domain/orgs/access';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useJobs, useMember, useMembers } from '@/sync';
import { useChangesToAnswer } from '@/features/billing';
import { DESTINATIONS } from './destinations';
import { homeOf, mayOpen } from './screen-access';

/** The destinations that this member may open, named, with the current one marked. */
export function useNavigationItems() {
  const { t } = useTranslation('shell');
  const member = useMember();
  const path = usePathname();
  const incoming = useJobs({ view: 'incoming' }).data?.length ?? 0;
  const tariffChanges = useChangesToAnswer();

  // Whoever keeps the accounts finds their own month among the drivers'.
  const keepsAccounts = isPermitted({ userId: member.userId, actor: member }, 'billing');
  const drivers = useMembers(member.role === 'dispatcher').data?.filter(
    ({ active, drives }) => active && drives,
  );
  const hasFleet = (drivers?.length ?? 0) > 1;
  const destinations = DESTINATIONS.filter(
    ({ name, href }) =>
      mayOpen(member, href) &&
      !(name === 'my-month' && keepsAccounts) &&
      (name !== 'plan' || hasFleet || path === href),
  );
  // A job has no place of its own in the navigation, and belongs with the role's list of them.
  const currentHref = destinations.find(({ name }) => path.startsWith(`/${name}`))?.href ?? homeOf(member);

  return destinations.map((destination) => ({
    ...destination,
    label: t(
      `destination.${destination.name === 'team' && member.role === 'operator' ? 'partners' : destination.name}`,
    ),
    isCurrent: destination.href === currentHref,
    count: destination.name === 'inbox' ? incoming : destination.name === 'tariffs' ? tariffChanges : 0,
  }));
}

export type NavigationItem = ReturnType<typeof useNavigationItems>[number];
