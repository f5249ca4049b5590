import { fieldNamed, fieldsWhere, pickFields } from '../jobs/fields';
import type { FieldChange, Job, JobEvent, JobRecord } from '../jobs/model';
import { ERASED } from './erased';

export type Client = Pick<Job, 'clientName' | 'clientPhone'>;

/** Notes can describe the client in any words, so they go whole, as does the name that was signed. */
const BLANKED = { notes: '', signedBy: ERASED };
/** Short words of a name, such as "de", say nothing about who it is. */
const MIN_NAME_LETTERS = 3;
const PARTICLES = ['del', 'las', 'los', 'van', 'von', 'der'];
/** A number in a text is the client's when it shares this many digits in a row with their phone. */
const TELLING_DIGITS = 7;

const WORDS = /[\p{L}\p{M}]+/gu;
const wordKey = (word: string) => word.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
const wordsOf = (text: string) => (text.match(WORDS) ?? []).map(wordKey);
const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Takes the client's name and number out of a short text that must otherwise stay, such as a reason. */
export function withoutClient(text: string, { clientName, clientPhone }: Client): string {
  const names = wordsOf(clientName).filter(
    (name) => name.length >= MIN_NAME_LETTERS && !PARTICLES.includes(name),
  );
  const phone = digitsOf(clientPhone);
  const runs = Array.from({ length: phone.length - TELLING_DIGITS + 1 }, (_, start) =>
    phone.slice(start, start + TELLING_DIGITS),
  );
  return text
    .replace(WORDS, (word) => (names.includes(wordKey(word)) ? ERASED : word))
    .replace(/\+?\d(?:[ ().-]{0,2}\d)+/g, (number) =>
      runs.some((run) => digitsOf(number).includes(run)) ? ERASED : number,
    );
}

const ERASED_FIELDS = fieldsWhere(({ personal }) => personal === 'identity' || personal === 'detail');
const MENTIONS = fieldsWhere(({ personal }) => personal === 'mention');

export const completionWithoutClient = <Figures extends object>(completion: Figures): Figures => ({
  ...completion,
  ...BLANKED,
});

/** The fields of a job that tell of its client, without them. */
export function fieldsWithoutClient(job: Job, client: Client = job): Partial<JobRecord> {
  const phonedThemselves =
    job.assistanceOrgId === null && wordsOf(job.customerName).join() === wordsOf(job.clientName).join();
  const mentions = Object.entries(pickFields(job, MENTIONS)).map(
    ([name, text]) => [name, typeof text === 'string' ? withoutClient(text, client) : text] as const,
  );
  return {
    ...pickFields({ clientName: ERASED }, ERASED_FIELDS),
    ...Object.fromEntries(mentions),
    customerName: phonedThemselves ? ERASED : job.customerName,
    completion: job.completion && completionWithoutClient(job.completion),
  };
}

export const blanked = (change: FieldChange): FieldChange => ({ ...change, from: null, to: null });

const tellsOfClient = ({ field }: FieldChange) =>
  field in BLANKED || fieldNamed(field)?.personal === 'detail';

const valuesText = (changes: FieldChange[], side: 'from' | 'to') =>
  JSON.stringify(Object.fromEntries(changes.map((change) => [change.field, change[side]])));

export function eventWithoutClient<Event extends Omit<JobEvent, 'id' | 'jobId'>>(
  event: Event,
  client: Client,
): Event {
  const { type, reason, details } = event;
  const changes = details?.changes?.map((change) => (tellsOfClient(change) ? blanked(change) : change));
  const [report, replaced] = [details?.report, details?.replaced].map(
    (kept) =>
      kept && {
        ...kept,
        signature: undefined,
        completion: kept.completion && completionWithoutClient(kept.completion),
      },
  );
  return {
    ...event,
    ...(type === 'completion_edit' &&
      changes && { fromValue: valuesText(changes, 'from'), toValue: valuesText(changes, 'to') }),
    ...(type === 'pickup_suggestion' && { lat: null, lng: null }),
    reason: reason && withoutClient(reason, client),
    details: details && { ...details, changes, report, replaced },
  };
}
