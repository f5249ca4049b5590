import type { RequestDetails } from './inputs';
import type { Job, JobRecord } from './model';

/** What a field says about the client, and so what becomes of it. */
export type Personal =
  | 'no'
  /** Says who the client is. Erased, and its values never enter the edit log. */
  | 'identity'
  /** Erased, from the edit log too. */
  | 'detail'
  /** A text that must stay, such as a reason. Erasure takes the client's name and number out of it. */
  | 'mention'
  /** These three outlast erasure, for the route sheet. A provider that never took the job gets the town alone. */
  | 'trip'
  | 'address'
  | 'coordinate';

interface Field<Name extends keyof JobRecord> {
  /** Its value in a new job, in one stored before the field existed, and for a side that may not see it. */
  blank: JobRecord[Name];
  seenBy: Name extends keyof Job ? 'both' | 'assistance' | 'provider' : 'nobody';
  /**
   * `requester`: given with the request, edited by whoever made it, and passed on when it is forwarded.
   * `pickup`: the same, until the driver arrives. `rules`: set by a change. `nobody`: fixed at creation.
   */
  editedBy: Name extends keyof RequestDetails ? 'requester' | 'pickup' : 'requester' | 'rules' | 'nobody';
  personal: Personal;
  /** Left out of the API while it is blank, so that a plain job stays plain. */
  isRare?: true;
}

/** Every field of a job. Creating, showing, editing, storing, exporting and erasing one all follow this table. */
export const JOB_FIELDS: { [Name in keyof JobRecord]-?: Field<Name> } = {
  id: { blank: '', seenBy: 'both', editedBy: 'nobody', personal: 'no' },
  assistanceOrgId: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  customerId: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  customerName: { blank: '', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  customerTaxId: { blank: '', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  providerOrgId: { blank: '', seenBy: 'both', editedBy: 'nobody', personal: 'no' },
  providerName: { blank: '', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  providerTaxId: { blank: '', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  timeZone: { blank: 'UTC', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  byLink: { blank: false, seenBy: 'both', editedBy: 'rules', personal: 'no', isRare: true },

  caseRef: { blank: '', seenBy: 'both', editedBy: 'requester', personal: 'no' },
  clientName: { blank: '', seenBy: 'both', editedBy: 'requester', personal: 'identity' },
  clientPhone: { blank: '', seenBy: 'both', editedBy: 'requester', personal: 'identity' },
  pickupAddress: { blank: '', seenBy: 'both', editedBy: 'pickup', personal: 'address' },
  pickupLat: { blank: 0, seenBy: 'both', editedBy: 'pickup', personal: 'coordinate' },
  pickupLng: { blank: 0, seenBy: 'both', editedBy: 'pickup', personal: 'coordinate' },
  pickupPrecision: { blank: null, seenBy: 'both', editedBy: 'pickup', personal: 'no' },
  destAddress: { blank: '', seenBy: 'both', editedBy: 'requester', personal: 'address' },
  destLat: { blank: 0, seenBy: 'both', editedBy: 'requester', personal: 'coordinate' },
  destLng: { blank: 0, seenBy: 'both', editedBy: 'requester', personal: 'coordinate' },
  destPrecision: { blank: null, seenBy: 'both', editedBy: 'requester', personal: 'no' },
  destProvisional: { blank: false, seenBy: 'both', editedBy: 'requester', personal: 'no', isRare: true },
  proposedDest: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'detail', isRare: true },
  stops: { blank: [], seenBy: 'both', editedBy: 'requester', personal: 'trip', isRare: true },
  stopTimes: { blank: [], seenBy: 'both', editedBy: 'rules', personal: 'no', isRare: true },
  pickupMovedAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no', isRare: true },
  scheduledAt: { blank: '', seenBy: 'both', editedBy: 'requester', personal: 'no' },
  passengers: { blank: 1, seenBy: 'both', editedBy: 'requester', personal: 'no' },
  notes: { blank: '', seenBy: 'both', editedBy: 'requester', personal: 'detail' },
  needs: { blank: [], seenBy: 'both', editedBy: 'requester', personal: 'trip' },
  capEur: { blank: null, seenBy: 'both', editedBy: 'requester', personal: 'trip' },
  capKm: { blank: null, seenBy: 'both', editedBy: 'requester', personal: 'trip' },
  splitsAtCap: { blank: false, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  fixedPriceEur: { blank: null, seenBy: 'both', editedBy: 'requester', personal: 'no' },
  priceOffer: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  quote: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'trip' },
  baseLegs: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'trip', isRare: true },
  tariff: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },

  status: { blank: 'received', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  statusAt: { blank: '', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  driverId: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  driverName: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  vehicleId: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  vehiclePlate: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  vehicleModel: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  licenceNumber: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no', isRare: true },
  licenceTown: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no', isRare: true },
  pencilledDriverId: { blank: null, seenBy: 'provider', editedBy: 'rules', personal: 'no' },
  formerDriverIds: { blank: [], seenBy: 'nobody', editedBy: 'rules', personal: 'no' },
  formerVehicleIds: { blank: {}, seenBy: 'nobody', editedBy: 'rules', personal: 'no' },
  promisedAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  acceptedAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  assignedAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  enRouteAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  onSiteAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  boardedAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  closedAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },

  rejectReason: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'mention' },
  cancelReason: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'mention' },
  cancelledBy: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  cancelOutcome: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  cancelChargeEur: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  cancelRequestReason: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'mention' },
  noShowAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  lateAcceptedAt: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },

  previousJobId: { blank: null, seenBy: 'assistance', editedBy: 'nobody', personal: 'no' },
  nextJobId: { blank: null, seenBy: 'assistance', editedBy: 'rules', personal: 'no' },
  needsTaxi: { blank: false, seenBy: 'assistance', editedBy: 'rules', personal: 'no' },
  ownerId: { blank: null, seenBy: 'assistance', editedBy: 'rules', personal: 'no' },
  triedProviderIds: { blank: [], seenBy: 'assistance', editedBy: 'rules', personal: 'no' },

  writtenAfterwards: { blank: false, seenBy: 'both', editedBy: 'nobody', personal: 'no' },
  completion: { blank: null, seenBy: 'both', editedBy: 'rules', personal: 'no' },
  isErasedForProvider: { blank: false, seenBy: 'nobody', editedBy: 'rules', personal: 'no' },
  createdAt: { blank: '', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  updatedAt: { blank: '', seenBy: 'both', editedBy: 'rules', personal: 'no' },
  version: { blank: 1, seenBy: 'both', editedBy: 'rules', personal: 'no' },
};

export type JobField = keyof JobRecord;

export const fieldsWhere = (matches: (field: (typeof JOB_FIELDS)[JobField]) => boolean): JobField[] =>
  (Object.keys(JOB_FIELDS) as JobField[]).filter((name) => matches(JOB_FIELDS[name]));

/** The row for a name in an edit log, which may be that of a completion's field instead. */
export const fieldNamed = (name: string) =>
  Object.hasOwn(JOB_FIELDS, name) ? JOB_FIELDS[name as JobField] : undefined;

/** These fields of `source`, each blank where it has none. */
export const pickFields = (
  source: Partial<Record<JobField, unknown>>,
  names: JobField[],
): Partial<JobRecord> =>
  Object.fromEntries(names.map((name) => [name, source[name] ?? JOB_FIELDS[name].blank]));

export const REQUEST_FIELDS = fieldsWhere(
  ({ editedBy }) => editedBy === 'requester' || editedBy === 'pickup',
);

/** What every job is built on, so that a new field reaches them all. */
export const BLANK_JOB = pickFields(
  {},
  fieldsWhere(() => true),
) as JobRecord;

const FIELD_NAMES = fieldsWhere(() => true);

/** False for a job told of by an instance from before one of its fields. */
export const isWhole = (job: JobRecord): boolean => FIELD_NAMES.every((name) => name in job);
