import { useQuery } from '@tanstack/react-query';
import { invitesApi, linksApi } from '@taxi/domain/api/orgs';
import { allPages, api, refetchAfterChange } from '@/sync';

// A key that starts with a topic is refetched when the server announces a change to it.
export const useInvites = () =>
  useQuery({ queryKey: ['members', 'invites'], queryFn: () => allPages(invitesApi.list) });

export const useLinkCode = () => useQuery({ queryKey: ['links', 'code'], queryFn: () => api(linksApi.code) });

/** Shows the user's own change without waiting for the socket, which may be down. */
export const refresh = (topic: 'members' | 'vehicles' | 'links') => refetchAfterChange([topic]);

/** Those still in use first. */
export const activeFirst = <Item extends { active: boolean }>(items: Item[]) => [
  ...items.filter(({ active }) => active),
  ...items.filter(({ active }) => !active),
];
