import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { DEFAULT_POOL_SIZE } from './db/postgres';
import { phoneAppSettings } from './settings/phone-apps';
import { privacySettings } from './settings/privacy';
import { pushSettings } from './settings/push';
import { wholeNumber } from './settings/numbers';
import { textSettings } from './settings/texts';
import { OperatorError } from './operator-error';
import { allowedHostsSetting } from './outbound/destination-guard';
import { defaultFounders, foundersSetting } from './settings/founders';

const DEFAULT_MAP_STYLE = 'https://tiles.openfreemap.org/styles/liberty';

// Each message completes the sentence that begins with the variable's name.
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });
const webAddress = (example: string) => address(/^https?$/, example);

// The host may be left out, for a Unix socket that is named in the query.
const isPostgresUrl = (url: string) =>
  /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@host/'));

const proxyCount = z.union(
  [z.stringbool().transform(Number), wholeNumber(0, 10)],
  'must be on, off, or the number of proxies in front of the server',
);

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: webAddress('https://dispatch.example.com').optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .refine(isPostgresUrl, 'must be an address like postgres://user:password@host/database')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).default(DEFAULT_POOL_SIZE),
  SMTP_URL: address(/^smtps?$/, 'smtp://127.0.0.1:2525').optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an e-mail address')
    .optional(),
  FOUNDERS: foundersSetting.optional(),
  TRUST_PROXY: proxyCount.default(0),
  PHOTOS_MB: wholeNumber(0, 100_000_000).default(2000),
  RATE_LIMIT: wholeNumber(0, 100_000_000).default(1200),
  WEBHOOK_ALLOW_HOSTS: allowedHostsSetting,
  MAP_STYLE_URL: z
    .union(
      [z.literal('none').transform(() => null), webAddress(DEFAULT_MAP_STYLE)],
      'must be a web address, or "none"',
    )
    .default(DEFAULT_MAP_STYLE),
  ROUTING_URL: webAddress('http://valhalla.internal:8002').optional(),
  ROADS_DIR: z.string().optional(),
  CORS_ORIGIN: webAddress('http://localhost:8081').optional(),
  METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters long').optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

export type Config = ReturnType<typeof readConfig>;

function localUrl(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. */
function parse<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new OperatorError(`${String(issue?.path[0])} ${String(issue?.message)}.`);
}

/** Anyone who reaches the demo can enter it, so it takes no setting that would expose it or touch real data. */
export function demoEnvironment(environment: Environment): Environment {
  const { PORT, DATA_DIR, MAP_STYLE_URL, LOG_LEVEL, RATE_LIMIT, CORS_ORIGIN } = environment;
  const { dataDir, roadsFolder } = readConfig({ DATA_DIR, ROADS_DIR: environment.ROADS_DIR });
  return {
    PORT,
    DATA_DIR: `${dataDir}-demo`,
    ROADS_DIR: roadsFolder,
    MAP_STYLE_URL,
    LOG_LEVEL,
    RATE_LIMIT,
    CORS_ORIGIN,
  };
}

export function readConfig(environment: Environment) {
  const data = parse(variables, environment);
  const publicUrl = data.PUBLIC_URL?.replace(/\/+$/, '') ?? localUrl(data.HOST, data.PORT);
  if (!URL.canParse(publicUrl)) throw new OperatorError('HOST must be a host name or an IP address.');
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Taxi Service Dispatch <no-reply@${mailDomain(publicUrl)}>`,
    /** Who may found an organisation without a partner's invite. */
    founders: data.FOUNDERS ?? defaultFounders(data.HOST, data.PUBLIC_URL),
    /** How many proxies' entries in X-Forwarded-For to believe. Trusting all would let callers name themselves. */
    trustProxy: data.TRUST_PROXY,
    photoBytesPerOrganisation: data.PHOTOS_MB * 1_000_000,
    rateLimit: data.RATE_LIMIT,
    webhookAllowHosts: data.WEBHOOK_ALLOW_HOSTS,
    push: parse(pushSettings, environment),
    texts: parse(textSettings, environment),
    phoneApps: parse(phoneAppSettings, environment),
    privacy: parse(privacySettings, environment),
    routingUrl: data.ROUTING_URL?.replace(/\/+$/, ''),
    roadsFolder: resolve(data.ROADS_DIR ?? resolve(data.DATA_DIR, 'roads')),
    mapStyleUrl: data.MAP_STYLE_URL,
    corsOrigin: data.CORS_ORIGIN && new URL(data.CORS_ORIGIN).origin,
    metricsToken: data.METRICS_TOKEN,
    logLevel: data.LOG_LEVEL,
  };
}

function mailDomain(publicUrl: string) {
  const { hostname } = new URL(publicUrl);
  return /\.[a-z]+$/.test(hostname) ? hostname : 'taxi-dispatch.localhost';
}
