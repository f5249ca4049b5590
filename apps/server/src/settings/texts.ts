import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { wholeNumber } from './numbers';

const REQUIRED = ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_NUMBER', 'SMS_COUNTRIES'] as const;

const countries = z
  .string()
  .transform((list) => list.toUpperCase().match(/[^\s,;]+/g) ?? [])
  .refine(
    (codes) => codes.length > 0 && codes.every((code) => isSupportedCountry(code)),
    'must be two-letter country codes, like ES,PT,FR,GB',
  );

/** Turns the environment into the SMS and voice gateway's settings, or nothing when none is set. */
export const textSettings = z
  .object({
    TWILIO_ACCOUNT_SID: z
      .string()
      .regex(/^AC[0-9a-fA-F]{32}$/, 'must be AC followed by 32 hexadecimal digits')
      .optional(),
    TWILIO_AUTH_TOKEN: z.string().optional(),
    TWILIO_NUMBER: z.e164('must be a number like +34910000000').optional(),
    TWILIO_URL: z
      .url({ protocol: /^https?$/, error: 'must be an address like https://api.twilio.com' })
      .default('https://api.twilio.com'),
    SMS_SENDER: z
      .string()
      .regex(/^(\+\d{7,15}|(?=.*[a-z])[a-z\d ]{1,11})$/i, 'must be a number, or up to 11 letters and digits')
      .optional(),
    SMS_COUNTRIES: countries.optional(),
    SMS_PER_ORGANISATION: wholeNumber(1, 1_000_000).default(500),
    SMS_PER_SERVER: wholeNumber(1, 10_000_000).default(2000),
  })
  .superRefine((env, context) => {
    const given = REQUIRED.find((name) => name.startsWith('TWILIO') && env[name]);
    const missing = REQUIRED.find((name) => !env[name]);
    if (given && missing)
      context.addIssue({ code: 'custom', path: [missing], message: `is needed with ${given}` });
  })
  .transform((env) => {
    const { TWILIO_ACCOUNT_SID: accountSid, TWILIO_AUTH_TOKEN: authToken, TWILIO_NUMBER: number } = env;
    if (!accountSid || !authToken || !number) return undefined;
    return {
      accountSid,
      authToken,
      number,
      url: env.TWILIO_URL,
      sender: env.SMS_SENDER ?? number,
      countries: new Set<string>(env.SMS_COUNTRIES),
      perOrganisation: env.SMS_PER_ORGANISATION,
      perServer: env.SMS_PER_SERVER,
    };
  });

export type TextConfig = NonNullable<z.output<typeof textSettings>>;
