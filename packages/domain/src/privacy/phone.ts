/** Fewer digits than this are never taken for a number without its country code. */
export const MIN_NATIONAL_DIGITS = 7;
const MAX_COUNTRY_CODE_DIGITS = 3;

/** Without the 00 of an international call or the 0 of a national one. */
export const phoneDigits = (phone: string): string => phone.replace(/\D/g, '').replace(/^0+/, '');

function isNationalFormOf(national: string, international: string): boolean {
  const [short, long] = [phoneDigits(national), phoneDigits(international)];
  return (
    !/^\W*(\+|00)/.test(national) &&
    short.length >= MIN_NATIONAL_DIGITS &&
    long.length - short.length <= MAX_COUNTRY_CODE_DIGITS &&
    long.endsWith(short)
  );
}

/** The same number however it was typed, with or without its country code. */
export const isSamePhone = (a: string, b: string): boolean =>
  phoneDigits(a) !== '' &&
  (phoneDigits(a) === phoneDigits(b) || isNationalFormOf(a, b) || isNationalFormOf(b, a));
