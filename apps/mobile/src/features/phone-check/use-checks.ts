import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import { useNotificationPermission } from '@/features/alerts';
import {
  endBackgroundTrial,
  givesFixes,
  startBackgroundTrial,
  useBackgroundTrial,
  useLocationAccess,
} from '@/features/driver';
import { batterySaving } from '@/platform/battery';
import { showsNotifications } from '@/platform/push/types';
import { useMember } from '@/sync';
import { playJobSound, probeClock, probeConnection, probeLocation, probePush, useSoundTrial } from './probes';
import type { Check, CheckName, Finding } from './types';
import { FINDINGS } from './findings';

const IS_BROWSER = Platform.OS === 'web';

interface ProbeOptions {
  /** It is tried afresh whenever this changes. */
  given?: string | null;
  enabled?: boolean;
}

function useProbe(
  name: CheckName,
  probe: (signal: AbortSignal) => Promise<Finding>,
  { given, enabled = true }: ProbeOptions = {},
): Check {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['phone-check', name, given],
    queryFn: ({ signal }) => probe(signal).catch((): Finding => 'unfinished'),
    enabled,
    networkMode: 'always',
    // A catch-up refreshes every other query, and must not ring the phone again.
    staleTime: 'static',
    gcTime: 0,
  });
  const retry = () => void refetch();

  // The person may be coming back from the system's settings.
  const retryIfFailed = useEffectEvent(
    () => data && FINDINGS[data].verdict === 'failed' && !isFetching && retry(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && retryIfFailed(),
    );
    return () => subscription.remove();
  }, []);

  return { name, finding: isFetching ? undefined : data, retry };
}

function useSoundCheck(): Check {
  const permission = useNotificationPermission();
  const trial = useSoundTrial();
  useEffect(() => () => useSoundTrial.setState('untried'), []);

  if (permission === 'muted') return { name: 'sound', finding: 'sound_muted' };
  // A browser's page has a chime of its own.
  if (!IS_BROWSER && permission && !showsNotifications(permission))
    return { name: 'sound', finding: 'sound_needs_notifications' };
  return { name: 'sound', finding: `sound_${trial}`, retry: () => void playJobSound() };
}

function useBackgroundCheck(): Check {
  const access = useLocationAccess();
  const trial = useBackgroundTrial();
  useEffect(() => () => endBackgroundTrial(), []);

  if (IS_BROWSER) return { name: 'background', finding: 'background_browser' };
  if (!givesFixes(access)) return { name: 'background', finding: 'background_needs_location' };
  return { name: 'background', finding: `background_${trial}`, retry: startBackgroundTrial };
}

const probeBattery = async (): Promise<Finding> => `battery_${(await batterySaving?.()) ?? 'off'}`;

/** Every check that bears on this member and this device, each tried as the screen opens. */
export function useChecks(): Check[] {
  const { drives } = useMember();
  const permission = useNotificationPermission();
  const access = useLocationAccess();

  const push = useProbe('push', probePush, { given: permission, enabled: permission !== undefined });
  const sound = useSoundCheck();
  const location = useProbe('location', probeLocation, { given: access, enabled: drives });
  const background = useBackgroundCheck();
  const battery = useProbe('battery', probeBattery);
  const clock = useProbe('clock', probeClock);
  const connection = useProbe('connection', probeConnection);

  return [
    push,
    sound,
    ...(drives ? [location, background] : []),
    ...(batterySaving ? [battery] : []),
    clock,
    connection,
  ];
}
