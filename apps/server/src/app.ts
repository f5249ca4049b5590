import { demoApi, OLDEST_APP_SERVED, systemApi } from '@taxi/domain/api/system';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Context } from './context';
import { createDatabase } from './db/database';
import type { Driver } from './db/driver';
import { registerAlerts } from './features/alerts';
import { createAlerts } from './core/alerts';
import { registerAuth } from './features/auth';
import { createCallers } from './core/callers';
import { registerDirectory } from './features/directory';
import { registerFleet } from './features/fleet';
import { registerJobs } from './features/jobs';
import { createJobStore } from './core/jobs/store';
import { registerMessages } from './features/messages';
import { registerPhotos } from './features/photos';
import { registerLocation } from './features/location';
import { createMailer } from './core/mail/mailer';
import { registerOwners } from './features/owners';
import { registerOrgs } from './features/orgs';
import { createOrganisations } from './core/organisations';
import { registerRealtime } from './features/realtime';
import { registerGeocode } from './features/geocode';
import { registerBilling } from './features/billing';
import { registerRouteSheet } from './features/route-sheet';
import { registerRoads } from './features/roads';
import { registerPush } from './features/push';
import { registerEscalation } from './features/escalation';
import { registerWaking } from './features/waking';
import { registerClaims } from './features/claims';
import { registerPartners } from './features/partners';
import { registerTracking } from './features/tracking';
import { registerJobLinks } from './features/job-links';
import { registerAppLinks } from './features/app-links';
import { registerReview } from './features/demo/review';
import { registerPrivacy } from './features/privacy';
import { createRoads } from './core/roads';
import { createTexts } from './core/texts';
import { createApi } from './http/api';
import { createIdempotency } from './http/idempotency';
import { registerOpenApi } from './http/openapi';
import { createHttpServer } from './http/server';
import { createBackground } from './runtime/background';
import { createBus } from './runtime/bus';
import { type Clock, systemClock } from './runtime/clock';
import { createTasks } from './runtime/tasks';

const FEATURES: ((context: Context) => unknown)[] = [
  registerRealtime,
  registerAuth,
  registerOrgs,
  registerDirectory,
  registerFleet,
  registerJobs,
  registerMessages,
  registerPhotos,
  registerLocation,
  registerRoads,
  registerAlerts,
  registerOwners,
  registerGeocode,
  registerBilling,
  registerRouteSheet,
  registerPush,
  registerEscalation,
  registerWaking,
  registerClaims,
  registerPartners,
  registerTracking,
  registerJobLinks,
  registerPrivacy,
  registerAppLinks,
  registerReview,
];

export interface AppDependencies {
  config: Config;
  /** Migrated. The caller closes it, after the app. */
  driver: Driver;
  logger: FastifyBaseLogger;
  clock?: Clock;
}

export type App = Awaited<ReturnType<typeof buildApp>>;

async function createContext({
  config,
  driver,
  logger: log,
  clock = systemClock,
}: AppDependencies): Promise<Context> {
  const db = createDatabase(driver);
  const background = createBackground(log);
  const bus = await createBus(db, background, log);
  const tasks = createTasks(db, clock, background, log);
  const base = { config, log, clock, db, background, bus, tasks };

  const http = createHttpServer(config, log);
  const callers = createCallers(base);
  const idempotently = createIdempotency(db, clock, background);
  const jobs = createJobStore(base);
  return {
    ...base,
    http,
    callers,
    idempotently,
    jobs,
    api: createApi({ http, db, clock, callers, idempotently, rateLimit: config.rateLimit }),
    mailer: createMailer(base),
    texts: await createTexts({ ...base, jobs }),
    roads: await createRoads(base),
    organisations: createOrganisations(base),
    alerts: createAlerts({ ...base, jobs }),
  };
}

/** The whole API, not yet listening. */
export async function buildApp(dependencies: AppDependencies) {
  const context = await createContext(dependencies);
  const { http, api, config, tasks, background } = context;

  await registerOpenApi(http);
  for (const register of FEATURES) await register(context);
  api.handle(systemApi.config, () => ({
    mapStyleUrl: config.mapStyleUrl,
    oldestApp: OLDEST_APP_SERVED,
    demo: api.endpoints.includes(demoApi.enter),
  }));
  tasks.start();

  return {
    http,
    context,
    async close() {
      await http.close();
      tasks.stop();
      await background.close();
    },
  };
}
