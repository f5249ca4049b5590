import { crc32 } from 'node:zlib';
import { payerOf } from '@taxi/domain/billing/charge';
import { type Entry, isAdjustment } from '@taxi/domain/billing/ledger';
import type { Parties } from '@taxi/domain/billing/line-facts';
import type { Month } from '@taxi/domain/billing/month';
import {
  type Account,
  addTotals,
  type StatementLine,
  type StatementSummary,
  totalsOf,
} from '@taxi/domain/billing/statement';
import type { Scope } from './scope';

export const accountKey = (account: Pick<Account, 'providerOrgId' | 'assistanceOrgId' | 'customerId'>) =>
  `${account.providerOrgId} ${payerOf(account)}`;

interface Group extends Pick<Account, 'pending' | 'disputed' | 'totals'> {
  /** The line whose names and tax IDs head the account: the latest charge, or failing that an adjustment. */
  heading: StatementLine;
  parties: Partial<Parties>;
}

const rankOf = (line: StatementLine) => `${Number(!isAdjustment(line))}${line.at}`;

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

/** Gathers a month's lines into an account for each provider and payer. It adds as it goes, so finishing is quick. */
export function createSummariser(month: Month, closedThrough: Map<string, Month>) {
  const groups = new Map<string, Group>();
  const revision = createRevision();
  const hasClosed = (providerOrgId: string) => (closedThrough.get(providerOrgId) ?? '') >= month;

  function accountOf({ heading, parties, ...sums }: Group): Account {
    const { providerOrgId, assistanceOrgId, customerId } = heading;
    const { providerName = '', providerTaxId = '', customerName = '', customerTaxId = '' } = parties;
    return {
      providerOrgId,
      providerName,
      providerTaxId,
      assistanceOrgId,
      customerId: assistanceOrgId ? null : customerId,
      customerName,
      customerTaxId,
      closed: hasClosed(providerOrgId),
      ...sums,
    };
  }

  return {
    add(line: StatementLine, parties: Partial<Parties>): void {
      const key = accountKey(line);
      const group = groups.get(key) ?? {
        heading: line,
        parties,
        pending: 0,
        disputed: 0,
        totals: totalsOf([]),
      };
      if (rankOf(line) > rankOf(group.heading)) Object.assign(group, { heading: line, parties });
      if (line.review === 'pending' || line.review === 'disputed') group[line.review] += 1;
      group.totals = addTotals([group.totals, totalsOf([line])]);
      groups.set(key, group);
      revision.add(line);
    },

    finish(scope: Scope): StatementSummary {
      const accounts = [...groups.values()]
        .map(accountOf)
        .sort((a, b) => b.totals.totalEur - a.totals.totalEur || accountKey(a).localeCompare(accountKey(b)));
      const closed =
        accounts.length > 0
          ? accounts.every((account) => account.closed)
          : hasClosed(scope.providerOrgId ?? '');
      const totals = addTotals(accounts.map((account) => account.totals));
      return { month, closed, revision: revision.value(), accounts, totals };
    },
  };
}
