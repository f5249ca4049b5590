import type { JobChange } from '@taxi/domain/jobs/changes/change';
import type { Job } from '@taxi/domain/jobs/model';
import { SEARCHED_FIELDS, searchTerms } from '@taxi/domain/jobs/search';
import type { Rows } from '../../db/bulk-write';
import type { Consequences } from '../../core/jobs/store';

/** Each term begins with the end of its organisation's id, so a search reads only that part of the index. */
const lexeme = (orgId: string, term: string) => `'${orgId.slice(-4)}${term}'`;

export function searchRows(job: Job): Rows {
  const orgIds = job.assistanceOrgId ? [job.providerOrgId, job.assistanceOrgId] : [job.providerOrgId];
  const terms = searchTerms(job).flatMap((term) => orgIds.map((orgId) => lexeme(orgId, term)));
  return { jobSearch: [{ jobId: job.id, terms: terms.join(' ') }] };
}

export function indexForSearch({ before, after }: JobChange): Consequences | undefined {
  const isUnchanged =
    before &&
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
