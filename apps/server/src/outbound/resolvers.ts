import type { LookupAddress } from 'node:dns';
import { lookup, Resolver } from 'node:dns/promises';

type Resolve = (hostname: string) => Promise<LookupAddress[]>;

/** Asks name servers without the system's resolver, and fails only when neither family has an address. */
export function dnsResolver(nameServers = new Resolver({ timeout: 3000, tries: 2 })): Resolve {
  return async (hostname) => {
    const [v4, v6] = await Promise.all([
      nameServers.resolve4(hostname).catch(() => []),
      nameServers.resolve6(hostname).catch(() => []),
    ]);
    if (v4.length + v6.length === 0) throw new Error('The name has no address.');
    return [
      ...v4.map((address) => ({ address, family: 4 })),
      ...v6.map((address) => ({ address, family: 6 })),
    ];
  };
}

/**
 * The system's resolver also knows local names, but runs two look-ups at a time. Deliveries to the internet
 * go round it, or a receiver whose name server is dead would hold up all the others.
 */
export const REAL_RESOLVERS: Record<'system' | 'dns', Resolve> = {
  system: (hostname) => lookup(hostname, { all: true }),
  dns: dnsResolver(),
};
