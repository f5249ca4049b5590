import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';

const folder = fileURLToPath(new URL('.', import.meta.url));

/** Each has a folder, which `record.ts` wrote with that release's own code. */
export const RELEASES = readdirSync(folder).filter((name) => /^\d/.test(name));

export const backupOf = (release: string) => join(folder, release, 'all.backup');

export const unpacked = (release: string, name: string) =>
  brotliDecompressSync(readFileSync(join(folder, release, `${name}.br`)));

interface Recording {
  madeAt: string;
  tokens: Record<'operator' | 'dispatcher' | 'driver' | 'key' | 'tracking', string>;
  /** What the operator was answered, by path. */
  answers: Record<string, object>;
  /** Of the operator's statements, by month. */
  totals: Record<string, object>;
  phone: {
    items: [key: string, value: string][];
    scope: string;
    jobId: string;
    completion: object;
    drafts: { slot: string; origin: string; typed: object }[];
    savedAt: number;
  };
}

export const recordingOf = (release: string) =>
  JSON.parse(unpacked(release, 'recording.json').toString()) as Recording;
