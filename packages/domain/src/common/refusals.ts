import type { FieldError } from './field-errors';

/** Every reason for which a request is refused: its HTTP status and what it means. */
export const REFUSALS = {
  invalid_request: [400, 'The request is malformed or has a bad field.'],
  unauthenticated: [401, 'Sign in first.'],
  wrong_code: [401, 'That code is wrong, used or expired.'],
  forbidden: [403, 'Your role may not do this.'],
  not_found: [404, 'There is no such thing.'],
  version_conflict: [409, 'This job was updated by someone else.'],
  too_large: [413, 'The request is too large.'],
  rate_limited: [429, 'Too many requests. Try again shortly.'],
  internal_error: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The service is unavailable. Try again shortly.'],

  app_outdated: [422, 'This server no longer serves this version of the app.'],
  idempotency_key_reused: [422, 'This Idempotency-Key was used for a different request.'],
  limit_reached: [422, 'No more of these can be added.'],

  not_a_picture: [400, 'The body is not a whole JPEG, PNG or WebP picture.'],
  too_many_pixels: [413, 'The picture has too many pixels.'],
  too_many_photos: [422, 'Your organisation has added the most photos that one job can take.'],
  photo_storage_full: [413, "Your organisation's space for photos is full."],
  client_erased: [422, "The client's details are no longer kept on this job, so this cannot be added."],
  already_resolved: [422, 'That complaint has already been resolved.'],

  already_member: [422, 'This person already belongs to an organisation.'],
  invalid_invite: [422, 'That invite is wrong, used, expired or for another address.'],
  invalid_link_code: [422, 'No provider has that link code.'],
  role_mismatch: [422, 'That role does not fit the organisation or the member.'],
  last_admin: [422, 'An organisation needs at least one admin.'],
  plate_taken: [422, 'A vehicle with that plate already exists.'],
  unreadable_spreadsheet: [400, 'That file cannot be read. Save it as CSV or XLSX.'],
  unknown_headings: [
    400,
    'The file needs a row of headings: Nombre or Name, and another such as Teléfono or Town.',
  ],
  not_linked: [422, 'That provider is not linked to your company.'],
  on_a_ride: [422, 'A driver cannot go off duty during a ride.'],
  cannot_be_on_call: [422, 'Only an active dispatcher with a phone number can be on call.'],
  invalid_claim: [422, 'That code is wrong, used or expired, or the record has been claimed.'],
  cannot_text: [422, 'This server is not set up to send text messages.'],

  illegal_transition: [422, "The job's status does not allow this."],
  driver_unavailable: [422, 'That person is not an active driver of this provider.'],
  driver_off_duty: [422, 'That driver is off duty.'],
  driver_at_limit: [422, 'That driver already holds the most jobs allowed.'],
  vehicle_unavailable: [422, 'That is not an active vehicle of this provider.'],
  not_enough_seats: [422, 'Not enough seats.'],
  vehicle_in_use: [422, 'Another driver has that vehicle on a job under way or due within the hour.'],
  no_accessible_vehicle: [422, 'No vehicle is equipped for a wheelchair. Name the one to use.'],
  same_vehicle: [422, 'The job already has that vehicle.'],
  pickup_locked: [422, 'The pickup cannot change once the driver is there.'],
  edit_window_closed: [422, 'Completion data can be edited for 72 hours only.'],
  nothing_to_accept: [
    422,
    'That report has been answered, or holds no whole ride or no-show that can be billed.',
  ],
  already_forwarded: [422, 'This request has already gone to another provider.'],

  price_agreed: [422, 'The price is agreed. Offer another, for the other side to accept.'],
  cap_locked: [422, 'A cap cannot be lowered once the passenger is on board.'],
  not_on_offer: [422, 'Those prices are already agreed, or no longer offered.'],
  month_in_future: [422, 'That month has not begun yet.'],
  statement_changed: [422, 'The statement has changed since it was read.'],
  month_open: [422, 'An invoice is recorded once its month is closed.'],
  already_billed: [422, 'A job of a closed month stays as it was billed.'],
  customer_exists: [422, 'A customer with that name and tax ID already exists.'],
  invoice_number_taken: [422, 'Another statement has an invoice with that number and date.'],
  invoice_has_payments: [422, 'An invoice with payments cannot be removed.'],
  overpaid: [422, 'The payments would come to more than the invoice.'],
  no_email: [422, 'That firm has no e-mail address.'],
  credit_too_large: [422, 'An adjustment cannot take more off a job than was charged for it.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly extra: { errors?: FieldError[]; retryAfterSeconds?: number; detail?: string } = {},
  ) {
    super(REFUSALS[code][1]);
    this.status = REFUSALS[code][0];
  }
}

export const badFields = (...errors: FieldError[]) => new Refusal('invalid_request', { errors });

/** Enforces a rule that answers with its reason for refusing, or null. */
export function enforce(reason: RefusalCode | null): void {
  if (reason) throw new Refusal(reason);
}

/** A thing that is missing and one that the caller may not see get the same answer. */
export function found<T>(thing: T | null | undefined): T {
  if (thing === null || thing === undefined) throw new Refusal('not_found');
  return thing;
}
