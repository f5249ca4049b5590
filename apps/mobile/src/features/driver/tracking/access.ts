import { create } from 'zustand';
import { locator } from '@/platform/location';
import type { LocationAccess } from '@/platform/location/types';

/** Null until the device has answered. */
export const useLocationAccess = create<LocationAccess | null>(() => null);

export const givesFixes = (access: LocationAccess | null) => access === 'granted' || access === 'approximate';

export const checkLocationAccess = async () => useLocationAccess.setState(await locator.access());

export async function askForLocation(): Promise<LocationAccess> {
  const access = await locator.requestAccess();
  useLocationAccess.setState(access);
  return access;
}
