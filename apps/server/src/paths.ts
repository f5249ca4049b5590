import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle both lie one folder below apps/server, so the same paths hold in the installed package.
const fromServerFolder = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const webAppFolder = fromServerFolder('../mobile/dist/web');
export const passengerPageFolder = fromServerFolder('../passenger/dist');
export const providerPageFolder = fromServerFolder('../provider/dist');

/** Beside this file in the source, and beside the bundle. */
export const routingProcessFile = fileURLToPath(
  new URL(`routing-process${extname(import.meta.url)}`, import.meta.url),
);
