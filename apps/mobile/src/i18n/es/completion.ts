import type { completion as english } from '../en/completion';
import type { Translation } from '../translation';

export const completion: Translation<typeof english> = {};
