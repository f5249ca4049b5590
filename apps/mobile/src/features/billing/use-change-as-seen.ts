import { useState } from 'react';
import { hasCode } from '@/sync';
import { useBillingChange } from './queries';

/**
 * A write that holds for the amount that its form opened with. So a second try after a lost answer is the same
 * request, and one that somebody else got in ahead of is refused once, for the user to look again.
 */
export function useChangeAsSeen<Amount extends number | undefined, Input, Answer>(
  current: Amount,
  write: (input: Input, seen: Amount) => Promise<Answer>,
) {
  const [seen, setSeen] = useState(current);
  if (seen === undefined && current !== undefined) setSeen(current);
  return useBillingChange((input: Input) =>
    write(input, seen).catch((error: unknown) => {
      if (hasCode(error, 'statement_changed')) setSeen(current);
      throw error;
    }),
  );
}
