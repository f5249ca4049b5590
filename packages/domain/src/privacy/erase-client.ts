import { type Act, changed, eventOf, type JobChange, valuesOf } from '../jobs/changes/change';
import { fieldNamed, fieldsWhere, pickFields } from '../jobs/fields';
import type { FieldChange, Job, JobEvent, JobRecord } from '../jobs/model';
import { queryWords } from '../jobs/search';
import { ERASED } from './erased';
import { MIN_NATIONAL_DIGITS, phoneDigits } from './phone';

type ClientDetails = Pick<Job, 'clientName' | 'clientPhone'>;

/** Notes can describe the client in any words, so they go whole, as does the name that was signed. */
const BLANKED = { notes: '', signedBy: ERASED };
/** Short words of a name, such as "de", say nothing about who it is. */
const MIN_NAME_LETTERS = 3;
const PARTICLES = ['del', 'las', 'los', 'van', 'von', 'der'];

const wordKey = (word: string) => queryWords(word).join();
const wordsOf = (text: string) => (text.match(/[\p{L}\p{M}]+/gu) ?? []).map(wordKey);

/** Takes the client's name and number out of a short text that must otherwise stay, such as a reason. */
export function withoutClient(text: string, { clientName, clientPhone }: ClientDetails): string {
  const names = wordsOf(clientName).filter(
    (name) => name.length >= MIN_NAME_LETTERS && !PARTICLES.includes(name),
  );
  const phoneEnding = phoneDigits(clientPhone).slice(-MIN_NATIONAL_DIGITS);
  return text
    .replace(/[\p{L}\p{M}]+/gu, (word) => (names.includes(wordKey(word)) ? ERASED : word))
    .replace(/\+?\d(?:[ ().-]{0,2}\d)+/g, (number) =>
      phoneDigits(number).includes(phoneEnding) ? ERASED : number,
    );
}

const reasonWithoutClient = (reason: string | null, client: ClientDetails) =>
  reason && withoutClient(reason, client);

const ERASED_FIELDS = fieldsWhere(({ personal }) => personal === 'identity' || personal === 'detail');
const MENTIONS = fieldsWhere(({ personal }) => personal === 'mention');

export function eraseClient(act: Act, job: JobRecord): JobChange {
  const phonedThemselves =
    job.assistanceOrgId === null && wordsOf(job.customerName).join() === wordsOf(job.clientName).join();
  const patch = {
    ...pickFields({ clientName: ERASED }, ERASED_FIELDS),
    ...Object.fromEntries(
      MENTIONS.map((name) => [name, reasonWithoutClient(job[name] as string | null, job)]),
    ),
    customerName: phonedThemselves ? ERASED : job.customerName,
    completion: job.completion && { ...job.completion, ...BLANKED },
  };
  return changed(act, job, patch, eventOf(act, 'erasure'));
}

const blankedChange = (change: FieldChange): FieldChange =>
  change.field in BLANKED || fieldNamed(change.field)?.personal === 'detail'
    ? { ...change, from: null, to: null }
    : change;

/** The parts of an event that can hold a copy of the client's details, without them. */
export function eventWithoutClient(event: JobEvent, client: ClientDetails) {
  const { fromValue, toValue, details } = event;
  const changes = details?.changes?.map(blankedChange);
  const [report, replaced] = [details?.report, details?.replaced].map(
    (kept) =>
      kept && {
        ...kept,
        signature: undefined,
        completion: kept.completion && { ...kept.completion, ...BLANKED },
      },
  );
  const values =
    event.type === 'completion_edit' && changes
      ? {
          fromValue: JSON.stringify(valuesOf(changes, 'from')),
          toValue: JSON.stringify(valuesOf(changes, 'to')),
        }
      : { fromValue, toValue };
  const place = event.type === 'pickup_suggestion' ? { lat: null, lng: null } : {};
  return {
    ...values,
    ...place,
    reason: reasonWithoutClient(event.reason, client),
    details: details && { ...details, changes, report, replaced },
  };
}
