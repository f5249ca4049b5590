import { z } from 'zod';
import { because, Id, optionalText, text, Timestamp } from '../common/fields';

export const DEFAULT_TIME_ZONE = 'Europe/Madrid';
export const MAX_SEATS = 8;

export const OrganisationType = z.enum(['assistance', 'provider']);
export type OrganisationType = z.infer<typeof OrganisationType>;

export const Role = z.enum(['operator', 'dispatcher', 'driver']);
export type Role = z.infer<typeof Role>;

export const Organisation = z.object({
  id: Id,
  type: OrganisationType,
  name: z.string(),
  taxId: z.string(),
  phone: z.string(),
  timeZone: z.string(),
  areaLat: z.number().nullable().describe('The middle of its recent pickups; address search prefers it.'),
  areaLng: z.number().nullable(),
  createdAt: Timestamp,
});
export type Organisation = z.infer<typeof Organisation>;

export const Member = z.object({
  id: Id,
  userId: Id,
  orgId: Id,
  email: z.string().describe('Empty for a driver with no account, whose steps the office takes.'),
  role: Role,
  isAdmin: z.boolean(),
  canBill: z
    .boolean()
    .describe('May approve statements and record invoices and payments, as every admin may.'),
  drives: z.boolean().describe('True for every driver, and for a dispatcher who also drives.'),
  displayName: z.string(),
  phone: z.string(),
  onDuty: z.boolean(),
  away: z.boolean().describe("While an operator is away, their requests' alerts go straight to everyone."),
  defaultVehicleId: Id.nullable(),
  active: z.boolean(),
});
export type Member = z.infer<typeof Member>;

export const MailDelivery = z
  .enum(['sent', 'delayed', 'refused', 'printed'])
  .describe(
    "What the mail relay said. `delayed` is tried again; `printed` means that there is no relay, and the mail is on the server's console. Left out of a repeated answer.",
  );
export type MailDelivery = z.infer<typeof MailDelivery>;

export const Invite = z.object({
  id: Id,
  code: z.string().optional().describe('Only in the answer that creates the invite.'),
  orgId: Id,
  role: Role,
  email: z.string(),
  expiresAt: Timestamp,
  usedAt: Timestamp.nullable(),
  delivery: MailDelivery.optional(),
});
export type Invite = z.infer<typeof Invite>;

export const Equipment = z.enum(['wheelchair', 'child_seat', 'pet']);
export type Equipment = z.infer<typeof Equipment>;

export const Vehicle = z.object({
  id: Id,
  orgId: Id,
  plate: z.string(),
  model: z.string(),
  licenceNumber: z.string().describe('Of its taxi licence.'),
  licenceTown: z.string().describe('The town that granted the licence.'),
  seats: z.int().describe('Passenger seats.'),
  equipment: z.array(Equipment).describe('The needs of a job that it is fitted for.'),
  active: z.boolean(),
});
export type Vehicle = z.infer<typeof Vehicle>;

export const ProviderLink = z.object({
  assistanceOrgId: Id,
  assistanceName: z.string(),
  assistanceTaxId: z.string(),
  assistancePhone: z.string(),
  providerOrgId: Id,
  providerName: z.string(),
  providerPhone: z.string(),
  active: z.boolean(),
});
export type ProviderLink = z.infer<typeof ProviderLink>;

/** Two plates are the same when they differ only in case, spaces and dashes. */
export const plateKey = (plate: string): string => plate.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

export const Licence = z.object({ licenceNumber: optionalText(20), licenceTown: optionalText(80) }).partial();

export const Plate = text(20).refine((plate) => plateKey(plate) !== '', because('required'));
