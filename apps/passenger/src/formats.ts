import type { PassengerLanguage } from '@taxi/domain/tracking/languages';
import { type Instant, MINUTE, msBetween } from '@taxi/domain/common/time';

const LOCALES: Record<PassengerLanguage, string> = {
  en: 'en-GB',
  es: 'es-ES',
  fr: 'fr-FR',
  de: 'de-DE',
  pt: 'pt-PT',
};

export const minutesBetween = (from: Instant, to: Instant) => Math.round(msBetween(from, to) / MINUTE);

export const clockTime = (at: Instant, language: PassengerLanguage, timeZone?: string) =>
  new Date(at).toLocaleTimeString(LOCALES[language], { hour: '2-digit', minute: '2-digit', timeZone });

/** The day of a time, unless it is today. */
export function otherDay(
  at: Instant,
  now: Instant,
  language: PassengerLanguage,
  timeZone: string,
): string | null {
  const dayOf = (time: Instant) =>
    new Date(time).toLocaleDateString(LOCALES[language], {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      timeZone,
    });
  return dayOf(at) === dayOf(now) ? null : dayOf(at);
}

export const eurosText = (amount: number, language: PassengerLanguage) =>
  amount.toLocaleString(LOCALES[language], { style: 'currency', currency: 'EUR' });

export const distanceText = (km: number, language: PassengerLanguage) =>
  km < 0.95
    ? `${Math.max(10, Math.round(km * 100) * 10)} m`
    : `${km.toLocaleString(LOCALES[language], { maximumFractionDigits: km < 10 ? 1 : 0 })} km`;
