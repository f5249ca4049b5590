import type { ServerMessage } from '@taxi/domain/api/socket';
import { createSignal } from '../signal';

export const serverMessages = createSignal<[ServerMessage]>();

/** Messages may have been missed: the connection is back, or it is time to poll. */
export const catchUps = createSignal<[]>();

/** The user has just acted on this job. */
export const ownChanges = createSignal<[jobId: string]>();
