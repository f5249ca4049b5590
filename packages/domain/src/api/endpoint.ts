import { z } from 'zod';
import { Id } from '../common/fields';
import type { FieldError } from '../common/field-errors';
import type { RefusalCode } from '../common/refusals';
import type { Permission } from '../orgs/access';

/** One route, declared once for the server, the OpenAPI document and the app's client. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  permission: Permission;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** For a body that holds a file. */
  maxBodyBytes?: number;
  /** Media types, for a body that is `Bytes`. The handler judges a file by its content, whatever its label. */
  consumes?: readonly string[];
  /** `NoContent` answers 204. */
  response: z.ZodType;
  /** 200 unless set. */
  status?: 201;
  /** Media types, for a route that can answer with a page or a file. */
  produces?: readonly string[];
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

export const NoContent = z.void();
export const Bytes = z.custom<Uint8Array<ArrayBuffer>>((value) => ArrayBuffer.isView(value));
export const ById = z.object({ id: Id });

export const MAX_PAGE_SIZE = 500;

export const PageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.base64url().max(400).optional().describe("The previous page's `nextCursor`."),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The body of every error, sent as `application/problem+json`. */
export const Problem = z.object({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string().optional(),
  errors: z
    .array(
      z.object({ field: z.string(), code: z.string(), limit: z.number().optional(), message: z.string() }),
    )
    .optional(),
});
export type Problem = Omit<z.infer<typeof Problem>, 'code' | 'errors'> & {
  code: RefusalCode;
  errors?: FieldError[];
};

export const pathOf = ({ path }: Endpoint, params: object = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );

/** A request's body as it is sent, and its media type. */
export function encodedBody({ consumes }: Endpoint, body: unknown) {
  if (body === undefined) return undefined;
  const [fileType] = consumes ?? [];
  return fileType
    ? { type: fileType, content: body as z.infer<typeof Bytes> }
    : { type: 'application/json', content: JSON.stringify(body) };
}
