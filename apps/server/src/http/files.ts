import { Readable } from 'node:stream';
import type { Language } from '@taxi/domain/common/fields';
import type { FastifyReply } from 'fastify';
import type { Executor } from '../db/database';
import type { Caller } from '../core/callers';

/** The language asked for, or else the caller's own. An API key has none. */
export async function languageOf(
  { sql }: Executor,
  { query, caller }: { query: { language?: Language }; caller: Caller },
): Promise<Language> {
  if (query.language) return query.language;
  const user = await sql
    .selectFrom('users')
    .select('language')
    .where('id', '=', caller.id)
    .executeTakeFirst();
  return user?.language ?? 'en';
}

/** Names hold users' text, of which only plain letters and digits reach the header. */
const fileNameOf = (parts: string[]) =>
  (
    parts
      .join(' ')
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/[A-Za-z\d]+/g) ?? []
  )
    .join('-')
    .slice(0, 100);

export function sendFile(
  reply: FastifyReply,
  { name, extension, type }: { name: string[]; extension: string; type: string },
  content: AsyncIterable<string | Buffer>,
): Readable {
  const disposition = type === 'text/html' ? 'inline' : 'attachment';
  reply
    .type(type.startsWith('text/') ? `${type}; charset=utf-8` : type)
    .header('content-disposition', `${disposition}; filename="${fileNameOf(name)}.${extension}"`);
  return Readable.from(content, { objectMode: false });
}
