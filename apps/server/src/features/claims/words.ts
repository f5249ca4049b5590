import type { Language } from '@taxi/domain/common/fields';
import { nameForMail } from '../../core/mail/messages';

export const codeMessage = (language: Language, code: string, minutes: number) =>
  ({
    en: {
      subject: `${code} is the code to claim your taxi firm`,
      text: `${code} is the code to claim your taxi firm on Taxi Service Dispatch. It lasts ${minutes} minutes. Give it to nobody.`,
    },
    es: {
      subject: `${code} es la clave para reclamar tu ficha`,
      text: `${code} es la clave para reclamar tu ficha en Taxi Service Dispatch. Dura ${minutes} minutos. No se la des a nadie.`,
    },
  })[language];

export function handOverMessage(language: Language, companyName: string, code: string, url: string): string {
  const company = nameForMail(companyName);
  return {
    en: `${company} invites you to see all your jobs in one app. Sign in at ${url} then choose "I already get jobs by link" and enter the code ${code}`,
    es: `${company} te invita a ver todos tus servicios en una app. Entra en ${url} y elige "Ya recibo servicios por enlace". Tu código es ${code}`,
  }[language];
}
