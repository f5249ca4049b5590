import { z } from 'zod';

const ANYONE = '*';
const ENTRY = /^(\*|[^\s@]*@[^\s@*]+)$/;

/** Addresses, `@domains` or `*`. */
export const foundersSetting = z
  .string()
  .transform((list) => list.toLowerCase().match(/[^\s,;]+/g) ?? [])
  .refine(
    (entries) => entries.every((entry) => ENTRY.test(entry)),
    'must be e-mail addresses or @domains with commas between them, or *',
  );

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

/** A server that only its own machine can reach has no strangers. */
export const defaultFounders = (host: string, publicUrl: string | undefined): string[] =>
  publicUrl === undefined && LOOPBACK.test(host) ? [ANYONE] : [];

export const isFounder = (founders: string[], email: string): boolean =>
  [ANYONE, email, email.slice(email.lastIndexOf('@'))].some((entry) => founders.includes(entry));
