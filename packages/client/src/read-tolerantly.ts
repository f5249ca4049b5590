import { Alert } from '@taxi/domain/jobs/alerts';
import { fieldNamed } from '@taxi/domain/jobs/fields';
import { Job, JobEvent } from '@taxi/domain/jobs/model';
import { z } from 'zod';

type Schema = z.core.$ZodType;
type Reading = { value: unknown } | undefined;
type Fields = Record<string, unknown>;

const BLANKS = [null, [], false, ''];
/** The job that they are about is shown all the same, so nobody need be told that one was left out. */
const ASIDES: Schema[] = [JobEvent, Alert];

const isRecord = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

function blankFor(schema: Schema, name: string, shape: Record<string, Schema>) {
  const isJob = shape.caseRef === Job.shape.caseRef;
  const blanks = [undefined, ...(isJob ? [fieldNamed(name)?.blank] : []), ...BLANKS];
  return blanks.find((blank) => z.safeParse(schema, blank).success);
}

/**
 * Reads what another version wrote. A field that this one does not know is ignored, and one that is missing is
 * blank. A value that it does not know, such as a new kind of event, becomes null or leaves its list.
 * Undefined when nothing can be made of it. `onLeftOut` hears of each whole record that left a list.
 */
export function readTolerantly<Root extends z.ZodType>(root: Root, data: unknown, onLeftOut?: () => void) {
  function readObject(shape: Record<string, Schema>, given: Fields): Reading {
    const fields = Object.entries(shape);
    // With most of its fields missing it is something else, such as a proxy's answer.
    if (fields.filter(([name]) => name in given).length * 2 <= fields.length) return undefined;
    const value: Fields = {};
    for (const [name, schema] of fields) {
      const field = read(schema, name in given ? given[name] : blankFor(schema, name, shape));
      if (!field) return undefined;
      if (field.value !== undefined) value[name] = field.value;
    }
    return { value };
  }

  const readList = (schema: Schema, items: unknown[]) =>
    items.flatMap((item) => {
      const reading = read(schema, item);
      if (!reading && isRecord(item) && !ASIDES.includes(schema)) onLeftOut?.();
      return reading ? [reading.value] : [];
    });

  function read(schema: Schema, value: unknown): Reading {
    const exact = z.safeParse(schema, value);
    if (exact.success) return { value: exact.data };
    if (schema instanceof z.ZodNullable) return read(schema.unwrap(), value) ?? { value: null };
    if (schema instanceof z.ZodOptional) return read(schema.unwrap(), value) ?? { value: undefined };
    if (schema instanceof z.ZodArray && Array.isArray(value))
      return { value: readList(schema.element, value) };
    if (schema instanceof z.ZodObject && isRecord(value)) return readObject(schema.shape, value);
    if (schema instanceof z.ZodUnion)
      return schema.options.map((option) => read(option, value)).find(Boolean);
    return undefined;
  }

  return read(root, data) as { value: z.output<Root> } | undefined;
}
