import { z } from 'zod';
import {
  because,
  Email,
  Id,
  Language,
  Latitude,
  Longitude,
  optionalText,
  Phone,
  text,
  Timestamp,
} from '../common/fields';
import { Equipment, MAX_SEATS } from '../orgs/model';
import { Hours } from './hours';

export const MAX_PROVIDERS = 5000;
export const DEFAULT_RADIUS_KM = 40;
export const MAX_RADIUS_KM = 2000;

export const Preference = z.enum(['preferred', 'normal', 'last_resort']);
export type Preference = z.infer<typeof Preference>;

const isEmptyOr = (schema: z.ZodType) => (value: string) => value === '' || schema.safeParse(value).success;

/** What a provider says of itself or, while it has no account, what the company that listed it says. */
export const ProviderProfile = z.object({
  contactName: optionalText(120),
  email: optionalText(254).toLowerCase().refine(isEmptyOr(Email), because('bad_email')),
  language: Language.describe('Of the links and mail that it is sent.'),
  baseLabel: optionalText(300).describe('The town or address of its base.'),
  baseLat: Latitude.nullable().describe('Null while it has no area.'),
  baseLng: Longitude.nullable(),
  radiusKm: z
    .number()
    .min(1)
    .max(MAX_RADIUS_KM)
    .nullable()
    .describe(`How far from its base it picks up, in a straight line. ${DEFAULT_RADIUS_KM} unless given.`),
  hours: Hours,
  seats: z.int().min(1).max(MAX_SEATS).nullable().describe('Passenger seats of its largest car, if known.'),
  equipment: z.array(Equipment).max(Equipment.options.length),
});
export type ProviderProfile = z.infer<typeof ProviderProfile>;

export const BLANK_PROFILE: ProviderProfile = {
  contactName: '',
  email: '',
  language: 'es',
  baseLabel: '',
  baseLat: null,
  baseLng: null,
  radiusKm: null,
  hours: [],
  seats: null,
  equipment: [],
};

export const OwnProfile = ProviderProfile.extend({
  closedUntil: Timestamp.nullable().describe('It takes no pickups before then, whatever its hours.'),
});
export type OwnProfile = z.infer<typeof OwnProfile>;

/** A company's own view of a provider, which the provider never sees. */
export const Standing = z.object({
  preference: Preference,
  paused: z.boolean().describe('Left out of quotes and automatic forwarding.'),
});
export type Standing = z.infer<typeof Standing>;

export const ProviderIdentity = z.object({
  name: text(120),
  taxId: optionalText(40),
  phone: optionalText(40).refine(isEmptyOr(Phone), because('bad_phone')),
});

export const ProviderDetails = z.object({
  ...ProviderIdentity.shape,
  ...ProviderProfile.shape,
  ...Standing.shape,
});
export type ProviderDetails = z.infer<typeof ProviderDetails>;

export const BLANK_PROVIDER: ProviderDetails = {
  ...BLANK_PROFILE,
  name: '',
  taxId: '',
  phone: '',
  preference: 'normal',
  paused: false,
};

export const ProviderChanges = ProviderDetails.partial();
export type ProviderChanges = z.infer<typeof ProviderChanges>;

export const NewProvider = ProviderChanges.extend({ name: ProviderDetails.shape.name });
export type NewProvider = z.infer<typeof NewProvider>;

/** A line of a company's directory. */
export const Provider = ProviderDetails.extend({
  providerOrgId: Id,
  name: z.string(),
  taxId: z.string(),
  phone: z.string(),
  hasAccount: z
    .boolean()
    .describe('If so, it keeps its own details, and its vehicles add to `seats` and `equipment`.'),
  timeZone: z.string(),
  closedUntil: OwnProfile.shape.closedUntil,
});
export type Provider = z.infer<typeof Provider>;
