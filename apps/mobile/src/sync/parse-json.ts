import type { z } from 'zod';

/** Undefined when the text is missing, is not JSON or does not fit the schema. */
export function parseJson<Schema extends z.ZodType>(schema: Schema, text: string | null) {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
