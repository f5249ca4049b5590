import { z } from 'zod';
import { because, Id } from '../common/fields';
import { MAX_PROVIDERS } from '../directory/provider';
import { UNANSWERED_AFTER_MIN } from '../jobs/attention';

export const MIN_WAIT_MIN = 1;
const MAX_WAIT_MIN = 120;

const Minutes = z.int().min(MIN_WAIT_MIN).max(MAX_WAIT_MIN);

/** How long a request may go unanswered on one link. */
export const Waits = z.object({
  remindAfterMin: Minutes.describe("Until the provider's dispatchers are alerted again."),
  escalateAfterMin: Minutes.describe(
    "Until the company's operators are alerted, and the request may move on.",
  ),
});
export type Waits = z.infer<typeof Waits>;

/** A reminder after the request has moved on would never be sent. */
export const remindsInTime = (waits: Waits): boolean => waits.remindAfterMin <= waits.escalateAfterMin;
export const REMINDS_TOO_LATE = { ...because('after_hand_over'), path: ['remindAfterMin'] };

export const DEFAULT_WAITS: Waits = { remindAfterMin: UNANSWERED_AFTER_MIN, escalateAfterMin: 5 };

export const ProviderEscalation = Waits.extend({
  providerOrgId: Id,
  takesForwarded: z.boolean().describe('Whether requests may be passed on to it automatically.'),
  isPlaced: z.boolean().default(true).describe('False keeps its waits, and gives it no place in the order.'),
});
export type ProviderEscalation = z.infer<typeof ProviderEscalation>;

/** The others need not be sent with the settings. */
export const hasOwnSettings = (provider: ProviderEscalation): boolean =>
  provider.isPlaced ||
  !provider.takesForwarded ||
  provider.remindAfterMin !== DEFAULT_WAITS.remindAfterMin ||
  provider.escalateAfterMin !== DEFAULT_WAITS.escalateAfterMin;

const hasNoRepeats = (providers: ProviderEscalation[]) =>
  new Set(providers.map(({ providerOrgId }) => providerOrgId)).size === providers.length;

export const EscalationSettings = z.object({
  autoForward: z
    .boolean()
    .describe('Pass a rejected or unanswered request to the next of the ranking with no operator.'),
  providers: z
    .array(ProviderEscalation.refine(remindsInTime, REMINDS_TOO_LATE))
    .max(MAX_PROVIDERS)
    .refine(hasNoRepeats, because('invalid'))
    .describe('The linked providers, in the order that the company prefers.'),
});

const LinkedProvider = ProviderEscalation.extend({ providerName: z.string() });
export type LinkedProvider = z.infer<typeof LinkedProvider>;

/** The settings as they are answered: every linked provider, with its name. */
export const CompanyEscalation = EscalationSettings.extend({ providers: z.array(LinkedProvider) });
export type CompanyEscalation = z.infer<typeof CompanyEscalation>;
