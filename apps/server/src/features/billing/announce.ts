import type { Bus } from '../../runtime/bus';

/** Has the open screens of these organisations read their tariffs and statements again. */
export function announce(bus: Bus, orgIds: (string | null)[]): void {
  bus.publish('changed', { topic: 'billing', orgIds: [...new Set(orgIds)].filter((id) => id !== null) });
}
