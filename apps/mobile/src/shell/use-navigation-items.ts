import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useJobs, useMember } from '@/sync';
import { DESTINATIONS } from './destinations';
import { mayOpen } from './screen-access';

/** The destinations that this member may open, named, with the current one marked. */
export function useNavigationItems() {
  const { t } = useTranslation('shell');
  const member = useMember();
  const path = usePathname();
  const incoming = useJobs({ view: 'incoming' }).data?.length ?? 0;

  return DESTINATIONS.filter(({ href }) => mayOpen(member, href)).map((destination) => ({
    ...destination,
    label: t(
      `destination.${destination.name === 'team' && member.role === 'operator' ? 'partners' : destination.name}`,
    ),
    isCurrent: path.startsWith(`/${destination.name}`),
    count: destination.name === 'inbox' ? incoming : 0,
  }));
}

export type NavigationItem = ReturnType<typeof useNavigationItems>[number];
