import type { driver as english } from '../en/driver';
import type { Translation } from '../translation';

export const driver: Translation<typeof english> = {};
