import { Redirect, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { noteStartAt } from '@/features/desk/StartAtAttention';
import { useSession } from '@/sync/session/hooks';
import { homeOf, mayOpen } from './screen-access';

const PATH_IN_APP = /^(\/[\w-]+)+$/;

/** Sends a visitor to where they belong: sign-in, onboarding, the link they came by, or their role's home. */
export function GoHome() {
  const { me } = useSession();
  const { next } = useLocalSearchParams<{ next?: string }>();
  if (!me) return <Redirect href="/sign-in" />;
  if (!me.member) return <Redirect href="/onboarding" />;
  const canResume = next && PATH_IN_APP.test(next) && mayOpen(me.member, next);
  return canResume ? <Redirect href={next} /> : <StartAt home={homeOf(me.member)} />;
}

function StartAt({ home }: { home: ReturnType<typeof homeOf> }) {
  useEffect(() => noteStartAt(home), [home]);
  return <Redirect href={home} />;
}

export function SignedOutOnly({ children }: { children: ReactNode }) {
  return useSession().me ? <GoHome /> : children;
}

export function NewcomersOnly({ children }: { children: ReactNode }) {
  const { me } = useSession();
  return me && !me.member ? children : <GoHome />;
}

export function MembersOnly({ children }: { children: ReactNode }) {
  const { me, expired } = useSession();
  const path = usePathname();
  const [cameByLink] = useState(!me);

  if (!me && (cameByLink || expired))
    return <Redirect href={{ pathname: '/sign-in', params: { next: path } }} />;
  return me?.member && mayOpen(me.member, path) ? children : <GoHome />;
}
