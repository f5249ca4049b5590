import type { Instant } from '@taxi/domain/common/time';
import { correctedTime } from '@/sync';
import { useNow } from '@/ui';

/** The ticking time on the server's clock, so that a wrong device clock makes nothing look late. */
export const useInstant = (): Instant => correctedTime(useNow());
