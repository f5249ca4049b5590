import type { Language } from '@taxi/domain/common/fields';
import type { Role } from '@taxi/domain/orgs/model';
import type { Mail } from './mailer';

type Content = Omit<Mail, 'to'>;

// Subjects begin with the code, so that it can be read from a notification.
export const signInMail = (language: Language, code: string, minutes: number): Content =>
  ({
    en: {
      subject: `${code} is your sign-in code`,
      text: `Your code for Taxi Service Dispatch is:\n\n${code}\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this message.`,
    },
    es: {
      subject: `${code} es tu código de acceso`,
      text: `Tu código para Taxi Service Dispatch es:\n\n${code}\n\nSirve una sola vez y caduca en ${minutes} minutos. Si no lo has pedido, ignora este mensaje.`,
    },
  })[language];

const ROLE_NAMES: Record<Language, Record<Role, string>> = {
  en: { operator: 'an operator', dispatcher: 'a dispatcher', driver: 'a driver' },
  es: { operator: 'operador', dispatcher: 'coordinador', driver: 'conductor' },
};

const MAX_NAME_LENGTH = 60;

/** Anyone chooses their organisation's name, so in our mail it is one short line that no reader turns into a link. */
export const nameForMail = (name: string): string =>
  Array.from(
    name
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/[.。](?=[\p{L}\p{N}-]{2}|\d)|[:/\\@<>]/gu, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  )
    .slice(0, MAX_NAME_LENGTH)
    .join('');

interface Invitation {
  code: string;
  organisation: string;
  role: Role;
  days: number;
  url: string;
}

export const inviteMail = (
  language: Language,
  { code, organisation, role, days, url }: Invitation,
): Content =>
  ({
    en: {
      subject: `${code} is your invite to ${organisation}`,
      text: `${organisation} invites you to Taxi Service Dispatch as ${ROLE_NAMES.en[role]}.\n\n1. Open ${url}\n2. Sign in with this e-mail address.\n3. Enter the invite code ${code}\n\nThe invite lasts ${days} days.`,
    },
    es: {
      subject: `${code} es tu invitación a ${organisation}`,
      text: `${organisation} te invita a Taxi Service Dispatch como ${ROLE_NAMES.es[role]}.\n\n1. Abre ${url}\n2. Entra con esta dirección de correo.\n3. Escribe el código de invitación ${code}\n\nLa invitación caduca en ${days} días.`,
    },
  })[language];

export const partnerInviteMail = (
  language: Language,
  { organisation, days, url }: Omit<Invitation, 'code' | 'role'>,
): Content =>
  ({
    en: {
      subject: `${organisation} invites your company to Taxi Service Dispatch`,
      text: `${organisation} would like to work with you through Taxi Service Dispatch.\n\n1. Open ${url}\n2. Sign in with this e-mail address.\n3. Set up your company.\n\nThe invite lasts ${days} days.`,
    },
    es: {
      subject: `${organisation} invita a tu empresa a Taxi Service Dispatch`,
      text: `${organisation} quiere trabajar contigo a través de Taxi Service Dispatch.\n\n1. Abre ${url}\n2. Entra con esta dirección de correo.\n3. Da de alta tu empresa.\n\nLa invitación caduca en ${days} días.`,
    },
  })[language];
