import type { JobChange } from '@taxi/domain/jobs/changes/change';
import type { Job, JobRecord } from '@taxi/domain/jobs/model';
import { SEARCHED_FIELDS, searchTerms } from '@taxi/domain/jobs/search';
import { providerCopy, providerKnowsClient } from '@taxi/domain/privacy/provider-copy';
import type { Rows } from '../../db/bulk-write';
import type { Consequences } from '../../core/jobs/store';

/** Each term begins with the end of its organisation's id, so a search reads only that part of the index. */
const lexeme = (orgId: string, term: string) => `'${orgId.slice(-4)}${term}'`;

export function searchRows(job: JobRecord): Rows {
  const all = searchTerms(job);
  const copy: Job = providerCopy(job, job);
  const terms = (copy === job ? all : searchTerms(copy)).map((term) => lexeme(job.providerOrgId, term));
  const { assistanceOrgId } = job;
  if (assistanceOrgId) terms.push(...all.map((term) => lexeme(assistanceOrgId, term)));
  return { jobSearch: [{ jobId: job.id, terms: terms.join(' ') }] };
}

export function indexForSearch({ before, after }: JobChange): Consequences | undefined {
  const isUnchanged =
    before &&
    providerKnowsClient(before) === providerKnowsClient(after) &&
    SEARCHED_FIELDS.every((field) => before[field] === after[field]) &&
    before.customerName === after.customerName;
  return isUnchanged ? undefined : { rows: searchRows(after) };
}

/** The words hold only letters and digits, so they cannot be read as operators. */
export const searchQuery = (orgId: string, words: string[]): string =>
  words.map((word) => `${lexeme(orgId, word)}:*`).join(' & ');

const TELLING_LENGTH = 4;

/** A short word begins so many terms that looking it up costs more than checking it afterwards. */
export function tellingWords(words: string[]): string[] {
  const long = words.filter((word) => word.length >= TELLING_LENGTH);
  return long.length > 0 ? long : words;
}
