import { crc32 } from 'node:zlib';
import type { Entry } from '@taxi/domain/billing/ledger';
import type { Month } from '@taxi/domain/billing/month';
import {
  type Account,
  type BilledJob,
  type StatementLine,
  type StatementSummary,
  totalsOf,
} from '@taxi/domain/billing/statement';
import type { Scope } from './scope';

export const accountKey = ({
  providerOrgId,
  assistanceOrgId,
}: Pick<Account, 'providerOrgId' | 'assistanceOrgId'>) => `${providerOrgId} ${assistanceOrgId}`;

/** A checksum of entries that does not depend on the order in which they are added. */
export function createRevision() {
  let count = 0;
  let sum = 0;
  return {
    add({ id, fareEur, tollsEur }: Pick<Entry, 'id' | 'fareEur' | 'tollsEur'>) {
      count += 1;
      sum += crc32(`${id} ${fareEur} ${tollsEur}`);
    },
    value: () => `${count}-${sum.toString(36)}`,
  };
}

/** Gathers a month's lines into an account for each provider and company. */
export function createSummariser(month: Month, closedThrough: Map<string, Month>) {
  const groups = new Map<string, { latestJob: BilledJob; lines: StatementLine[] }>();
  const revision = createRevision();
  const hasClosed = (providerOrgId: string) => (closedThrough.get(providerOrgId) ?? '') >= month;

  function accountOf({ latestJob: job, lines }: { latestJob: BilledJob; lines: StatementLine[] }): Account {
    const isPhoneIn = job.assistanceOrgId === null;
    return {
      providerOrgId: job.providerOrgId,
      providerName: job.providerName,
      providerTaxId: job.providerTaxId,
      assistanceOrgId: job.assistanceOrgId,
      customerName: isPhoneIn ? '' : job.customerName,
      customerTaxId: isPhoneIn ? '' : job.customerTaxId,
      closed: hasClosed(job.providerOrgId),
      pending: lines.filter(({ review }) => review === 'pending').length,
      disputed: lines.filter(({ review }) => review === 'disputed').length,
      totals: totalsOf(lines),
    };
  }

  return {
    add(line: StatementLine, job: BilledJob): void {
      const key = accountKey(line);
      const group = groups.get(key) ?? { latestJob: job, lines: [] };
      if (job.statusAt > group.latestJob.statusAt) group.latestJob = job;
      group.lines.push(line);
      groups.set(key, group);
      revision.add(line);
    },

    finish({ actor, counterpart }: Scope): StatementSummary {
      const accounts = [...groups.values()]
        .map(accountOf)
        .sort((a, b) => b.totals.totalEur - a.totals.totalEur || accountKey(a).localeCompare(accountKey(b)));
      const closed =
        accounts.length > 0
          ? accounts.every((account) => account.closed)
          : hasClosed(actor.orgId) || hasClosed(counterpart ?? '');
      const totals = totalsOf([...groups.values()].flatMap(({ lines }) => lines));
      return { month, closed, revision: revision.value(), accounts, totals };
    },
  };
}
