import { internationalNumber, phoneNumbers } from '@taxi/domain/common/phone';
import { Refusal } from '@taxi/domain/common/refusals';
import { DAY, type Instant } from '@taxi/domain/common/time';
import type { TextFailure } from '@taxi/domain/texts/outcomes';
import { type PhoneNumberType, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Database } from '../../db/database';
import { spend } from '../../runtime/limits';
import type { TextConfig } from '../../settings/texts';

// Premium-rate and shared-cost numbers are left out: whoever owns one earns from each call to it.
const TEXTABLE: PhoneNumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];
const CALLABLE: PhoneNumberType[] = [...TEXTABLE, 'FIXED_LINE'];
/** Courtesies stop at this share of a cap, so that a busy day leaves enough to wake someone at night. */
const COURTESY_SHARE = 0.8;

const numbersOf = (typed: string, types: PhoneNumberType[]) =>
  phoneNumbers(typed)
    .flatMap(({ international }) => parsePhoneNumberFromString(international ?? '') ?? [])
    .filter((number) => types.some((type) => type === number.getType()));

export const hasMobile = (typed: string): boolean => numbersOf(typed, TEXTABLE).length > 0;

/** For WhatsApp: the first mobile in what was typed, or else its first number. */
export const chatNumber = (typed: string): string | null =>
  numbersOf(typed, TEXTABLE)[0]?.number ?? internationalNumber(typed);

/** The first of the numbers in what was typed that may be texted or called. */
export function allowedNumber(
  typed: string,
  isCall: boolean,
  countries: ReadonlySet<string>,
): { number: string } | TextFailure {
  const usable = numbersOf(typed, isCall ? CALLABLE : TEXTABLE);
  if (usable.length === 0) return 'bad_number';
  return usable.find(({ country }) => country && countries.has(country)) ?? 'country_not_allowed';
}

/** Counts one text or call against the organisation and the server. Past either cap it counts nothing. */
export async function fitsDailyCaps(
  db: Database,
  { perOrganisation, perServer }: TextConfig,
  { orgId, isCourtesy }: { orgId: string; isCourtesy?: boolean },
  now: Instant,
): Promise<boolean> {
  const daily = (cap: number) => ({
    name: 'texts and calls',
    max: isCourtesy ? Math.ceil(cap * COURTESY_SHARE) : cap,
    perMs: DAY,
  });
  try {
    await db.transaction(async (tx) => {
      await spend(tx, daily(perOrganisation), orgId, now);
      await spend(tx, daily(perServer), 'server', now);
    });
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'rate_limited') return false;
    throw error;
  }
}
