import type { Problem } from '@taxi/domain/api/endpoint';
import { Refusal } from '@taxi/domain/common/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailable } from '../db/driver';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isUnavailable(error)) return new Refusal('unavailable', { retryAfterSeconds: 1 });
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 404) return new Refusal('not_found');
  return statusCode < 500
    ? new Refusal('invalid_request', { detail: error.message })
    : new Refusal('internal_error');
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, extra } = asRefusal(error as FastifyError);
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (extra.retryAfterSeconds) reply.header('retry-after', extra.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');

  const problem: Problem = { title: message, status, code, detail: extra.detail, errors: extra.errors };
  reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}
