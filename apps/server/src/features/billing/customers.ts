import type { Customer } from '@taxi/domain/billing/customer';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields } from '@taxi/domain/common/refusals';
import type { Executor } from '../../db/database';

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
