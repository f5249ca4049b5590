import { HOUR } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { locator } from '@/platform/location';
import { useMember } from '@/sync';
import { useNow } from '@/ui';
import { useDriverPreferences } from '../preferences';
import { useInForeground } from '@/parts/use-in-foreground';
import { askForLocation, checkLocationAccess, givesFixes, useLocationAccess } from './access';
import { recorder } from './device';
import { trackingPlan, type TrackingPlan } from './plan';
import { useBackgroundTrial } from './trial';

const TRIAL: TrackingPlan = { rides: [], isTrial: true };

function usePlan(jobs: Job[]) {
  const isOnTrial = useBackgroundTrial() === 'running';
  const member = useMember();
  const { sharingMemberId, drivenHere } = useDriverPreferences();
  // An owner-driver is often signed in at the office too, and that computer is not where the taxi is.
  const mayBeAtTheOffice = Platform.OS === 'web' && member.role === 'dispatcher';
  const jobsHere = mayBeAtTheOffice ? jobs.filter(({ id }) => drivenHere.includes(id)) : jobs;
  return trackingPlan(member, jobsHere, sharingMemberId === member.id) ?? (isOnTrial ? TRIAL : null);
}

/** Follows the device's position exactly while the driver's jobs, duty and choice call for it. */
export function useTracking(jobs: Job[]) {
  const { t } = useTranslation('driver');
  const plan = usePlan(jobs);
  const access = useLocationAccess();
  const inForeground = useInForeground();
  const tick = useNow();
  const isWanted = plan !== null;

  // The permission is changed in the system's settings, and nothing tells the app.
  useEffect(() => void checkLocationAccess(), [inForeground, tick]);

  // A phone asks only from the button beside the explanation, as its store requires.
  useEffect(() => {
    if (Platform.OS === 'web' && isWanted && inForeground && access === 'undecided') void askForLocation();
  }, [isWanted, inForeground, access]);

  const apply = useEffectEvent(async (isCurrent: () => boolean) => {
    await recorder.follow(plan);
    if (!isCurrent() || access === null) return;
    if (!plan || !givesFixes(access)) return locator.stopTracking();
    // Android starts tracking only on screen; what is already running goes on behind other apps.
    if (!inForeground) return;
    const reason = plan.isTrial ? 'trial' : plan.rides.length > 0 ? 'ride' : 'idle';
    await locator.startTracking({
      dense: reason === 'trial' || plan.rides.some(({ boardedAt }) => boardedAt !== null),
      notice: t(`location.notice.${reason}`, { returnObjects: true }),
    });
  });

  const planKey = JSON.stringify(plan);
  // A stored plan runs out unless it is confirmed from time to time.
  const hour = Math.floor(tick / HOUR);
  useEffect(() => {
    let isCurrent = true;
    void apply(() => isCurrent);
    return () => void (isCurrent = false);
  }, [planKey, access, inForeground, hour]);
}
