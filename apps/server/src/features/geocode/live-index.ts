import { setTimeout as sleep } from 'node:timers/promises';
import type { AddressEntry } from '@taxi/domain/addresses/entry';
import { Gazetteer } from '@taxi/domain/addresses/gazetteer';
import { inSlices } from '@taxi/domain/addresses/in-slices';
import { starterEntries } from '@taxi/domain/addresses/starter';
import { isUnavailable } from '../../db/driver';
import type { Executor } from '../../db/database';
import { betweenRequests } from './pacer';
import { forEachEntry, importsAfter } from './queries';
import type { AddressImport } from './tables';

/** Imports come from other processes, which cannot tell this one, so it asks when its last answer is this old. */
export const RECHECK_AFTER_MS = 200;
/** A city is indexed in less; a country takes a minute, during which searches get a mix of old and new. */
const SEARCH_PATIENCE_MS = 2000;

/** The address table in memory, following each import as it completes. */
export class LiveIndex {
  readonly gazetteer = new Gazetteer();
  /** The entries that count, by import and then by id. */
  private readonly imports = new Map<string, Map<string, AddressEntry>>();
  latest: AddressImport | undefined;
  private hasStarter = false;
  private checkedAt = -Infinity;
  private catchingUp: Promise<void> | undefined;

  constructor(private readonly db: Executor) {}

  /** Resolves once every complete import is indexed. The first call builds the index. */
  async catchUp(): Promise<void> {
    if (performance.now() - this.checkedAt < RECHECK_AFTER_MS) return;
    await (this.catchingUp ??= this.load().finally(() => (this.catchingUp = undefined)));
  }

  /** Like `catchUp`, but a search made while another caller loads a new import uses what is there. */
  async readyToSearch(): Promise<void> {
    const isUsable = this.checkedAt > -Infinity;
    if (isUsable && this.catchingUp) return;
    try {
      const caughtUp = this.catchUp();
      const isAsking = isUsable && this.catchingUp;
      await (isAsking ? Promise.race([caughtUp, sleep(SEARCH_PATIENCE_MS, null, { ref: false })]) : caughtUp);
    } catch (error) {
      if (!isUsable || !isUnavailable(error)) throw error;
    }
  }

  private async load(): Promise<void> {
    if (!this.hasStarter)
      await inSlices(starterEntries(), (entry) => this.gazetteer.add(entry), betweenRequests);
    this.hasStarter = true;
    // A later import takes over rows of earlier ones, perhaps while those are being read, so ask until none is new.
    for (;;) {
      const askedAt = performance.now();
      const imports = await importsAfter(this.db, 0);
      const fresh = imports.filter(({ revision }) => revision > (this.latest?.revision ?? 0));
      for (const next of fresh) await this.take(next);
      if (fresh.length > 0) continue;
      for (const [id, entries] of this.imports) {
        if (imports.some((current) => current.id === id)) continue;
        await inSlices(entries.values(), (entry) => this.gazetteer.remove(entry), betweenRequests);
        this.imports.delete(id);
      }
      this.checkedAt = askedAt;
      return;
    }
  }

  private async take(next: AddressImport): Promise<void> {
    const earlier = [...this.imports.values()];
    const entries = this.imports.get(next.id) ?? new Map<string, AddressEntry>();
    this.imports.set(next.id, entries);
    await forEachEntry(this.db, next.id, (entry, id) => {
      for (const others of earlier) others.delete(id);
      entries.set(id, this.gazetteer.add(entry, id));
    });
    this.latest = next;
  }

  *imported(): Generator<[id: string, entry: AddressEntry]> {
    for (const entries of this.imports.values()) yield* entries;
  }
}
