import type { LookupAddress } from 'node:dns';

import { isIP } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields } from '@taxi/domain/common/refusals';
import { z } from 'zod';
import { isPublicAddress } from './public-address';
import { REAL_RESOLVERS } from './resolvers';

/** How long someone saving an address waits for its name to resolve. */
const SAVE_WAIT_MS = 3000;

export type DestinationRefusal = 'private_host' | 'https_required' | 'credentials_in_url';

export class RefusedDestination extends Error {
  constructor(readonly refusal: DestinationRefusal) {
    super(refusal);
  }
}

/** One spelling per host. The URL parser has already turned `0x7f.1` and the like into dotted form. */
const hostOf = (url: URL) => url.hostname.replace(/^\[|\]$|\.$/g, '');

const urlAt = (host: string) => `http://${isIP(host) === 6 ? `[${host}]` : host}`;

const allowedHost = z
  .string()
  .refine((entry) => /^http:\/\/([^/:@]+|\[.+\])\/$/.test(URL.parse(urlAt(entry))?.href ?? ''), {
    error: ({ input }) =>
      `must list hosts with no scheme, port or path, and "${String(input)}" is not a host`,
  })
  .transform((entry) => hostOf(new URL(urlAt(entry))));

/** The setting that names private hosts which may be called all the same, separated by commas. */
export const allowedHostsSetting = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(allowedHost));

/** Decides where the server may send a request whose address a user chose. */
export class DestinationGuard {
  constructor(
    private readonly allowedHosts: readonly string[],
    private readonly resolvers = REAL_RESOLVERS,
  ) {}

  /** Refuses what can be told from the URL alone. An IP address is never resolved, so it is judged here. */
  checkUrl(url: URL): void {
    const host = hostOf(url);
    const allowed = this.allowedHosts.includes(host);
    const isPrivate = isIP(host) ? !isPublicAddress(host) : /(^|\.)localhost$/.test(host);
    if (isPrivate && !allowed) throw new RefusedDestination('private_host');
    if (url.protocol !== 'https:' && !(allowed && url.protocol === 'http:')) {
      throw new RefusedDestination('https_required');
    }
    if (url.username || url.password) throw new RefusedDestination('credentials_in_url');
  }

  /** The addresses to connect to. One private address among them refuses the whole name. */
  async addressesOf(hostname: string, resolve = this.resolvers.dns): Promise<LookupAddress[]> {
    if (this.allowedHosts.includes(hostname.replace(/\.$/, ''))) return this.resolvers.system(hostname);
    const addresses = await resolve(hostname);
    if (addresses.every(({ address }) => isPublicAddress(address))) return addresses;
    throw new RefusedDestination('private_host');
  }

  /** Why a URL cannot be saved. A name that does not resolve yet passes: each delivery checks again. */
  async refusalOf(url: URL): Promise<DestinationRefusal | null> {
    try {
      this.checkUrl(url);
      if (isIP(hostOf(url))) return null;
      await Promise.race([
        this.addressesOf(url.hostname, this.resolvers.system),
        setTimeout(SAVE_WAIT_MS, null, { ref: false }),
      ]);
      return null;
    } catch (error) {
      return error instanceof RefusedDestination ? error.refusal : null;
    }
  }

  /** Refuses a request whose `field` holds an address that may not be called. */
  async enforce(field: string, address: string): Promise<void> {
    const refusal = await this.refusalOf(new URL(address));
    if (refusal)
      throw badFields(fieldError(field, refusal === 'credentials_in_url' ? 'invalid' : 'private_host'));
  }
}
