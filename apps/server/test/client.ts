import { deepStrictEqual } from 'node:assert';
import {
  encodedBody,
  type Endpoint,
  pathOf,
  type Problem,
  type RequestOf,
  type ResponseOf,
} from '@taxi/domain/api/endpoint';

export type Input<E extends Endpoint> = Partial<RequestOf<E>> & {
  key?: string;
  headers?: Record<string, string>;
};

export class Refused extends Error {
  constructor(readonly problem: Problem) {
    super(JSON.stringify(problem));
  }
}

export function readAnswer(response: Response): Promise<unknown> | undefined {
  if (response.status === 204) return undefined;
  return response.headers.get('content-type')?.includes('json') ? response.json() : response.text();
}

export type Client = ReturnType<typeof createClient>;

/** Calls the API over HTTP, and checks every answer against its schema, stray fields included. */
export function createClient(url: string, token?: string) {
  function send<E extends Endpoint>(endpoint: E, input: Input<E> = {}): Promise<Response> {
    const { params = {}, query = {}, body, key, headers } = input as Record<string, Record<string, string>>;
    const path = pathOf(endpoint, params);
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    ).toString();
    const sent = encodedBody(endpoint, body);
    return fetch(`${url}${path}${search && `?${search}`}`, {
      method: endpoint.method,
      body: sent?.content,
      headers: {
        ...(sent && { 'content-type': sent.type }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': String(key) }),
        ...headers,
      },
    });
  }

  /** The answer; a refusal is thrown. */
  async function call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<ResponseOf<E>> {
    const response = await send(endpoint, input);
    const answer: unknown = await readAnswer(response);
    if (!response.ok) throw new Refused(answer as Problem);
    // The clone evens out prototypes: under Jest, a schema comes from another realm than the answer.
    deepStrictEqual(answer, structuredClone(endpoint.response.parse(answer)));
    return answer as ResponseOf<E>;
  }

  /** The refusal, or null if the call succeeded. */
  const refusal = <E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Problem | null> =>
    call(endpoint, input).then(
      () => null,
      (error: unknown) => {
        if (error instanceof Refused) return error.problem;
        throw error;
      },
    );

  return { url, token, send, call, refusal };
}
