import { fold } from '@taxi/domain/addresses/text/spelling';
import { distanceKm } from '@taxi/domain/common/geo';
import { phoneNumbers } from '@taxi/domain/common/phone';
import { baseOf } from '@taxi/domain/directory/coverage';
import type { NewProvider } from '@taxi/domain/directory/provider';

const SAME_BASE_KM = 10;

const compact = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** What tells providers apart, however it was typed. Names repeat: every province has a Radio Taxi. */
export function identityOf({
  name,
  phone = '',
  email = '',
  taxId = '',
  baseLat = null,
  baseLng = null,
}: NewProvider) {
  return {
    name: compact(name.replace(/[ ,]+s\.? ?(?:l\.? ?u?|a|coop)\.?$/i, '')),
    contacts: [...phoneNumbers(phone).map(({ national }) => national), email, compact(taxId)].filter(Boolean),
    base: baseOf({ baseLat, baseLng }),
  };
}

export type Identity = ReturnType<typeof identityOf>;
type Likeness = (a: Identity, b: Identity) => boolean;

const shareContact: Likeness = (a, b) => a.contacts.some((contact) => b.contacts.includes(contact));
export const shareBase: Likeness = (a, b) => !a.base || !b.base || distanceKm(a.base, b.base) < SAME_BASE_KM;

/** For two of one name. */
export const isRepeat: Likeness = (a, b) =>
  (shareContact(a, b) || a.contacts.length === 0 || b.contacts.length === 0) && shareBase(a, b);

/** How a row finds its provider among those of its name, surest first: unchanged, moved, or with a new phone. */
export const LIKENESSES: Likeness[] = [isRepeat, shareContact, shareBase];
