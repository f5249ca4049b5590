import { isPermitted } from '@taxi/domain/orgs/access';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDesk } from '@/features/desk/attention-store';
import { useJobs, useMember, useMembers } from '@/sync';
import { useChangesToAnswer } from '@/features/billing';
import { useLayout } from '@/ui';
import { usePreferences } from '@/ui/theme/preferences';
import { DESTINATIONS } from './destinations';
import { homeOf, mayOpen } from './screen-access';

/** The destinations that this member may open, named, with the current one marked. */
export function useNavigationItems() {
  const { t } = useTranslation('shell');
  const member = useMember();
  const path = usePathname();
  const incoming = useJobs({ view: 'incoming' }).data?.length ?? 0;
  const tariffChanges = useChangesToAnswer();
  const attention = useDesk(({ count }) => count);
  const { isDesk } = useLayout();
  const listsAsTable = usePreferences(
    ({ prefersTable }) => prefersTable && isDesk && member.role !== 'driver',
  );
  // An owner-driver is shown it only while it holds more than the Inbox does.
  const sparesAttention = member.drives && attention <= incoming && path !== '/attention';

  // Whoever keeps the accounts finds their own month among the drivers'.
  const keepsAccounts = isPermitted({ userId: member.userId, actor: member }, 'billing');
  const drivers = useMembers(member.role === 'dispatcher').data?.filter(
    ({ active, drives }) => active && drives,
  );
  const hasFleet = (drivers?.length ?? 0) > 1;
  const destinations = DESTINATIONS.filter(
    ({ name, href }) =>
      mayOpen(member, href) &&
      !(name === 'attention' && sparesAttention) &&
      !(name === 'my-month' && keepsAccounts) &&
      (name !== 'plan' || hasFleet || path === href),
  );
  const section = path === '/scorecards' ? '/providers' : path;
  // A job has no place of its own in the navigation, and belongs with the role's list of them.
  const currentHref = destinations.find(({ name }) => section.startsWith(`/${name}`))?.href ?? homeOf(member);
  const counts: Partial<Record<string, number>> = { attention, inbox: incoming, tariffs: tariffChanges };

  return destinations.map((destination) => ({
    ...destination,
    href: listsAsTable && destination.href === homeOf(member) ? ('/table' as const) : destination.href,
    label: t(
      `destination.${destination.name === 'team' && member.role === 'operator' ? 'partners' : destination.name}`,
    ),
    isCurrent: destination.href === currentHref,
    count: counts[destination.name] ?? 0,
  }));
}

export type NavigationItem = ReturnType<typeof useNavigationItems>[number];
