import { quoteJob } from '../billing/fare';
import { describeFare } from '../billing/fare-text';
import { PRINT_FORMAT, printInstant } from '../billing/print-format';
import { splitFare } from '../billing/split';
import { vatPercentOf } from '../billing/vat';
import type { Language } from '../common/fields';
import { toCents, toEuros } from '../common/money';
import { type Instant, wallClock } from '../common/time';
import type { Job } from '../jobs/model';
import { stopsOf } from '../jobs/stops';
import { SHEET_WORDS } from './words';

export type SheetJob = Job & { signature?: string | null };

export interface SheetField {
  label: string;
  /** Empty leaves a blank to fill in by hand. */
  value: string;
  /** Its share of the row's width. */
  span: number;
  strong?: boolean;
}

export interface SheetSection {
  title: string;
  rows: SheetField[][];
}

export interface SumRow {
  label: string;
  working: string;
  amount: string;
}

/** All that a route sheet says, in order. The HTML and the PDF only draw it. */
export interface RouteSheet {
  title: string;
  providerName: string;
  caseRef: { label: string; value: string };
  sections: SheetSection[];
  /** The last row is the total; there are none without a tariff, or before completion. */
  sum: { title: string; rows: SumRow[] };
  signature: { title: string; path: string | null; name: string };
  notes: { title: string; text: string }[];
  /** In points: long notes get smaller to stay on the page. */
  noteSize: number;
  footer: { text: string; jobId: string };
}

/** A sheet exists from `assigned` on, whatever became of the job afterwards. */
export const hasRouteSheet = (job: Pick<Job, 'assignedAt'>): boolean => job.assignedAt !== null;

const CHARACTERS_PER_LINE = 110;
const ROOMY_NOTE_LINES = 9;
const NO_VALUE = '—';
const field = (label: string, value: string | null, span = 1): SheetField => ({
  label,
  value: value ?? '',
  span,
});
const strong = (plain: SheetField): SheetField => ({ ...plain, strong: true });

function requestSections(job: Job, language: Language): SheetSection[] {
  const words = SHEET_WORDS[language];
  const { euros, km } = PRINT_FORMAT[language];
  const time = (label: string, at: Instant | null | undefined) =>
    field(label, at ? printInstant(at, job.timeZone) : '');
  // Side by side, so that four of them still leave the sheet on one page.
  const stops = stopsOf(job).map(({ index, address, reachedAt }) =>
    field(
      `${words.stop} ${index + 1}${reachedAt ? ` · ${wallClock(reachedAt, job.timeZone).time}` : ''}`,
      address,
    ),
  );
  const licence = [job.licenceNumber, job.licenceTown].filter(Boolean).join(' · ');
  const booked = job.writtenAfterwards
    ? time(words.writtenAfterwards, job.completion?.enteredAt ?? null)
    : time(words.bookedAt, job.createdAt);
  const needs = job.needs.map((need) => words.need[need]).join(', ');
  const caps = [job.capEur !== null && euros(job.capEur), job.capKm !== null && km(job.capKm)];
  const cap = caps.filter(Boolean).join(' · ');
  const extras = [field(words.needs, needs || NO_VALUE, 4), field(words.cap, cap || NO_VALUE)];

  return [
    {
      title: words.parties,
      rows: [
        [
          field(words.provider, job.providerName, 2),
          field(words.licence, licence, 2),
          field(words.taxId, job.providerTaxId),
        ],
        [
          field(words.customer, job.customerName, 2),
          { ...booked, span: 2 },
          field(words.taxId, job.customerTaxId),
        ],
      ],
    },
    {
      title: words.service,
      rows: [
        [
          field(words.client, job.clientName, 2),
          field(words.phone, job.clientPhone, 2),
          field(words.passengers, String(job.passengers)),
        ],
        [
          field(words.driver, job.driverName, 2),
          field(words.vehicle, job.vehicleModel, 2),
          strong(field(words.plate, job.vehiclePlate)),
        ],
        ...(needs || cap ? [extras] : []),
      ],
    },
    {
      title: words.route,
      rows: [
        [field(words.pickup, job.pickupAddress)],
        ...(stops.length > 0 ? [stops] : []),
        [field(job.destProvisional ? words.provisionalDestination : words.destination, job.destAddress)],
        [
          time(words.scheduledAt, job.scheduledAt),
          time(words.enRouteAt, job.enRouteAt),
          time(words.onSiteAt, job.onSiteAt),
          time(words.boardedAt, job.boardedAt),
          time(words.dropoffAt, job.completion?.dropoffAt),
        ],
      ],
    },
  ];
}

function cancellationSection(job: Job, language: Language): SheetSection {
  const words = SHEET_WORDS[language];
  const charge = PRINT_FORMAT[language].euros(job.cancelChargeEur ?? 0);
  return {
    title: job.cancelOutcome ? words.outcome[job.cancelOutcome] : words.cancellation,
    rows: [
      [
        field(words.cancelledAt, printInstant(job.statusAt, job.timeZone)),
        field(words.reason, job.cancelReason, 3),
        strong(field(words.charge, charge)),
      ],
    ],
  };
}

/** The fixed price and who pays what, for a job that has either. */
function priceRows(job: Job, language: Language): SheetField[][] {
  const words = SHEET_WORDS[language];
  const { euros } = PRINT_FORMAT[language];
  const row = job.fixedPriceEur === null ? [] : [field(words.fixedPrice, euros(job.fixedPriceEur))];
  const { completion: done } = job;
  const split = done && splitFare(job, done);
  if (done && split?.clientEur)
    row.push(
      field(words.paidByCustomer, euros(toEuros(toCents(split.companyEur) + toCents(done.tollsEur)))),
      strong(field(words.paidByClient, euros(split.clientEur))),
    );
  return row.length > 0 ? [row] : [];
}

function completionSection(job: Job, language: Language): SheetSection {
  const words = SHEET_WORDS[language];
  const { euros, km, number } = PRINT_FORMAT[language];
  const done = job.completion;
  const estimated = done?.gpsEstimated ? ` (${words.estimated})` : '';
  return {
    title: words.completion,
    rows: [
      [
        field(words.distance, done && km(done.distanceKm), 2),
        field(
          words.gpsDistance,
          done && (done.gpsKm === null ? NO_VALUE : `${km(done.gpsKm)}${estimated}`),
          2,
        ),
        field(words.waiting, done && `${done.waitingMin} min`),
      ],
      [
        field(words.fare(number(vatPercentOf(job))), done && euros(done.fareEur), 2),
        field(words.tolls, done && euros(done.tollsEur), 2),
        strong(field(words.total, done && euros(toEuros(toCents(done.fareEur) + toCents(done.tollsEur))))),
      ],
      ...priceRows(job, language),
    ],
  };
}

function sumRows(job: Job, language: Language): SumRow[] {
  const quote = job.completion && quoteJob(job, job.completion);
  if (!quote) return [];
  const total = { label: SHEET_WORDS[language].tariffFare, working: '', amountEur: quote.fareEur };
  return [...describeFare(quote, language), total].map(({ label, working, amountEur }) => ({
    label,
    working,
    amount: PRINT_FORMAT[language].euros(amountEur),
  }));
}

export function routeSheetOf(job: SheetJob, language: Language): RouteSheet {
  const words = SHEET_WORDS[language];
  const outcome = job.status === 'cancelled' && !job.completion ? cancellationSection : completionSection;
  const notes = [
    { title: words.notes, text: job.notes },
    { title: words.completionNotes, text: job.completion?.notes ?? '' },
  ]
    .filter(({ text }) => text !== '')
    // A run of empty lines could fill a page.
    .map(({ title, text }) => ({ title, text: text.replace(/\n\s*\n/g, '\n\n') }));
  const noteLines = notes
    .flatMap(({ text }) => text.split('\n'))
    .reduce((count, line) => count + 1 + Math.floor(line.length / CHARACTERS_PER_LINE), 0);

  return {
    title: words.title,
    providerName: job.providerName,
    caseRef: { label: words.caseRef, value: job.caseRef },
    sections: [...requestSections(job, language), outcome(job, language)],
    sum: { title: words.sum, rows: sumRows(job, language) },
    signature: {
      title: words.signature,
      path: job.signature ?? null,
      name: `${words.signedBy}: ${job.completion?.signedBy ?? ''}`,
    },
    notes,
    noteSize: noteLines > ROOMY_NOTE_LINES ? 7.5 : 9.5,
    footer: { text: words.footer(job.timeZone), jobId: job.id },
  };
}
