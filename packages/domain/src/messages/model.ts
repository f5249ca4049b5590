import { z } from 'zod';
import { Id, text, Timestamp } from '../common/fields';
import { DAY } from '../common/time';
import { Authorship } from '../jobs/authorship';

export const MESSAGE_LIMITS = { characters: 2000, perJobAndSide: 250 };
/** An older message no longer marks its job in the lists. */
export const UNREAD_MARK_MS = 14 * DAY;

export const MessageText = z.object({ text: text(MESSAGE_LIMITS.characters) });

export const Message = z.object({
  id: Id,
  jobId: Id.describe("A company's notes follow its request, so this can be the job at an earlier provider."),
  kind: z.enum(['message', 'complaint', 'resolution']).describe('Only the offices see the last two.'),
  text: z.string(),
  shared: z.boolean().describe("False for a note that stays in the writer's office."),
  ...Authorship.shape,
  resolvedAt: Timestamp.nullable().describe('For a complaint.'),
  unread: z.boolean().describe('The caller has yet to mark it as read.'),
});
export type Message = z.infer<typeof Message>;

export interface MessageRecord extends Omit<Message, 'unread'> {
  /** Each is null unless that organisation may read it. */
  assistanceOrgId: string | null;
  providerOrgId: string | null;
  /** Nobody in that office has read it, its writer aside. */
  awaitsAssistance: boolean;
  awaitsProvider: boolean;
  readBy: string[];
}

/** What a job's messages ask of the caller. */
export const Conversation = z.object({
  jobId: Id,
  unread: z
    .int()
    .describe(
      'For an office, those that none of its people has read. For the driver or the owner, their own.',
    ),
  unreadSince: Timestamp.nullable(),
  complaintSince: Timestamp.nullable().describe('When the oldest complaint that is still open was made.'),
});
export type Conversation = z.infer<typeof Conversation>;

export const isOpenComplaint = ({ kind, resolvedAt }: Pick<Message, 'kind' | 'resolvedAt'>): boolean =>
  kind === 'complaint' && resolvedAt === null;
