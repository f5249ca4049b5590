import type { Language } from '@taxi/domain/common/fields';
import { wallClock } from '@taxi/domain/common/time';
import { pickupTimeZone } from '@taxi/domain/common/zones';
import type { Job } from '@taxi/domain/jobs/model';
import { nameForMail } from '../../core/mail/messages';
import { offerOf } from './offer';

// The same words go by SMS, where one of á, í, ó or ú triples the cost.
const WORDS = {
  en: {
    offer: (company: string) => `${company} needs a taxi`,
    answer: 'Accept or reject',
    changed: (company: string) => `${company} has changed a job`,
    lookAgain: 'Open its link again to see what is new.',
    cancelled: (company: string) => `${company} has cancelled a job`,
    doNotGo: 'Do not go to the pickup.',
  },
  es: {
    offer: (company: string) => `${company} pide un taxi`,
    answer: 'Acepta o rechaza',
    changed: (company: string) => `${company} ha cambiado un servicio`,
    lookAgain: 'Abre de nuevo su enlace para ver el cambio.',
    cancelled: (company: string) => `${company} ha cancelado un servicio`,
    doNotGo: 'No vayas a la recogida.',
  },
} satisfies Record<Language, unknown>;

/** Nothing of the client: a message stays on a phone long after its link has died. */
function summaryOf(job: Job, language: Language): string {
  const { towns, trip, priceEur } = offerOf(job);
  const { date, time } = wallClock(job.scheduledAt, pickupTimeZone(job));
  const about = job.fixedPriceEur == null ? '~' : '';
  return [
    towns.map((town) => town || '?').join(' > '),
    `${date.slice(8)}/${date.slice(5, 7)} ${time}`,
    `${Math.ceil(trip.distanceKm)} km`,
    ...(priceEur === null
      ? []
      : [`${about}${priceEur.toLocaleString(language, { minimumFractionDigits: 2 })} €`]),
  ].join(', ');
}

export type Notice = { kind: 'offer'; url: string } | { kind: 'changed' | 'cancelled' };

/** One wording for e-mail, SMS and WhatsApp. */
export function messageAbout(job: Job, language: Language, notice: Notice) {
  const words = WORDS[language];
  const subject = `${words[notice.kind](nameForMail(job.customerName))}: ${summaryOf(job, language)}`;
  const advice =
    notice.kind === 'offer'
      ? `${words.answer}: ${notice.url}`
      : words[notice.kind === 'changed' ? 'lookAgain' : 'doNotGo'];
  return { subject, text: `${subject}.\n${advice}` };
}
