import type { Context } from '../context';
import { readConfig, type Environment } from '../config';
import { createLogger } from '../logger';
import { claimPort } from '../serving/port';

/** Shorter than the 30 s after which Compose and Kubernetes stop waiting. */
const DRAIN_LIMIT_MS = 25_000;

/** Runs until the process is told to stop. `prepare` gets the app before anyone else can reach it. */
export async function serveCommand(
  environment: Environment,
  prepare?: (context: Context) => Promise<unknown>,
) {
  // Requests scrolling past would bury the sign-in codes that a person at a terminal is waiting for.
  const logLevel = environment.LOG_LEVEL ?? (process.stderr.isTTY ? 'warn' : 'info');
  const port = await claimPort(readConfig(environment));
  const config = readConfig({ ...environment, LOG_LEVEL: logLevel, PORT: String(port) });
  const logger = createLogger(config.logLevel);
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'background work failed'));

  console.log(
    config.databaseUrl ? 'Connecting to PostgreSQL…' : `Opening the database in ${config.dataDir}…`,
  );
  // Loaded only now, so that the other commands do not wait for the whole server's libraries.
  const { startServer } = await import('../serving/server');
  const server = await startServer(config, logger, prepare);
  // The listeners stay, because npm passes on a Ctrl-C that the terminal has sent here too.
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`\nTaxi Service Dispatch is ready: ${config.publicUrl}/app/`);
  if (!config.smtpUrl && !prepare)
    console.log('SMTP_URL is not set, so sign-in codes and invites are printed here.');
  if (config.founders.length === 0)
    console.log(
      'FOUNDERS is not set, so only someone invited as a partner can set up a company here.\n' +
        'To set up yours, start again with FOUNDERS=you@example.com.',
    );

  await stopRequested;
  logger.info('stopping');
  setTimeout(() => {
    logger.error('gave up waiting for work under way');
    process.exit(1);
  }, DRAIN_LIMIT_MS);
  await server.stop();
}
