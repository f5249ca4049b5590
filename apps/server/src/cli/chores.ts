import { z } from 'zod';
import { backUp } from '../backup/backup';
import { createDatabase } from '../db/database';
import type { Driver } from '../db/driver';

/** Work on the database that a command does itself, or asks the running server to do. Paths are absolute. */
export const choreSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('backup'), file: z.string() }),
  z.object({
    name: z.literal('import-addresses'),
    files: z.array(z.string()),
    credit: z.string().optional(),
  }),
  z.object({
    name: z.literal('save-map'),
    extracts: z.array(z.object({ name: z.string(), file: z.string() })),
    replaces: z.union([z.literal('all'), z.array(z.string())]),
  }),
]);
export type Chore = z.infer<typeof choreSchema>;
export type Report = (progress: string) => void;

/** Gives the sentence that tells the outcome. */
export async function runChore(driver: Driver, chore: Chore, report: Report): Promise<string> {
  if (chore.name === 'backup') {
    return `Backed up ${(await backUp(driver, chore.file)).toLocaleString('en')} rows to ${chore.file}.`;
  }
  if (chore.name === 'save-map') {
    const { saveMap } = await import('../features/geocode/map/save-map');
    await saveMap(createDatabase(driver), chore);
    return 'Saved.';
  }
  // Its map projections are slow to load, and most runs never need them.
  const { importAddresses } = await import('../features/geocode/import');
  return importAddresses(createDatabase(driver), chore.files, report, chore.credit);
}
