import { useEffect, useState } from 'react';
import { storedDraft } from '@/parts/drafts/stored-draft';
import { takeSeat } from '@/platform/tab-seat';
import { useMember } from '@/sync';
import { RequestDraft, type RequestValues } from './form/values';

const SEATS = Array.from({ length: 12 }, (_, number) => number);

const placeOf = (origin: string, seat: number) => ({
  slot: 'request',
  origin: seat === 0 ? origin : `${origin}#${seat}`,
  schema: RequestDraft,
});

async function takeDraftSeat(memberId: string, origin: string) {
  const drafts = await Promise.all(
    SEATS.map((seat) =>
      storedDraft<RequestValues>(memberId, placeOf(origin, seat))
        .read()
        .catch(() => null),
    ),
  );
  return takeSeat(
    `request-draft ${memberId} ${origin}`,
    SEATS.filter((seat) => drafts[seat]),
  );
}

/** Where this tab keeps its draft: never another open tab's, but a closed tab's is taken up. Null until known. */
export function useOwnDraftPlace(origin: string) {
  const memberId = useMember().id;
  const [seat, setSeat] = useState<number | null>(null);
  useEffect(() => {
    const taking = takeDraftSeat(memberId, origin);
    void taking.then(({ number }) => setSeat(number));
    return () => void taking.then((taken) => taken.leave());
  }, [memberId, origin]);
  return seat === null ? null : placeOf(origin, seat);
}
