import type { Readable } from 'node:stream';
import type { Endpoint, ParsedRequestOf, ResponseOf } from '@taxi/domain/api/endpoint';
import { APP_GENERATION_HEADER, OLDEST_APP_SERVED } from '@taxi/domain/api/system';
import { enforce, Refusal } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import { type Actor, isPermitted, type Permission } from '@taxi/domain/orgs/access';
import type { Member } from '@taxi/domain/orgs/model';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions as FastifyRoute } from 'fastify';
import { bulkWrite } from '../db/bulk-write';
import type { Database, Transaction } from '../db/database';
import type { Caller, Callers } from '../core/callers';
import { identifyLink } from '../core/link-callers';
import type { Clock } from '../runtime/clock';
import { perMinuteLimiter } from '../runtime/limits';
import { seal, unseal } from '../runtime/secrets';
import { createDownloads } from './downloads';
import { type Idempotency, IDEMPOTENCY_KEY_HEADER, reviseReceipt } from './idempotency';
import { routeSchema, successStatus } from './openapi';
import { addUploadRoute, bodyText } from './uploads';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** What a permission proves about the caller. */
type Identity<P extends Permission> = P extends 'public'
  ? unknown
  : P extends 'signedIn'
    ? { caller: Caller; actor: Actor | null }
    : P extends 'person'
      ? { caller: Caller & { userId: string }; actor: Member | null }
      : P extends 'actor' | 'office' | 'operator' | 'billing' | 'assistanceBilling'
        ? { caller: Caller; actor: Actor & { id: string } }
        : P extends 'jobLink'
          ? { caller: Caller; actor: Actor & { linkedJobId: string } }
          : { caller: Caller & { userId: string }; actor: Member };

export type Call<E extends Endpoint> = ParsedRequestOf<E> &
  Identity<E['permission']> & { now: Instant; request: FastifyRequest; reply: FastifyReply };

/** Bytes are sent as they are: as JSON, unless the handler has set another type. */
type Answer<E extends Endpoint> = ResponseOf<E> | Buffer | Readable;

interface RouteOptions {
  /** Turns a role's 403 into a 404 when the thing in the path is not even the caller's to see. */
  isVisible?: (actor: Actor, id: string) => Promise<boolean>;
}

interface WriteOptions<E extends Endpoint> extends RouteOptions {
  /** Runs before the transaction: for a check that is slow, or that must count even when the write fails. */
  before?: (call: Call<E>) => Promise<void>;
  /** The answer is something that the database must not hold, so only the session that asked can have it again. */
  isConfidential?: boolean;
  /** Throws if the first answer may no longer be given again. */
  checkReplay?: (answer: ResponseOf<E>, call: Call<E>) => Promise<void>;
}

interface Dependencies {
  http: FastifyInstance;
  db: Database;
  clock: Clock;
  callers: Callers;
  idempotently: Idempotency;
  rateLimit: number;
}

/** Many people can share one address, so callers with no session get at least this many requests a minute. */
const MIN_REQUESTS_PER_ADDRESS = 1200;
const SHOWN_ONCE = 'This was done, and its answer is repeated only to the session that asked for it.';

function ownerOf({ caller, ip }: FastifyRequest) {
  const callerId = caller?.id ?? ip;
  return { callerId, orgId: caller?.actor?.orgId ?? callerId };
}

export type Api = ReturnType<typeof createApi>;

/** The only way to add an API route, so none can skip its permission. */
export function createApi({ http, db, clock, callers, idempotently, rateLimit }: Dependencies) {
  const endpoints: Endpoint[] = [];
  const limitCaller = perMinuteLimiter(rateLimit);
  const limitAddress = perMinuteLimiter(rateLimit && Math.max(rateLimit, MIN_REQUESTS_PER_ADDRESS));
  const asDownload = createDownloads();
  // A file that is coming in takes memory as one going out does, so it has the same limits, counted apart.
  const asUpload = createDownloads();
  const takeUploadTurn = (request: FastifyRequest, reply: FastifyReply) =>
    asUpload(reply, ownerOf(request), () => undefined);
  http.decorateRequest('caller', null);

  async function admit(request: FastifyRequest, endpoint: Endpoint, { isVisible }: RouteOptions) {
    const { permission, params } = endpoint;
    if (Number(request.headers[APP_GENERATION_HEADER]) < OLDEST_APP_SERVED) throw new Refusal('app_outdated');
    if (permission === 'public') {
      limitAddress(request.ip);
      return;
    }

    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const link = token ? await identifyLink(db, token, clock) : undefined;
    const caller = link ?? (token ? await callers.identify(token) : undefined);
    if (!caller) {
      limitAddress(request.ip);
      throw new Refusal('unauthenticated');
    }
    limitCaller(caller.credentialId);
    request.caller = caller;
    const { id } = request.params as { id?: string };
    if (link) enforce(link.refusalAt(endpoint, id));
    if (isPermitted(caller, permission)) return;

    if (id === undefined) throw new Refusal('forbidden');
    const maySee =
      caller.actor &&
      params?.safeParse(request.params).success &&
      (await isVisible?.(caller.actor, id)) !== false;
    throw new Refusal(maySee ? 'forbidden' : 'not_found');
  }

  /** A read, or a write that looks after its own atomicity and repeats. */
  function handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
    options: RouteOptions = {},
  ): void {
    endpoints.push(endpoint);
    const status = successStatus(endpoint);
    const route: FastifyRoute = {
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(endpoint),
      bodyLimit: endpoint.maxBodyBytes,
      // Before the body is read, so that strangers cannot make the server parse anything.
      onRequest: [
        (request) => admit(request, endpoint, options),
        ...(endpoint.consumes ? [takeUploadTurn] : []),
      ],
      async handler(request, reply) {
        const { params, query, body, caller } = request;
        reply.code(status).type('application/json; charset=utf-8');
        const call = { params, query, body, caller, actor: caller?.actor, now: clock.now(), request, reply };
        const answer = () => handler(call as unknown as Call<E>);
        if (!endpoint.produces) return reply.send(await answer());
        return reply.send(await asDownload(reply, ownerOf(request), answer));
      },
    };
    if (endpoint.consumes) addUploadRoute(http, route, endpoint.consumes);
    else http.route(route);
  }

  /**
   * A write in one transaction. Its answer may hold people's details, so for an Idempotency-Key it is kept
   * sealed under what a repeat brings again and the server does not keep: the key and the request.
   */
  function write<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E> & { tx: Transaction }) => Promise<ResponseOf<E>>,
    options: WriteOptions<E> = {},
  ): void {
    const runOnce = (call: Call<E>) => {
      const { request } = call;
      const asked = `${request.url} ${bodyText(request)}`;
      const { authorization, [IDEMPOTENCY_KEY_HEADER]: key } = request.headers;
      const secret = JSON.stringify([key, asked, options.isConfidential && authorization]);
      // An organisation's answers belong to the membership, so they do not follow a person who leaves it.
      const owner = endpoint.permission === 'person' ? request.caller : request.caller?.actor;
      return idempotently<string, ResponseOf<E>>(request, owner?.id ?? asked, {
        async run(receipt) {
          await options.before?.(call);
          let recorded = '';
          const answer = await db.transaction(async (tx) => {
            const answer = await handler({ ...call, tx });
            recorded = JSON.stringify({ answer });
            if (receipt) await bulkWrite(tx, [receipt(seal(recorded, secret))]);
            return answer;
          });
          // How a mail went is only known after the commit, and a repeat must say it too.
          const given = JSON.stringify({ answer });
          if (receipt && given !== recorded) await reviseReceipt(db, receipt(seal(given, secret)));
          return answer;
        },
        async replay(sealed) {
          const opened = unseal(sealed, secret);
          if (opened === null) throw new Refusal('idempotency_key_reused', { detail: SHOWN_ONCE });
          const { answer } = JSON.parse(opened) as { answer: ResponseOf<E> };
          await options.checkReplay?.(answer, call);
          return answer;
        },
      });
    };
    handle(endpoint, runOnce, options);
  }

  return { handle, write, endpoints: endpoints as readonly Endpoint[] };
}
