import { Agent, request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Dice } from './dice';
import { spoil, toJson, validValue, type Known, type Schema } from './values';

export interface Route {
  method: string;
  path: string;
  /** An object with whichever of `path`, `query` and `body` the route takes. */
  input: Schema;
}

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Buffer;
}

interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const objectOf = (fields: { name: string; required?: boolean; schema: Schema }[]): Schema => ({
  type: 'object',
  properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
  required: fields.filter(({ required }) => required).map(({ name }) => name),
});

/** Every route of the server's own OpenAPI document. */
export function routesOf(document: { paths: Record<string, Record<string, Operation>> }): Route[] {
  const resolve = (part: unknown): unknown =>
    JSON.parse(JSON.stringify(part), (_, value) =>
      value?.$ref
        ? resolve(
            value.$ref
              .split('/')
              .slice(1)
              .reduce((parent: never, key: string) => parent[key], document),
          )
        : value,
    );
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => {
      const parts = ['path', 'query']
        .map((name) => ({ name, fields: parameters.filter((parameter) => parameter.in === name) }))
        .filter(({ fields }) => fields.length > 0)
        .map(({ name, fields }) => ({ name, schema: objectOf(fields) }));
      if (requestBody) parts.push({ name: 'body', schema: Object.values(requestBody.content)[0]!.schema });
      const input = resolve(objectOf(parts.map((part) => ({ ...part, required: true })))) as Schema;
      return { method: method.toUpperCase(), path, input };
    }),
  );
}

/** Escapes any text for a URL, writing a lone surrogate as the invalid bytes that a careless client would. */
const escape = (value: unknown) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : (toJson(value) ?? '')).replace(/\p{Cs}/gu, '\ufffd'),
  ).replaceAll('%EF%BF%BD', '%ED%A0%80');

/** Past 16 kB of headers Node itself hangs up, which the test of limits covers. */
const MAX_URL_LENGTH = 15_000;

const BAD_HEADERS = {
  'content-type': ['text/plain', 'application/json; charset=utf-16', 'multipart/form-data', ';;', ''],
  'idempotency-key': ['', 'always-the-same', 'k'.repeat(3000), '\xff\xfe', "'\\"],
  authorization: ['', 'Bearer', 'Bearer \xff', 'Basic YTpi', `Bearer ${'a'.repeat(4000)}`],
  'x-forwarded-for': ['', 'not an address', '::ffff:999.1.1.1', ','.repeat(500)],
  'accept-language': ['*;q=x', '__proto__', '\xff'],
  'user-agent': ['\xff'.repeat(3000)],
  range: ['bytes=9-1'],
};

/** Starts from a request that should succeed, and spoils its input, its headers or its bytes. */
export function badRequest(route: Route, token: string, known: Known, dice: Dice): RawRequest {
  const input = validValue(route.input, '', known, dice) as Record<
    string,
    Record<string, unknown> | undefined
  >;
  const parts = Object.entries(route.input.properties ?? {});
  const headers: RawRequest['headers'] = {
    authorization: `Bearer ${token}`,
    // Many callers, so that the limits on one caller's sign-ins do not hide the code behind them.
    'x-forwarded-for': `2001:db8:${Math.floor(dice.fraction() * 65_536).toString(16)}::1`,
    ...('body' in input && { 'content-type': 'application/json' }),
  };
  const flaw =
    parts.length === 0 || dice.chance(0.06)
      ? 'header'
      : 'body' in input && dice.chance(0.04)
        ? 'bytes'
        : 'input';
  if (flaw === 'header') {
    const [name, values] = dice.pick(Object.entries(BAD_HEADERS));
    headers[name] = dice.pick(values);
  } else if (flaw === 'input') {
    const [name, schema] = dice.chance(0.75) ? parts.at(-1)! : dice.pick(parts);
    input[name] = spoil(input[name], schema as Schema, dice) as (typeof input)[string];
  }
  const json = toJson(input.body);
  const query = Object.entries(input.query ?? {})
    .slice(0, 20)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${escape(item)}`));
  return {
    method: route.method,
    path: `${route.path.replace(/{(\w+)}/g, (_, name) => escape(input.path?.[name]))}?${query.join('&')}`.slice(
      0,
      MAX_URL_LENGTH,
    ),
    headers,
    body:
      flaw === 'bytes'
        ? Buffer.concat([Buffer.from(json.slice(0, dice.fraction() * json.length)), Buffer.from([0xff])])
        : json,
  };
}

const agent = new Agent({ keepAlive: true });

/** `fetch` would refuse or mend much of what is sent here. */
export function sendRaw(url: string, { method, path, headers, body }: RawRequest) {
  return new Promise<{ status: number; text: string }>((resolve, reject) => {
    const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
    httpRequest(url, { agent, method, path, headers: { ...headers, ...length } }, (response) => {
      text(response).then((text) => resolve({ status: response.statusCode!, text }), reject);
    })
      .on('error', (cause) => reject(new Error(`No answer to ${method} ${path.slice(0, 200)}`, { cause })))
      .end(body);
  });
}
