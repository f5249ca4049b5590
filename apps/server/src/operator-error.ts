import { getSystemErrorMap } from 'node:util';

/** A problem that whoever runs the command can fix. It is shown as one sentence, without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

export function messageOf(error: unknown): string {
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  // WebAssembly throws plain objects.
  return String((error as { message?: unknown } | null)?.message ?? error);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Turns a refusal by the operating system into "<what failed>: <why>.", and leaves other errors as they are. */
export function plainSystemError(error: unknown, whatFailed: string): unknown {
  if (!(error instanceof Error && 'errno' in error && 'syscall' in error)) return error;
  const [, reason = error.message] = getSystemErrorMap().get(Number(error.errno)) ?? [];
  return new OperatorError(`${whatFailed}: ${reason}.`, { cause: error });
}
