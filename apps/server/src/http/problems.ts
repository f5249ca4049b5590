import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Problem } from '@taxi/domain/api/endpoint';
import { Refusal } from '@taxi/domain/common/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isUnavailable } from '../db/driver';

const PROBLEM_TYPE = 'application/problem+json';

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isUnavailable(error)) return new Refusal('unavailable', { retryAfterSeconds: 1 });
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode === 415)
    return new Refusal('invalid_request', { detail: 'Send the body as application/json.' });
  return statusCode < 500
    ? new Refusal('invalid_request', { detail: error.message })
    : new Refusal('internal_error');
}

function problemText({ status, code, message, extra }: Refusal): string {
  return JSON.stringify({
    title: message,
    status,
    code,
    detail: extra.detail,
    errors: extra.errors,
  } satisfies Problem);
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error as FastifyError);
  const { status, code, extra } = refusal;
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  if (extra.retryAfterSeconds) reply.header('retry-after', extra.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).type(PROBLEM_TYPE).send(problemText(refusal));
}

/** For what Node's parser refuses, before there is a request to reply to. */
export function refuseUnreadable({ code = '' }: NodeJS.ErrnoException, socket: Duplex): void {
  if (!code.startsWith('HPE_') || !socket.writable) return;
  const refusal =
    code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('too_large', { detail: 'The address and the headers are too long.' })
      : new Refusal('invalid_request');
  const body = problemText(refusal);
  const head = [
    `HTTP/1.1 ${refusal.status} ${String(STATUS_CODES[refusal.status])}`,
    `Content-Type: ${PROBLEM_TYPE}`,
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
