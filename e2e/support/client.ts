import type { Endpoint, RequestOf, ResponseOf } from '@taxi/domain/api/endpoint';

export type Client = <E extends Endpoint>(
  endpoint: E,
  request?: Partial<RequestOf<E>>,
) => Promise<ResponseOf<E>>;

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Calls the API as the app does, and throws on a refusal. */
export function createClient(serverUrl: string, headers: Record<string, string> = {}): Client {
  return async ({ method, path }, request = {}) => {
    const { params = {}, query, body } = request as AnyRequest;
    const url = new URL(
      path.replace(/:(\w+)/g, (_, name: string) => params[name]!),
      serverUrl,
    );
    url.search = new URLSearchParams(query).toString();
    const response = await fetch(url, {
      method,
      headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
      body: JSON.stringify(body),
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${answer}`);
    return answer ? JSON.parse(answer) : undefined;
  };
}
