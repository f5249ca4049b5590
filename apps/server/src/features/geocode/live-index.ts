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

/** The address table in memory, following each import as it completes. */
export class LiveIndex {
  readonly gazetteer = new Gazetteer();
  readonly imported = new Map<string, AddressEntry>();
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
      await this.catchUp();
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
      const imports = await importsAfter(this.db, this.latest?.revision ?? 0);
      for (const next of imports) {
        await forEachEntry(this.db, next.id, (entry, id) => {
          this.gazetteer.add(entry);
          this.imported.set(id, entry);
        });
        this.latest = next;
      }
      if (imports.length > 0) continue;
      this.checkedAt = askedAt;
      return;
    }
  }
}
