import { addMs, DAY, type Instant, wallClock } from '@taxi/domain/common/time';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import type { Job } from '@taxi/domain/jobs/model';
import { JobStatus } from '@taxi/domain/jobs/status';

export const NOBODY = 'none';

export interface Viewer {
  id: string;
  isOperator: boolean;
  nameOf: (memberId: string | null) => string;
}

const dayOf = (job: Job, at = job.scheduledAt) => wallClock(at, pickupTimeZone(job)).date;

/** What a job has for each filter, as the URL writes it. */
export const FILTERS = {
  status: (job) => job.status,
  day: (job) => dayOf(job),
  with: (job, { isOperator }) =>
    isOperator ? job.providerOrgId : (job.assistanceOrgId ?? job.customerId ?? NOBODY),
  driver: (job) => job.driverId ?? job.pencilledDriverId ?? NOBODY,
  owner: (job) => job.ownerId ?? NOBODY,
} satisfies Record<string, (job: Job, viewer: Viewer) => string>;
export type FilterName = keyof typeof FILTERS;
export const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

export const TEXTS = {
  pickup: (job) => job.pickupAddress,
  destination: (job) => job.destAddress,
  case: (job) => job.caseRef,
  with: (job, { isOperator }) => (isOperator ? job.providerName : job.customerName),
  driver: (job, { nameOf }) => job.driverName ?? nameOf(job.pencilledDriverId),
  owner: (job, { nameOf }) => nameOf(job.ownerId),
} satisfies Record<string, (job: Job, viewer: Viewer) => string>;

export const COLUMNS = [
  'time',
  'attention',
  'status',
  'pickup',
  'destination',
  'case',
  'with',
  'driver',
  'owner',
] as const;
export type ColumnName = (typeof COLUMNS)[number];

/** The URL's parameters. `sort` names a column, after a minus sign for the other way round. */
export type TableView = Partial<Record<FilterName | 'sort', string>>;

export const readSort = (sort = '') => ({
  column: COLUMNS.find((name) => name === sort.replace(/^-/, '')) ?? 'attention',
  isReversed: sort.startsWith('-'),
});

/** `today`, `tomorrow` and `me` keep their meaning in a bookmark. */
export function filterJobs(jobs: Job[], view: TableView, viewer: Viewer, now: Instant): Job[] {
  function meaningOf(value: string, job: Job) {
    if (value === 'today') return dayOf(job, now);
    if (value === 'tomorrow') return addMs(`${dayOf(job, now)}T00:00:00.000Z`, DAY).slice(0, 10);
    return value === 'me' ? viewer.id : value;
  }
  return jobs.filter((job) =>
    FILTER_NAMES.every((name) => !view[name] || FILTERS[name](job, viewer) === meaningOf(view[name], job)),
  );
}

const collator = new Intl.Collator('es', { numeric: true });

/** `urgentIds` has the most urgent first. Equals go by time, and an empty cell goes last either way. */
export function sortJobs(jobs: Job[], sort: string | undefined, viewer: Viewer, urgentIds: string[]): Job[] {
  const { column, isReversed } = readSort(sort);
  const sign = isReversed ? -1 : 1;
  const ranks = new Map(urgentIds.map((id, rank) => [id, rank]));
  function keyOf(job: Job) {
    if (column === 'time') return { rank: sign * Date.parse(job.scheduledAt), text: '' };
    if (column === 'attention') return { rank: sign * (ranks.get(job.id) ?? ranks.size), text: '' };
    if (column === 'status') return { rank: sign * JobStatus.options.indexOf(job.status), text: '' };
    const text = TEXTS[column](job, viewer);
    return { rank: Number(text === ''), text };
  }
  return jobs
    .map((job) => ({ job, ...keyOf(job), time: job.scheduledAt + job.id }))
    .sort((a, b) => a.rank - b.rank || sign * collator.compare(a.text, b.text) || (a.time < b.time ? -1 : 1))
    .map(({ job }) => job);
}
