import { createCipheriv, createDecipheriv, hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@taxi/domain/common/fields';
import type { Executor } from '../db/database';

/** Time-ordered, so that new rows land together at the end of an index. */
export { v7 as newId } from 'uuid';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Hexadecimal, because messaging apps cut a trailing dash or underscore off a link. */
export const newLinkToken = (): string => randomBytes(16).toString('hex');
export const isLinkToken = (token: string): boolean => /^[\da-f]{32}$/.test(token);

export const newCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const hashSecret = (secret: string): string => hash('sha256', secret);

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
const keyFrom = (secret: string) => hash('sha256', `seal:${secret}`, 'buffer');

/** Encrypts text so that only someone who brings `secret` again can read it. */
export function seal(text: string, secret: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyFrom(secret), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function unseal(sealed: string, secret: string): string | null {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, keyFrom(secret), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  try {
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}

/** A key made on first use and kept in the database, so that every instance has the same. */
export async function generatedKey<Key>({ sql }: Executor, name: string, generate: () => Key): Promise<Key> {
  const { value } = await sql
    .insertInto('generatedKeys')
    .values({ name, value: JSON.stringify(generate()) })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value as Key;
}
