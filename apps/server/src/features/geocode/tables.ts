import type { AddressEntry } from '@taxi/domain/addresses/entry';
import type { SavedPlace } from '@taxi/domain/addresses/saved-places';
import type { Instant } from '@taxi/domain/common/time';
import type { Generated } from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    addressImports: {
      id: string;
      revision: number | null;
      credit: string | null;
      extract: string | null;
      createdAt: Generated<Instant>;
    };
    savedPlaces: SavedPlace & { orgId: string };
    addresses: { importId: string; id: string; entry: AddressEntry };
  }
}

export interface AddressImport {
  id: string;
  revision: number;
  /** The name of a map extract, or null for address files. */
  extract: string | null;
}
