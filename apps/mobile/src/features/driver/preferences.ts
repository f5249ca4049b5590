import { MAX_JOBS_PER_DRIVER } from '@taxi/domain/jobs/assignment';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { NavigationApp } from '@/platform/links';
import { storage } from '@/platform/storage';

interface DriverPreferences {
  navigationApp: NavigationApp | null;
  /** The member who chose to share between jobs. A phone passed to a colleague must not share theirs. */
  sharingMemberId: string | null;
  /** The last jobs whose steps were tapped on this device. */
  drivenHere: string[];
  /** The last member who answered the offer to check this phone. */
  checkOfferedTo: string | null;
}

export const useDriverPreferences = create<DriverPreferences>()(
  persist(
    (): DriverPreferences => ({
      navigationApp: null,
      sharingMemberId: null,
      drivenHere: [],
      checkOfferedTo: null,
    }),
    {
      name: 'driver-preferences',
      storage: createJSONStorage(() => storage),
    },
  ),
);

export function noteDrivenHere(jobId: string) {
  const { drivenHere } = useDriverPreferences.getState();
  if (drivenHere.includes(jobId)) return;
  useDriverPreferences.setState({ drivenHere: [jobId, ...drivenHere].slice(0, MAX_JOBS_PER_DRIVER) });
}
