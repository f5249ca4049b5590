import type { Customer } from '@taxi/domain/billing/customer';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields } from '@taxi/domain/common/refusals';
import type { Payer } from '@taxi/domain/jobs/changes/customer';
import { isLinked } from '../../core/organisations';
import type { Executor } from '../../db/database';
import { loadFirms } from './ledger-queries';

const FIELDS = [
  'id',
  'providerOrgId',
  'assistanceOrgId',
  'name',
  'taxId',
  'address',
  'email',
  'paymentDays',
  'active',
] as const;

export const selectCustomers = ({ sql }: Executor, providerOrgId: string) =>
  sql.selectFrom('customers').select(FIELDS).where('providerOrgId', '=', providerOrgId);

export const findCustomer = (executor: Executor, providerOrgId: string, id: string) =>
  selectCustomers(executor, providerOrgId).where('id', '=', id).executeTakeFirst();

/** For a body's `customerId`. */
export async function requireCustomer(
  executor: Executor,
  providerOrgId: string,
  id: string,
): Promise<Customer> {
  const customer = await findCustomer(executor, providerOrgId, id);
  if (!customer) throw badFields(fieldError('customerId', 'invalid'));
  return customer;
}

/** A customer that has become one with a company is billed as that company, for as long as they are linked. */
export async function payerFor(executor: Executor, customer: Customer): Promise<Payer> {
  const { id: customerId, assistanceOrgId, providerOrgId } = customer;
  const isCompany = assistanceOrgId !== null && (await isLinked(executor, assistanceOrgId, providerOrgId));
  const [company] = isCompany ? await loadFirms(executor, [assistanceOrgId]) : [];
  const { name, taxId } = company ?? customer;
  return { assistanceOrgId: company?.id ?? null, customerId, customerName: name, customerTaxId: taxId };
}
