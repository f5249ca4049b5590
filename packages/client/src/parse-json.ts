import { z } from 'zod';
import { readTolerantly } from './read-tolerantly';

/** Undefined when the text is missing, is not JSON or does not fit the schema. */
export function parseJson<Schema extends z.ZodType>(schema: Schema, text: string | null) {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** The same for a text that another version may have written, and that is never written back. */
export const readJson = <Schema extends z.ZodType>(schema: Schema, text: string | null) =>
  readTolerantly(schema, parseJson(z.unknown(), text))?.value;
