import { HOUR, type Instant } from '@taxi/domain/common/time';
import type { Member } from '@taxi/domain/orgs/model';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import { type Limit, networkOf, spendEach } from '../../runtime/limits';

export const INVITE_DAYS = 7;

// No counter is shared between firms, so that one cannot use up another's, unless they share a network.
const PER_ORGANISATION: Limit = { name: 'invites', max: 200, perMs: HOUR };
const PER_SENDER: Limit = { name: 'invites by a mailbox', max: 200, perMs: HOUR };
const PER_NETWORK: Limit = { name: 'invites from a network', max: 400, perMs: HOUR };
const PER_RECIPIENT: Limit = { name: 'invites of a firm to an address', max: 20, perMs: HOUR };

/** `ana+1@` and `ana+2@` are one person. */
const mailboxOf = (email: string) => email.replace(/\+[^@]*/, '');

export interface Inviting {
  tx: Transaction;
  actor: Member;
  request: FastifyRequest;
  now: Instant;
}

/** Counts invites of any kind. The sender's count outlives their account and their organisation. */
export async function spendInvites(
  { rateLimit }: Config,
  { tx, actor, request, now }: Inviting,
  emails: string[],
) {
  const count = (limit: Limit, subjectOf: (email: string) => string) =>
    spendEach(tx, limit, emails.map(subjectOf), now);
  await count(PER_ORGANISATION, () => actor.orgId);
  await count(PER_SENDER, () => mailboxOf(actor.email));
  await count(PER_RECIPIENT, (email) => `${actor.orgId} ${mailboxOf(email)}`);
  if (rateLimit > 0) await count(PER_NETWORK, () => networkOf(request.ip));
}
