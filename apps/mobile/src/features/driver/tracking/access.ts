import { create } from 'zustand';
import { locator } from '@/platform/location';
import type { LocationAccess } from '@/platform/location/types';

/** Null until the device has answered. */
export const useLocationAccess = create<LocationAccess | null>(() => null);

export const givesFixes = (access: LocationAccess | null) => access === 'granted' || access === 'approximate';

export async function checkLocationAccess(): Promise<LocationAccess> {
  const access = await locator.access();
  useLocationAccess.setState(access);
  return access;
}

let question: Promise<LocationAccess> | undefined;

/** One question at a time, since Android takes a second refusal as final. */
export async function askForLocation(): Promise<LocationAccess> {
  question ??= locator.requestAccess().finally(() => (question = undefined));
  const access = await question;
  useLocationAccess.setState(access);
  return access;
}
