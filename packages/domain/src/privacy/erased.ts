/** Stands where a name has been erased. It needs no translation, on screen or on paper. */
export const ERASED = '—';

const DELETED_ACCOUNT_DOMAIN = '@deleted.invalid';

/** Old jobs still refer to a deleted account, so its row stays, under an address that no mail can reach. */
export const deletedAccountEmail = (userId: string): string => userId + DELETED_ACCOUNT_DOMAIN;

export const isDeletedAccount = ({ email }: { email: string }): boolean =>
  email.endsWith(DELETED_ACCOUNT_DOMAIN);

export const isErased = (job: { clientName: string; clientPhone: string }): boolean =>
  job.clientName === ERASED && job.clientPhone === '';
