import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { messageOf } from './operator-error';
import { systemClock } from './runtime/clock';

const BATCH_LENGTH = 16_384;
const FLUSH_INTERVAL_MS = 200;
/** A reader that falls this far behind loses lines; the server does not wait for it. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;
/** SQLSTATE class 22, whose messages quote the value that was refused. */
const DATA_EXCEPTION = /^22[0-9A-Z]{3}$/;
const EMAIL_ADDRESS = /[^\s<>"']{1,64}@[^\s<>"']+/g;

/** Libraries hang whole rows, recipients and requests on their errors, so only named parts are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error))
    return { type: typeof error, message: messageOf(error).replace(EMAIL_ADDRESS, '[address]') };
  const code = 'code' in error ? String(error.code) : undefined;
  const message = DATA_EXCEPTION.test(code ?? '') ? 'The database refused a value.' : error.message;
  return {
    type: error.name,
    code,
    message: message.replace(EMAIL_ADDRESS, '[address]'),
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/**
 * A write for each line would cost a fifth of a request's time, so routine lines go out in batches.
 * Pino's own batching destination retries for ever at exit when the disk is full or nobody reads.
 */
function standardError(): DestinationStream {
  let batch = '';
  function flush() {
    if (batch && process.stderr.writableLength < MAX_BUFFERED_BYTES) process.stderr.write(batch);
    batch = '';
  }
  setInterval(flush, FLUSH_INTERVAL_MS).unref();
  process.on('exit', flush);
  return {
    write(line) {
      batch += line;
      if (batch.length >= BATCH_LENGTH || !line.startsWith('{"level":"info"')) flush();
    },
  };
}

export function createLogger(level: Level | 'silent', stream = standardError()): Logger {
  return pino(
    {
      level,
      timestamp: () => `,"time":"${systemClock.now()}"`,
      formatters: { level: (label) => ({ level: label }) },
      hooks: {
        // Left to themselves, Pino and Fastify repeat an error's raw message as the line's own.
        logMethod(parameters, write) {
          const [fields, message] = parameters as unknown[];
          const err = fields instanceof Error ? fields : (fields as { err?: unknown } | null)?.err;
          const repeatsError = err instanceof Error && (message ?? err.message) === err.message;
          write.apply(this, repeatsError ? [{ err }, 'failed'] : parameters);
        },
      },
      // A URL can hold a tracking token or a passenger's name.
      serializers: { err: describeError, req: () => undefined },
    },
    stream,
  );
}
