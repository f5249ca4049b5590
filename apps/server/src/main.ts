#!/usr/bin/env node
import { Command } from 'commander';
import pg from 'pg';
import { description, version } from '../../../package.json';
import { backupCommand, importAddressesCommand, importMapCommand, restoreCommand } from './cli/data-commands';
import { serveCommand } from './cli/serve';
import { demoEnvironment, readConfig } from './config';
import { isUnavailable } from './db/driver';
import { messageOf, OperatorError } from './operator-error';

const SETTINGS_HELP = `
Settings are environment variables:
  HOST, PORT            where to listen (127.0.0.1, 3000)
  PUBLIC_URL            the address that people use, for e-mails and tracking links
  DATA_DIR              the embedded database and its daily backups (./data)
  DATABASE_URL          PostgreSQL, in place of the embedded database
  SMTP_URL, MAIL_FROM   outgoing mail; without SMTP_URL it is printed here
  FOUNDERS              who may set up a company on a public server: addresses, @domains or *
  TRUST_PROXY           on, when a proxy in front sets X-Forwarded-For
The rest are in docs/operations.md.`;

// Whatever the command creates holds personal data or keys.
process.umask(0o077);
// A reader that has gone away, or a full disk under the console, must not stop the server.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

const config = () => readConfig(process.env);
const program = new Command('taxi-dispatch').description(description).version(version).showHelpAfterError();
program.addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('run the API and the web app')
  .action(() => serveCommand(process.env));
program
  .command('demo')
  .description('run with sample companies and moving taxis, for this computer only')
  .action(async () =>
    serveCommand(demoEnvironment(process.env), (await import('./features/demo')).startDemo),
  );
program
  .command('import-map <region-or-file...>')
  .description(
    'load streets, places, kilometre posts and roads from OpenStreetMap: "spain", a region or .osm.pbf files',
  )
  .option('--replace', 'drop the extracts imported earlier')
  .option('--mirror <url>', 'download from this copy of download.geofabrik.de')
  .action(async (sources: string[], options: { replace?: boolean; mirror?: string }) =>
    console.log(await importMapCommand(config(), sources, options)),
  );
program
  .command('import-addresses <file...>')
  .description('load address files into the address table')
  .option('--credit <text>', 'who published the data, shown in Settings')
  .action(async (files: string[], { credit }: { credit?: string }) =>
    console.log(await importAddressesCommand(config(), files, credit)),
  );
program
  .command('backup <file>')
  .description('write everything to one file, also while the server runs')
  .action(async (file: string) => console.log(await backupCommand(config(), file)));
program
  .command('restore <file>')
  .description('load a backup into an unused database of either kind')
  .action(async (file: string) => console.log(await restoreCommand(config(), file)));

function explain(error: unknown) {
  if (error instanceof OperatorError || isUnavailable(error)) return messageOf(error);
  return error instanceof pg.DatabaseError ? `PostgreSQL refused: ${error.message}.` : error;
}

try {
  await program.parseAsync();
  process.exit(0);
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
