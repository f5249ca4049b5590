import { randomUUID } from 'node:crypto';
import { checkFields } from '@taxi/domain/common/field-errors';
import { badFields, Refusal } from '@taxi/domain/common/refusals';
import { SECOND } from '@taxi/domain/common/time';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { z } from 'zod';
import type { Config } from '../config';
import { refuseUnreadable, sendProblem } from './problems';

export const MAX_BODY_BYTES = 512 * 1024;
const MAX_FIELD_ERRORS = 30;

/** A Fastify that checks input with the domain's schemas and answers every error as a problem. */
export function createHttpServer(config: Config, log: FastifyBaseLogger): FastifyInstance {
  const http = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    // Fastify's own passes options, which takes the logger's slow path on every request.
    childLoggerFactory: (parent, bindings) => parent.child(bindings),
    trustProxy: config.trustProxy > 0 && ((_address, hop) => hop < config.trustProxy),
    return503OnClosing: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * SECOND,
    frameworkErrors: sendProblem,
  });

  // Many clients label every request as JSON, even one with no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (body.length === 0) done(null, undefined);
    else void parseJson(request, body.toString(), done);
  });

  http.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { value, errors } = checkFields(schema, input);
    if (!errors) return { value };
    return {
      error:
        httpPart === 'params' ? new Refusal('not_found') : badFields(...errors.slice(0, MAX_FIELD_ERRORS)),
    };
  });
  // Answers are typed by their schemas and checked against them in the tests, so they are not parsed again here.
  http.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  http.server.prependListener('clientError', refuseUnreadable);
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler((request, reply) => sendProblem(new Refusal('not_found'), request, reply));
  return http;
}
