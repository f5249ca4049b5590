import type { job as english } from '../en/job';
import type { Translation } from '../translation';

export const job: Translation<typeof english> = {};
