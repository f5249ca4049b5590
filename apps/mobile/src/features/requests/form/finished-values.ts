import { z } from 'zod';
import { FinishedRide } from '@taxi/domain/jobs/changes/finished';
import { typedNumber } from '@taxi/domain/common/typed-number';

/** What is typed on top of a phone-in job when its ride is already over. */
export const FinishedValues = z.object({
  isFinished: z.boolean(),
  driverId: z.string().nullable(),
  vehicleId: z.string().nullable(),
  boardedAt: z.string().nullable(),
  dropoffAt: z.string().nullable(),
  distanceKm: z.string(),
  waitingMin: z.string(),
  supplements: z.array(z.string()),
  tollsEur: z.string(),
  fareEur: z.string(),
  signedBy: z.string(),
});

export const NOT_FINISHED: z.infer<typeof FinishedValues> = {
  isFinished: false,
  driverId: null,
  vehicleId: null,
  boardedAt: null,
  dropoffAt: null,
  distanceKm: '',
  waitingMin: '',
  supplements: [],
  tollsEur: '',
  fareEur: '',
  signedBy: '',
};

const { shape } = FinishedRide;

export const TYPED_FIGURES = {
  distanceKm: typedNumber(shape.distanceKm),
  waitingMin: typedNumber(shape.waitingMin, 0),
  tollsEur: typedNumber(shape.tollsEur, 0),
  fareEur: typedNumber(shape.fareEur),
};
