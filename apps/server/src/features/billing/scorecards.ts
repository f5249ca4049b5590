import { EXPORT_TYPES } from '@taxi/domain/api/billing';
import { type Score, type ScorecardQuery, type Scorecards, scorecardsApi } from '@taxi/domain/api/scorecards';
import { overviewDays } from '@taxi/domain/billing/overview';
import { toEuros } from '@taxi/domain/common/money';
import { msBetween, SECOND } from '@taxi/domain/common/time';
import { cameOnTime, conductOf, type JudgedJob } from '@taxi/domain/directory/record';
import type { Actor } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { languageOf, sendFile } from '../../http/files';
import { tableCsv } from './exports/csv';
import { scorecardsTable } from './exports/scorecards';
import { sheetOf, workbook } from './exports/workbook';
import { loadFirms } from './ledger-queries';
import { median, spanOf } from './overview';
import { type Count, countCharges, countStatement, type Fact, requestsIn } from './overview-facts';
import { scopeOf } from './scope';

class Tally {
  private readonly conduct = { taken: 0, rejected: 0, ignored: 0, dropped: 0 };
  private readonly counts = { arrived: 0, onTime: 0, calledOff: 0, rides: 0, disputes: 0 };
  private readonly acceptSeconds: number[] = [];
  private metres = 0;
  private cents = 0;

  addRequest(job: JudgedJob): void {
    const conduct = conductOf(job);
    if (conduct) this.conduct[conduct] += 1;
    if (conduct === 'taken' && job.status === 'cancelled') this.counts.calledOff += 1;
    if (job.acceptedAt)
      this.acceptSeconds.push(Math.max(0, msBetween(job.createdAt, job.acceptedAt) / SECOND));
    if (job.onSiteAt) this.counts.arrived += 1;
    if (cameOnTime(job)) this.counts.onTime += 1;
  }

  addCharge({ isRide, rideCents = 0, distanceKm, disputes = 0 }: Fact): void {
    if (isRide) this.counts.rides += 1;
    this.counts.disputes += disputes;
    this.metres += Math.round((distanceKm ?? 0) * 1000);
    this.cents += rideCents;
  }

  score(): Score {
    const { taken, rejected, ignored, dropped } = this.conduct;
    const answered = taken + dropped + rejected;
    return {
      offered: answered + ignored,
      answered,
      rejected,
      ignored,
      dropped,
      acceptSeconds: median(this.acceptSeconds),
      ...this.counts,
      distanceKm: this.metres / 1000,
      fareEur: toEuros(this.cents),
      costPerKmEur: this.metres > 0 ? toEuros(Math.round((this.cents * 1000) / this.metres)) : null,
    };
  }
}

async function readScorecards(executor: Executor, actor: Actor, query: ScorecardQuery): Promise<Scorecards> {
  const days = new Set(overviewDays(query));
  const totals = new Tally();
  const byProvider = new Map<string, Tally>();
  function talliesOf(providerOrgId: string, day: string): Tally[] {
    if (!days.has(day)) return [];
    const own = byProvider.get(providerOrgId) ?? new Tally();
    byProvider.set(providerOrgId, own);
    return [own, totals];
  }

  const scope = await scopeOf(executor, actor, query.with);
  const span = spanOf([...days]);
  for await (const jobs of requestsIn(executor, scope, span))
    for (const job of jobs) talliesOf(job.providerOrgId, job.day).forEach((tally) => tally.addRequest(job));
  const count: Count = ({ providerOrgId }, fact) =>
    talliesOf(providerOrgId, fact.day).forEach((tally) => tally.addCharge(fact));
  await (query.month
    ? countStatement(executor, scope, query.month, count)
    : countCharges(executor, scope, span, count));

  const names = new Map(
    (await loadFirms(executor, [...byProvider.keys()])).map(({ id, name }) => [id, name]),
  );
  return {
    totals: totals.score(),
    providers: [...byProvider]
      .map(([providerOrgId, tally]) => ({
        providerOrgId,
        name: names.get(providerOrgId) ?? '',
        ...tally.score(),
      }))
      .sort((a, b) => b.offered - a.offered || a.name.localeCompare(b.name)),
  };
}

export function registerScorecards({ api, db }: Context): void {
  api.handle(scorecardsApi.get, async (call) => {
    const { format, month, from = '', to = '' } = call.query;
    const scorecards = await readScorecards(db, call.actor, call.query);
    if (format === 'json') return scorecards;

    const language = await languageOf(db, call);
    const table = scorecardsTable(scorecards, language);
    return sendFile(
      call.reply,
      {
        name: [table.name, ...(month ? [month] : [from, to])],
        extension: format,
        type: EXPORT_TYPES[format],
      },
      format === 'csv' ? tableCsv(table, language) : workbook([sheetOf(table)]),
    );
  });
}
