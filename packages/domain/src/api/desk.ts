import { z } from 'zod';
import { Id } from '../common/fields';
import { Alert } from '../jobs/alerts';
import { Versioned } from '../jobs/inputs';
import { Job } from '../jobs/model';
import { ById, endpoint, MAX_PAGE_SIZE, NoContent, pageOf, PageQuery } from './endpoint';

export const deskApi = {
  openAlerts: endpoint({
    method: 'GET',
    path: '/alerts/open',
    summary: 'Your alerts that nobody in the office has dealt with, newest first; a page may be short',
    permission: 'officeMember',
    query: PageQuery,
    response: pageOf(Alert),
  }),
  dealWithAlerts: endpoint({
    method: 'POST',
    path: '/alerts/dealt-with',
    summary: 'Take alerts off the list, for the whole office',
    permission: 'officeMember',
    body: z.object({ ids: z.array(Id).max(MAX_PAGE_SIZE) }),
    response: NoContent,
  }),
  changeOwner: endpoint({
    method: 'PUT',
    path: '/jobs/:id/owner',
    summary: 'Give a request to an operator, or take it yourself',
    permission: 'actor',
    params: ById,
    body: Versioned.extend({ ownerId: Id }),
    response: Job,
  }),
  handOver: endpoint({
    method: 'POST',
    path: '/me/handover',
    summary: 'Operator: give all your open requests to a colleague, and be marked as away',
    permission: 'officeMember',
    body: z.object({ ownerId: Id }),
    response: z.object({ handedOver: z.int() }),
  }),
};
