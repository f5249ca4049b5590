import type { Job, JobRecord } from '../model';
import { type Act, changed, eventOf, type JobChange } from './change';

/** Who a phone-in job is billed to. */
export type Payer = Pick<Job, 'assistanceOrgId' | 'customerId' | 'customerName' | 'customerTaxId'>;

/** The name that was typed before is not kept, as it may be the client's own. */
export const giveToCustomer = (act: Act, job: JobRecord, fields: Payer & Pick<Job, 'tariff'>): JobChange =>
  changed(act, job, fields, eventOf(act, 'customer', { toValue: fields.customerName }));
