import { z } from 'zod';
import { Id } from '../common/fields';
import { QueuedAt } from '../jobs/authorship';
import { Conversation, Message, MessageText } from '../messages/model';
import { ById, endpoint, MAX_PAGE_SIZE, NoContent, pageOf, PageQuery } from './endpoint';

export const messagesApi = {
  list: endpoint({
    method: 'GET',
    path: '/jobs/:id/messages',
    summary: "A job's messages, notes and complaints, oldest first",
    permission: 'actor',
    params: ById,
    query: PageQuery,
    response: pageOf(Message),
  }),
  write: endpoint({
    method: 'POST',
    path: '/jobs/:id/messages',
    summary: 'Write a message on a job, or a note for your own office',
    permission: 'actor',
    params: ById,
    body: MessageText.extend({
      shared: z
        .boolean()
        .describe("True reaches the company, the provider and the job's driver. False stays in your office."),
      at: QueuedAt,
    }),
    status: 201,
    response: Message,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/jobs/:id/messages/read',
    summary: "Mark some of a job's messages as read",
    permission: 'actor',
    params: ById,
    body: z.object({ messageIds: z.array(Id).max(MAX_PAGE_SIZE) }),
    response: NoContent,
  }),
  complain: endpoint({
    method: 'POST',
    path: '/jobs/:id/complaints',
    summary: 'Open a complaint, which both offices see',
    permission: 'office',
    params: ById,
    body: MessageText,
    status: 201,
    response: Message,
  }),
  resolve: endpoint({
    method: 'POST',
    path: '/jobs/:id/complaints/:complaintId/resolution',
    summary: 'Resolve a complaint, saying how',
    permission: 'office',
    params: ById.extend({ complaintId: Id }),
    body: MessageText,
    status: 201,
    response: Message,
  }),
  conversations: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'The jobs with an unread message or an open complaint, newest first',
    permission: 'actor',
    query: PageQuery,
    response: pageOf(Conversation),
  }),
};
