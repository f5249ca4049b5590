import { internationalNumber } from '@taxi/domain/common/phone';
import type { JobStatus } from '@taxi/domain/jobs/status';
import { isTextNeeded } from '@taxi/domain/texts/outcomes';
import { languageOfNumber, type PassengerLanguage } from '@taxi/domain/tracking/languages';
import type { Context } from '../../context';
import { nameForMail } from '../../core/mail/messages';
import { makeLink } from './links';

// These keep to the letters of the GSM alphabet, since one other letter more than doubles a text's price.
const CONFIRMED: Record<PassengerLanguage, string> = {
  en: 'your taxi is confirmed. Follow it here:',
  es: 'taxi confirmado. Puedes seguirlo en',
  fr: 'votre taxi est confirmé. Suivez-le ici :',
  de: 'Ihr Taxi ist bestätigt. Hier verfolgen:',
  pt: 'viagem confirmada. Acompanhe-a em',
};

const isAnswered = (status: JobStatus = 'received') => status !== 'received';

/** Texts passengers their link once a provider has taken the job, in the name of whoever they phoned. */
export function registerTextedLinks({ db, jobs, texts, config }: Context): void {
  const textLink = texts.define('passenger_link', (job) => ({
    to: job.clientPhone,
    isCourtesy: true,
    async write() {
      const { url } = await makeLink(config, db, job.id, job.assistanceOrgId ?? job.providerOrgId);
      const sender = nameForMail(job.assistanceOrgId ? job.customerName : job.providerName);
      return `${sender}: ${CONFIRMED[languageOfNumber(internationalNumber(job.clientPhone) ?? '')]} ${url}`;
    },
  }));

  jobs.addEffect(({ before, after }) =>
    texts.isOn &&
    !isAnswered(before?.status) &&
    isAnswered(after.status) &&
    isTextNeeded('passenger_link', after)
      ? { rows: { tasks: textLink(after.id) } }
      : undefined,
  );
}
