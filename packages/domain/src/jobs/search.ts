import { afterCountryCode, phoneNumbers } from '../common/phone';
import type { Job } from './model';

const MAX_TERM_LENGTH = 40;
const MAX_PIECES = 8;
const MAX_QUERY_WORDS = 8;
const MIN_PHONE_DIGITS = 3;

const fold = (text: string) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const piecesOf = (text: string) => fold(text).match(/\p{L}+|\p{N}+/gu) ?? [];
const termOf = (pieces: string[]) => Array.from(pieces.join('')).slice(0, MAX_TERM_LENGTH).join('');

/** `EXP-27-0042` can be found from `exp`, `27`, `0042` and `42`. */
function tailsOf(text: string): string[] {
  const pieces = piecesOf(text);
  const tails = pieces.slice(0, MAX_PIECES).map((_, start) => termOf(pieces.slice(start)));
  return [...tails, ...tails.map((tail) => tail.replace(/^0+/, ''))];
}

const endingsOf = (digits: string) =>
  Array.from({ length: digits.length - MIN_PHONE_DIGITS + 1 }, (_, start) => digits.slice(start));

/** Each number is found by any run of its digits, as typed, as dialled from abroad or as dialled at home. */
const phoneTerms = (typed: string): string[] => [
  ...endingsOf(typed.replace(/\D/g, '')),
  ...phoneNumbers(typed).flatMap(({ international, national }) => [
    ...endingsOf(international?.slice(1) ?? national),
    ...(international?.startsWith('+34') ? [] : [`0${national}`]),
  ]),
];

export const SEARCHED_FIELDS = [
  'caseRef',
  'clientName',
  'clientPhone',
  'vehiclePlate',
  'pickupAddress',
  'destAddress',
  'stops',
] as const;

/** A job matches when every word of the query begins one of these. */
export function searchTerms(
  job: Pick<Job, (typeof SEARCHED_FIELDS)[number] | 'assistanceOrgId' | 'customerName'>,
): string[] {
  const prose = [
    job.clientName,
    job.pickupAddress,
    job.destAddress,
    ...(job.stops ?? []).map(({ address }) => address),
    job.assistanceOrgId ? '' : job.customerName,
  ];
  const terms = [
    ...[job.caseRef, job.vehiclePlate ?? '', job.clientPhone, ...prose.join(' ').split(/\s+/)].flatMap(
      tailsOf,
    ),
    ...phoneTerms(job.clientPhone),
  ];
  return [...new Set(terms)].filter(Boolean);
}

const SPACED_NUMBER = /^[\d\s().+-]+$/;

export function queryWords(query: string): string[] {
  if (SPACED_NUMBER.test(query)) {
    // A phone may have been saved without the country's prefix.
    const national = afterCountryCode(query) ?? '';
    const digits = termOf(national.length >= MIN_PHONE_DIGITS ? [national] : piecesOf(query));
    return digits ? [digits] : [];
  }
  const words = query.split(/\s+/).map((word) => termOf(piecesOf(word)));
  return [...new Set(words)].filter(Boolean).slice(0, MAX_QUERY_WORDS);
}
