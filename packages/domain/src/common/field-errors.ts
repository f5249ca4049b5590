import type { z } from 'zod';

const MESSAGES = {
  required: 'is required',
  invalid: 'is not valid',
  too_small: 'must be at least {limit}',
  too_big: 'must be at most {limit}',
  too_long: 'must have at most {limit} characters',
  too_many: 'must have at most {limit} items',
  too_many_decimals: 'must have at most {limit} decimals',
  same_name: 'must differ from the other names',
  not_a_number: 'must be a number',
  ambiguous_number: 'could mean {limit} or a thousandth of it',
  out_of_order: 'must lie between the steps before and after it',
  not_whole: 'must be a whole number',
  bad_characters: 'has characters that cannot be stored',
  bad_email: 'must be an e-mail address',
  bad_phone: 'must be a whole phone number, with its country code unless it is Spanish',
  no_place: 'must be a real position, not 0, 0',
  too_far_apart: 'must be within {limit} km of the other end of the trip',
  stop_reached: 'must keep the stops that the taxi has reached',
  same_destination: 'is already the destination',
  over_a_day_past: 'must not be more than a day ago',
  over_a_year_ahead: 'must not be more than a year ahead',
  bad_time_zone: 'must be a time zone such as Europe/Madrid',
  private_host: 'must be a public https address',
  already_past: 'must not be in the past',
  after_hand_over: 'must not be later than escalateAfterMin',
  over_a_year_past: 'must not be more than a year ago',
  not_yet: 'must not be after today',
  before_issue: "must not be before the invoice's date",
  not_a_pdf: 'must be a PDF file',
  day_after_boarding: 'must be within a day of when the passenger boarded',
  before_boarding: 'must not be before the passenger boarded',
  in_future: 'must not be more than {limit} minutes ahead',
} as const;

export type FieldErrorCode = keyof typeof MESSAGES;

export const isFieldErrorCode = (code: string): code is FieldErrorCode => Object.hasOwn(MESSAGES, code);

export interface FieldError {
  field: string;
  /** Stable, for translation; `limit` is the number that the message mentions. */
  code: FieldErrorCode;
  limit?: number;
  message: string;
}

export function fieldError(field: string, code: FieldErrorCode, limit?: number): FieldError {
  return { field, code, limit, message: `${field} ${MESSAGES[code].replace('{limit}', String(limit))}` };
}

function classify(issue: z.core.$ZodIssue): [FieldErrorCode, number?] {
  switch (issue.code) {
    case 'custom': {
      const { code = 'invalid', limit } = (issue.params ?? {}) as Partial<FieldError>;
      return [code, limit];
    }
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return ['required'];
      if (issue.expected === 'int') return ['not_whole'];
      return [issue.expected === 'number' ? 'not_a_number' : 'invalid'];
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? ['required']
        : ['too_small', Number(issue.minimum)];
    case 'too_big':
      if (issue.origin === 'string') return ['too_long', Number(issue.maximum)];
      return [issue.origin === 'array' ? 'too_many' : 'too_big', Number(issue.maximum)];
    default:
      return ['invalid'];
  }
}

/** Says more than the code does, for the mistakes that only a program makes. */
function explain(issue: z.core.$ZodIssue): string | undefined {
  if (issue.code === 'invalid_value') return `must be one of: ${issue.values.map(String).join(', ')}`;
  if (issue.code === 'invalid_format' && issue.format === 'date-time')
    return 'must be a time with its offset, such as 2027-01-31T10:30:00+01:00';
  return issue.input === null ? 'must not be null' : undefined;
}

function errorOf(field: string, issue: z.core.$ZodIssue): FieldError {
  const error = fieldError(field, ...classify(issue));
  const explanation = explain(issue);
  return explanation ? { ...error, message: `${field} ${explanation}` } : error;
}

export type Checked<T> = { value: T; errors?: undefined } | { value?: undefined; errors: FieldError[] };

/** Parses input for forms and routes alike, giving the first error of each bad field. */
export function checkFields<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return { value: parsed.data };

  // Only refused input pays for the report that tells a missing field from a wrong one.
  const issues = schema.safeParse(input, { reportInput: true }).error?.issues ?? [];
  const errors = new Map<string, FieldError>();
  for (const issue of issues) {
    const field = issue.path.map(String).join('.') || 'body';
    if (!errors.has(field)) errors.set(field, errorOf(field, issue));
  }
  return { errors: [...errors.values()] };
}
