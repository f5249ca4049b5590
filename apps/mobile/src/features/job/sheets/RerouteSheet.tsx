import { skipToken, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QuoteRequest, roadsApi } from '@taxi/domain/api/roads';
import { reroutedJob } from '@taxi/domain/billing/rerouted';
import type { Point } from '@taxi/domain/common/geo';
import { NewStop, ProposalRefusal } from '@taxi/domain/jobs/inputs';
import { destinationOf, type Job, pickupOf, placesOf } from '@taxi/domain/jobs/model';
import { isRerouted, type NamedPlace } from '@taxi/domain/jobs/stops';
import { estimateTrip } from '@taxi/domain/roads/trip';
import { PinnedAddressField } from '@/features/addresses';
import { NewPrice } from '@/parts/job/NewPrice';
import type { JobSheetProps } from '@/parts/job/open-sheet';
import { api, isConflict, useJobsWhere, useMember } from '@/sync';
import { FormSheet, Text, TextField, useSubmit, useZodForm } from '@/ui';
import { useJobSummary } from '../use-job-summary';

const Pin = NewStop.pick({ lat: true, lng: true });
const Reroute = z.object({
  address: NewStop.shape.address,
  pin: Pin.nullable().pipe(Pin),
  reason: ProposalRefusal.shape.reason,
});

type End = 'pickup' | 'destination';

type Props = JobSheetProps & {
  end: End;
  words: { title: string; field: string; confirm: string; explanation?: string };
  initial?: NamedPlace;
  asksWhy?: boolean;
  save: (typed: z.output<typeof Reroute>, current: Job) => Promise<unknown>;
};

/** Takes a new place for one end of a trip, and shows what the job would then come to. */
export function RerouteSheet({ job: opened, onClose, end, words, initial, asksWhy, save }: Props) {
  const { t } = useTranslation('job');
  // The ride goes on while an address is typed, and that must not cost the typing.
  const [job = opened] = useJobsWhere(({ id }) => id === opened.id);
  const form = useZodForm(Reroute, { address: initial?.address ?? '', pin: initial ?? null, reason: '' });
  const { control } = form;
  const pin = useWatch({ control, name: 'pin' });
  const { submit, field } = useSubmit(form, (typed) =>
    save(typed, job).then(onClose, (error: unknown) => {
      if (!isConflict(error)) throw error;
    }),
  );
  return (
    <FormSheet
      control={control}
      title={words.title}
      subtitle={useJobSummary(job)}
      submitLabel={words.confirm}
      onSubmit={submit}
      onClose={onClose}
    >
      <PinnedAddressField
        control={control}
        label={words.field}
        kind={end}
        near={end === 'pickup' ? pickupOf(job) : destinationOf(job)}
        autoFocus={!initial}
      />
      {pin && <PriceVia job={job} end={end} pin={pin} />}
      {asksWhy && <TextField {...field('reason')} label={t('reason.label')} optional />}
      {!!words.explanation && <Text color="textMuted">{words.explanation}</Text>}
    </FormSheet>
  );
}

/** An office is quoted by road; a driver gets the estimate until the change is made. */
function PriceVia({ job, end, pin: { lat, lng } }: { job: Job; end: End; pin: Point }) {
  const { t } = useTranslation('roads');
  const places = end === 'pickup' ? { pickupLat: lat, pickupLng: lng } : { destLat: lat, destLng: lng };
  const moved = { ...job, ...places };
  const hasMoved = isRerouted(job, moved);
  const { role } = useMember();
  const asks = role !== 'driver' && hasMoved;
  const body = QuoteRequest.safeParse(moved).data;
  const quote = useQuery({
    queryKey: ['quote', body],
    queryFn: asks && body ? ({ signal }) => api(roadsApi.quote, { body }, { signal }) : skipToken,
    gcTime: 0,
  });
  if (quote.isLoading) return <Text color="textMuted">{t('calculating')}</Text>;
  const trip = quote.data ?? estimateTrip(placesOf(moved));
  return <NewPrice job={job} rerouted={hasMoved ? reroutedJob(job, places, trip, role) : job} />;
}
