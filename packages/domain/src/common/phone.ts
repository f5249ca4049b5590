// The numbering plans weigh 35 kB, so the web app loads this on demand and no schema imports it.
import { AsYouType, findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { fieldError } from './field-errors';
import { badFields } from './refusals';

/** Where a number without a country code belongs. */
const HOME = 'ES';
/** No Spanish number begins with 0, so this is a foreigner's, as they dial it at home. */
const FOREIGN_WITHOUT_COUNTRY = /^0[1-9]\d{7,10}$/;

export interface PhoneNumber {
  /** Such as `+34600123456`. Null when the country cannot be told. */
  international: string | null;
  /** Digits only, with neither a country code, a leading 0 nor an extension. */
  national: string;
}

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** The numbers of a possible length in what was typed, which may hold several, an extension or a remark. */
export function phoneNumbers(typed: string): PhoneNumber[] {
  const whole = parsePhoneNumberFromString(typed, HOME);
  const found = whole?.isPossible()
    ? [whole]
    : typed
        .split(/[,;]/)
        .flatMap((part) => findPhoneNumbersInText(part, { defaultCountry: HOME, extended: true }))
        .map(({ number }) => number);
  if (found.length > 0)
    return found.map(({ number, nationalNumber }) => ({ international: number, national: nationalNumber }));

  const digits = digitsOf(typed);
  return FOREIGN_WITHOUT_COUNTRY.test(digits) ? [{ international: null, national: digits.slice(1) }] : [];
}

/** Refuses a number of impossible length, naming its field. */
export function requirePhone(field: string, typed: string): void {
  if (phoneNumbers(typed).length === 0) throw badFields(fieldError(field, 'bad_phone'));
}

/** What a message goes to: the first number, or null when that would be a guess. */
export const internationalNumber = (typed: string): string | null =>
  phoneNumbers(typed)[0]?.international ?? null;

/** What a call dials. The dialler shows it first, so what cannot be read is passed on as digits. */
export const numberToDial = (typed: string): string =>
  internationalNumber(typed) ?? typed.replace(/[^\d+]/g, '');

const isSameNumber = (a: PhoneNumber, b: PhoneNumber) =>
  a.international && b.international ? a.international === b.international : a.national === b.national;

/** Whether the two texts have a number in common, however each was typed. */
export function isSamePhone(a: string, b: string): boolean {
  const others = phoneNumbers(b);
  return phoneNumbers(a).some((number) => others.some((other) => isSameNumber(number, other)));
}

/** What follows `+34` or `0034` in a number that may be half typed. Null without a country code. */
export function afterCountryCode(partial: string): string | null {
  if (!/^\W*(\+|00)/.test(partial)) return null;
  const typing = new AsYouType(HOME);
  typing.input(partial.replace(/[^\d+]/g, ''));
  return typing.getNumber()?.nationalNumber ?? null;
}
