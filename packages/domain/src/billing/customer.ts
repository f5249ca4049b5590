import { z } from 'zod';
import { Email, Id, optionalText, text } from '../common/fields';
import type { ProviderLink } from '../orgs/model';

export const MAX_CUSTOMERS = 5000;
/** Spanish law's term where none is agreed. */
export const USUAL_PAYMENT_DAYS = 30;

export const CustomerDetails = z.object({
  name: text(200),
  taxId: optionalText(40),
  address: optionalText(500),
  email: z.union([optionalText(0), Email]).describe('Where its statement is mailed.'),
  paymentDays: z.int().min(0).max(365).describe('From an invoice to its due date.'),
});

/** Someone whom a provider bills, and who orders by phone. */
export const Customer = CustomerDetails.extend({
  id: Id,
  providerOrgId: Id,
  assistanceOrgId: Id.nullable().describe('The linked company that it has become one with.'),
  active: z.boolean().describe('False keeps it out of the pickers.'),
});
export type Customer = z.infer<typeof Customer>;

/** Whose tariff and statement a customer's jobs take. */
export const billedTo = ({ id, assistanceOrgId }: Pick<Customer, 'id' | 'assistanceOrgId'>) => ({
  assistanceOrgId,
  customerId: assistanceOrgId ? null : id,
});

/** Two tax IDs are the same when they differ only in case, punctuation and Spain's prefix. */
export const taxIdKey = (taxId: string): string =>
  taxId
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/^ES(?=.{9}$)/, '');

/** A reason to ask the provider, and no proof: a company types its own name and tax ID. */
export const isLikelySame = (
  { name, taxId }: Pick<Customer, 'name' | 'taxId'>,
  link: Pick<ProviderLink, 'assistanceName' | 'assistanceTaxId'>,
): boolean =>
  taxId === ''
    ? name.toLowerCase() === link.assistanceName.toLowerCase()
    : taxIdKey(taxId) === taxIdKey(link.assistanceTaxId);
