import type { addresses as english } from '../en/addresses';
import type { Translation } from '../translation';

export const addresses: Translation<typeof english> = {};
