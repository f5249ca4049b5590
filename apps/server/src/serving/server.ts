import type { Logger } from 'pino';
import { buildApp } from '../app';
import type { Config } from '../config';
import type { Context } from '../context';
import { openMigratedDriver } from '../db/open';
import { webAppFolder } from '../paths';
import { addHealth, databaseCheck } from './health';
import { readBeforeClosingIdleConnections } from './idle-connections';
import { addMetrics, readingsOf } from './metrics';
import { hangUpOnRefusedUploads } from './refused-uploads';
import { addRequestLog } from './request-log';
import { addSecurityHeaders, allowOrigin } from './security-headers';
import { addWebApp } from './web-app';

const IDLE_SWEEP_MS = 100;

/** The API with all that an operator needs around it, listening. */
export async function startServer(
  config: Config,
  logger: Logger,
  prepare?: (context: Context) => Promise<unknown>,
) {
  const driver = await openMigratedDriver(config);
  const app = await buildApp({ config, driver, logger });
  const { http, context } = app;
  const isDatabaseUp = databaseCheck(context);
  let stopping = false;

  addSecurityHeaders(http, config.publicUrl);
  if (config.corsOrigin) await allowOrigin(http, config.corsOrigin);
  hangUpOnRefusedUploads(http);
  readBeforeClosingIdleConnections(http.server);
  addRequestLog(http);
  addHealth(http, async () => !stopping && (await isDatabaseUp()));
  addWebApp(http, webAppFolder, config.mapStyleUrl);
  if (config.metricsToken) addMetrics(http, config.metricsToken, readingsOf(context, isDatabaseUp));
  await prepare?.(context);

  // Loaded only for the embedded database, whose engine it brings with it.
  const stopCaring =
    driver.kind === 'embedded'
      ? await (await import('./embedded-care')).careForEmbedded(context, logger)
      : undefined;
  await http.listen({ host: config.host, port: config.port });

  return {
    /** Takes no new connections, finishes what is under way, then closes the database. */
    async stop() {
      stopping = true;
      // A kept-alive connection would otherwise hold the server open long after its last answer.
      const sweep = setInterval(() => http.server.closeIdleConnections(), IDLE_SWEEP_MS);
      await Promise.all([app.close(), stopCaring?.()]);
      clearInterval(sweep);
      await driver.close();
    },
  };
}
