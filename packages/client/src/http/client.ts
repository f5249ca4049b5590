import {
  encodedBody,
  Problem,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@taxi/domain/api/endpoint';
import { APP_GENERATION, APP_GENERATION_HEADER } from '@taxi/domain/api/system';
import { isFieldErrorCode } from '@taxi/domain/common/field-errors';
import { MINUTE, SECOND } from '@taxi/domain/common/time';
import { readTolerantly } from '../read-tolerantly';
import { ApiError, hasCode } from './api-error';
import type { Clock } from './clock';

export const REQUEST_TIMEOUT_MS = 10 * SECOND;
const FILE_TIMEOUT_MS = 2 * MINUTE;

/** The server is ahead of this app: by something that it cannot read, or so far that it is not served. */
export type Outdated = 'partly' | 'wholly';

export interface ClientDependencies {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  address: () => string;
  token: () => Promise<string>;
  newKey: () => string;
  clock: Pick<Clock, 'compare'>;
  /** Our own server answered, if only to refuse. */
  onAnswer?: () => void;
  onSilence?: () => void;
  onOutdated?: (extent: Outdated) => void;
  onTokenRefused?: (token: string) => void;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Null for a write that is harmless to repeat. */
  idempotencyKey?: string | null;
}

type Arguments<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [request?: undefined, options?: CallOptions]
  : [request: RequestOf<E>, options?: CallOptions];

export type Api = <E extends Endpoint>(endpoint: E, ...rest: Arguments<E>) => Promise<ResponseOf<E>>;

export interface ApiFile {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
  filename: string | undefined;
}

type Fields = Record<string, unknown>;
interface RequestParts {
  params?: Fields;
  query?: Fields;
  body?: unknown;
}

function pathOf(endpoint: Endpoint, { params = {}, query = {} }: RequestParts) {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return search ? `${path}?${search}` : path;
}

async function readRefusal(response: Response) {
  const { code, errors: given } = Problem.parse(await response.json()) as Problem;
  const errors = given?.map((error) =>
    isFieldErrorCode(error.code) ? error : { ...error, code: 'invalid' as const },
  );
  const retryAfterMs = Number(response.headers.get('retry-after')) * SECOND || 0;
  return new ApiError(code, { status: response.status, errors, retryAfterMs });
}

async function readFile(response: Response): Promise<ApiFile> {
  return {
    bytes: new Uint8Array(await response.arrayBuffer()),
    contentType: response.headers.get('content-type') ?? '',
    filename: response.headers.get('content-disposition')?.match(/filename="([^"]+)"/)?.[1],
  };
}

export function createApiClient(dependencies: ClientDependencies) {
  const { fetch, address, token, newKey, clock, onAnswer, onSilence, onOutdated, onTokenRefused } =
    dependencies;

  // A write with no answer may have been committed, so the user's second try carries the same key.
  let unsettledWrite: { request: string; key: string } | undefined;
  function keyFor(request: string) {
    if (unsettledWrite?.request !== request) unsettledWrite = { request, key: newKey() };
    return unsettledWrite.key;
  }

  /** An answer that is not JSON, or an error not in our shape, is a captive portal's or a proxy's, and counts as none. */
  async function exchange<Result>(
    url: string,
    init: RequestInit,
    { signal, timeoutMs = REQUEST_TIMEOUT_MS }: CallOptions,
    read: (response: Response) => Promise<Result>,
  ) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      return { response, outcome: await (response.ok ? read(response) : readRefusal(response)) };
    } catch (cause) {
      if (signal?.aborted) throw cause;
      onSilence?.();
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline', { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function call<Result>(
    endpoint: Endpoint,
    request: RequestParts,
    options: CallOptions,
    read: (response: Response) => Promise<Result | ApiError>,
  ): Promise<Result> {
    const { method } = endpoint;
    const url = address() + pathOf(endpoint, request);
    const body = encodedBody(endpoint, request.body);
    const bearer = endpoint.permission === 'public' ? null : await token();
    const needsKey = method !== 'GET' && !endpoint.consumes && options.idempotencyKey === undefined;
    const key = needsKey ? keyFor(`${method} ${url} ${String(body?.content)}`) : options.idempotencyKey;
    const headers = {
      [APP_GENERATION_HEADER]: String(APP_GENERATION),
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(body && { 'content-type': body.type }),
      ...(key && { 'idempotency-key': key }),
    };

    const learnServerTime = clock.compare();
    const patience = endpoint.consumes ? { timeoutMs: FILE_TIMEOUT_MS, ...options } : options;
    const { response, outcome } = await exchange(
      url,
      { method, headers, body: body?.content },
      patience,
      read,
    );
    const isSettled = response.status < 500 && !hasCode(outcome, 'unreadable');
    if (isSettled && unsettledWrite?.key === key) unsettledWrite = undefined;
    // A cached answer keeps the date of its first download.
    if (!response.headers.get('cache-control')?.includes('max-age'))
      learnServerTime(response.headers.get('date'));
    onAnswer?.();
    if (!(outcome instanceof ApiError)) return outcome;
    if (bearer && outcome.code === 'unauthenticated') onTokenRefused?.(bearer);
    if (outcome.code === 'app_outdated') onOutdated?.('wholly');
    if (outcome.code === 'unreadable') onOutdated?.('partly');
    throw outcome;
  }

  const api: Api = (endpoint, ...[request, options]) =>
    call(endpoint, (request ?? {}) as RequestParts, options ?? {}, async (response) => {
      const answer: unknown = response.status === 204 ? undefined : await response.json();
      const reading = readTolerantly(endpoint.response, answer, () => onOutdated?.('partly'));
      if (!reading) return new ApiError('unreadable', { status: response.status });
      return reading.value as ResponseOf<typeof endpoint>;
    });

  const apiFile = <E extends Endpoint>(endpoint: E, ...[request, options]: Arguments<E>) =>
    call(endpoint, (request ?? {}) as RequestParts, { timeoutMs: FILE_TIMEOUT_MS, ...options }, readFile);

  return { api, apiFile };
}
