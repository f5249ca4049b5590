// A provider with no account cannot close a month or read a statement, so the server closes it and mails it.
import { statementsApi } from '@taxi/domain/api/billing';
import type { Month } from '@taxi/domain/billing/month';
import { enforce, found } from '@taxi/domain/common/refusals';
import { addMs, SECOND } from '@taxi/domain/common/time';
import type { Provider } from '@taxi/domain/directory/provider';
import type { MailDelivery } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { selectMembers } from '../../core/organisations';
import { loadProfile, loadProvider } from '../../core/providers';
import { bulkWrite } from '../../db/bulk-write';
import { SETTLED_AFTER_MS } from './charge-indexes';
import { closeMonth } from './closing';
import { spendStatementMail, statementMail } from './mail-statement';

interface ProviderMonth {
  companyId: string;
  providerOrgId: string;
  month: Month;
}

/** Those that have had a job, and have not closed the last month that had ended at `$1`. */
const SELECT_DUE = `select listed_by as "companyId", id as "providerOrgId", month
  from organisations cross join to_char(($1::timestamptz at time zone time_zone) - interval '1 month', 'YYYY-MM') as month
  where listed_by is not null
    and not exists (select from closed_months where provider_org_id = organisations.id and closed_through >= month)
    and (select true from jobs where provider_org_id = organisations.id and stage = 'done' limit 1)`;

export function registerProviderMonths(context: Context): void {
  const { api, db, background, clock, idempotently, mailer, organisations, tasks } = context;

  async function mail(
    companyId: string,
    provider: Pick<Provider, 'providerOrgId' | 'language' | 'email'>,
    month: Month,
    replyTo: string | undefined,
  ) {
    const { providerOrgId, language, email } = provider;
    const sender = found(await organisations.get(companyId)).name;
    const content = await statementMail(db, { providerOrgId, payerIds: [companyId] }, month, {
      sender,
      language,
    });
    return mailer.deliver({ ...content, to: email, replyTo });
  }

  const mailTask = tasks.define(
    'provider_month',
    async ({ companyId, providerOrgId, month }: ProviderMonth) => {
      // One that has left the directory is still owed its last month.
      const provider = { providerOrgId, ...(await loadProfile(db, providerOrgId)) };
      if (provider.email === '') return undefined;
      const admin = await selectMembers(db)
        .where((member) => member.and({ orgId: companyId, isAdmin: true, active: true }))
        .orderBy('id')
        .executeTakeFirst();
      await mail(companyId, provider, month, admin?.email);
      return undefined;
    },
  );

  background.addChore("close providers' months", async () => {
    const now = clock.now();
    const due = await db.prepared<ProviderMonth>(SELECT_DUE, [addMs(now, -SETTLED_AFTER_MS)]);
    for (const [place, one] of due.entries()) {
      // A second apart, which relays take and nobody else notices.
      const runAt = addMs(now, place * SECOND);
      await closeMonth(db, {
        ...one,
        now,
        onClosed: (tx, months) =>
          tasks.enqueue(tx, ...months.map((month) => mailTask({ ...one, month }, { runAt }))),
      });
    }
  });

  api.handle(
    statementsApi.mailToProvider,
    (call) => {
      const { actor, params, body, request } = call;
      return idempotently<MailDelivery, { delivery: MailDelivery }>(request, actor.id, {
        async run(receipt) {
          const provider = found(await loadProvider(db, actor.orgId, params.id));
          enforce(provider.hasAccount ? 'forbidden' : null);
          await spendStatementMail(db, call, provider.email);
          const sender = await selectMembers(db).where('id', '=', actor.id).executeTakeFirst();
          const delivery = await mail(actor.orgId, provider, body.month, sender?.email);
          if (receipt) await bulkWrite(db, [receipt(delivery)]);
          return { delivery };
        },
        replay: (delivery) => ({ delivery }),
      });
    },
    { isVisible: async ({ orgId }, id) => Boolean(await loadProvider(db, orgId, id)) },
  );
}
