import type { Language } from '@taxi/domain/common/fields';
import { type Instant, MINUTE, msBetween } from '@taxi/domain/common/time';

const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

export const minutesBetween = (from: Instant, to: Instant) => Math.round(msBetween(from, to) / MINUTE);

export const clockTime = (at: Instant, language: Language) =>
  new Date(at).toLocaleTimeString(LOCALES[language], { hour: '2-digit', minute: '2-digit' });

/** The day of a time, unless it is today. */
export function otherDay(at: Instant, now: Instant, language: Language): string | null {
  if (new Date(at).toDateString() === new Date(now).toDateString()) return null;
  return new Date(at).toLocaleDateString(LOCALES[language], {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
}

export const distanceText = (km: number, language: Language) =>
  km < 0.95
    ? `${Math.max(10, Math.round(km * 100) * 10)} m`
    : `${km.toLocaleString(LOCALES[language], { maximumFractionDigits: km < 10 ? 1 : 0 })} km`;
