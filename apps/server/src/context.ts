import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Alerts } from './core/alerts';
import type { Callers } from './core/callers';
import type { JobStore } from './core/jobs/store';
import type { Mailer } from './core/mail/mailer';
import type { Organisations } from './core/organisations';
import type { Roads } from './core/roads';
import type { Texts } from './core/texts';
import type { Api } from './http/api';
import type { Idempotency } from './http/idempotency';
import type { Background } from './runtime/background';
import type { Bus } from './runtime/bus';
import type { Clock } from './runtime/clock';
import type { Tasks } from './runtime/tasks';

/** What features are built from. Each takes the parts that it names. */
export interface Context {
  config: Config;
  log: FastifyBaseLogger;
  clock: Clock;
  db: Database;
  bus: Bus;
  background: Background;
  tasks: Tasks;
  mailer: Mailer;
  texts: Texts;

  http: FastifyInstance;
  api: Api;
  idempotently: Idempotency;

  callers: Callers;
  organisations: Organisations;
  jobs: JobStore;
  alerts: Alerts;
  roads: Roads;
}
