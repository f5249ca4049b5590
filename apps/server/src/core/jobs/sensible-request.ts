import { fieldError } from '@taxi/domain/common/field-errors';
import { phoneNumbers } from '@taxi/domain/common/phone';
import { badFields } from '@taxi/domain/common/refusals';
import type { Instant } from '@taxi/domain/common/time';
import type { RequestDetails } from '@taxi/domain/jobs/inputs';
import { requestErrors } from '@taxi/domain/jobs/request-checks';

/** Refuses a request that cannot be meant, naming each field. An edit answers only for what it changes. */
export function requireSensible(request: RequestDetails, now: Instant, before?: RequestDetails): void {
  const errors = requestErrors(request, now, before);
  if (request.clientPhone !== before?.clientPhone && phoneNumbers(request.clientPhone).length === 0)
    errors.unshift(fieldError('clientPhone', 'bad_phone'));
  if (errors.length > 0) throw badFields(...errors);
}
