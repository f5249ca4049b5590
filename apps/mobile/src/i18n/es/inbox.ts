import type { inbox as english } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof english> = {};
