import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Executor } from '../../db/database';
import { selectCustomers } from './customers';
import { invoiceOf, selectInvoices } from './invoices';

/** An organisation's part of the accounts, for its export. */
export async function accountRecords(executor: Executor, admin: Actor) {
  return {
    customers: await selectCustomers(executor, admin.orgId).execute(),
    invoices: (await selectInvoices(executor, admin).execute()).map(invoiceOf),
    agreedTariffs: await executor.sql
      .selectFrom('agreedTariffs')
      .selectAll()
      .where(partyFields(admin).own, '=', admin.orgId)
      .execute(),
    driverShares: await executor.sql
      .selectFrom('driverShares')
      .innerJoin('members', 'members.id', 'driverId')
      .select(['driverId', 'fromMonth', 'percent'])
      .where('orgId', '=', admin.orgId)
      .execute(),
  };
}

/** The PDFs of its invoices in base64, read one at a time. */
export async function* invoiceFiles(executor: Executor, admin: Actor) {
  for (const { id, hasPdf } of await selectInvoices(executor, admin).execute()) {
    const stored = executor.sql.selectFrom('invoiceFiles').select('pdf').where('invoiceId', '=', id);
    const file = hasPdf && (await stored.executeTakeFirst());
    if (file) yield { invoiceId: id, pdf: file.pdf.toString('base64') };
  }
}
