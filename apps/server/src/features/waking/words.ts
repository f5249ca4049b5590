import type { Language } from '@taxi/domain/common/fields';
import type { Job } from '@taxi/domain/jobs/model';
import { nameForMail } from '../../core/mail/messages';

// A text stays on a phone and a call on a voicemail, so neither says anything of the client.

export function wakeText(job: Job, language: Language, url: string): string {
  const company = nameForMail(job.customerName);
  return {
    en: `${company} is waiting for a taxi. Accept or reject: ${url}`,
    es: `${company} espera un taxi. Acepta o rechaza: ${url}`,
  }[language];
}

export function wakeSpeech(job: Job, language: Language, hasAccount: boolean): string {
  const company = nameForMail(job.customerName);
  return {
    en: `${company} has a taxi job for you. To accept or reject it, open ${hasAccount ? 'the app' : 'the link that you were sent'}.`,
    es: `${company} tiene un servicio de taxi para ti. Para aceptarlo o rechazarlo, abre ${hasAccount ? 'la aplicación' : 'el enlace que has recibido'}.`,
  }[language];
}
