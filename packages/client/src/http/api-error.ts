import type { FieldError } from '@taxi/domain/common/field-errors';
import type { RefusalCode } from '@taxi/domain/common/refusals';

/** `unreadable`: the server did what was asked, and this version can make nothing of its answer. */
export type ApiErrorCode = RefusalCode | 'offline' | 'timeout' | 'unreadable';

interface Details {
  /** Left out when our server did not answer. */
  status?: number;
  errors?: FieldError[];
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly errors: FieldError[];
  readonly retryAfterMs: number;

  constructor(code: ApiErrorCode, { status = 0, errors = [], retryAfterMs = 0, cause }: Details = {}) {
    super(code, { cause });
    this.code = code;
    this.status = status;
    this.errors = errors;
    this.retryAfterMs = retryAfterMs;
  }
}

export const hasCode = (error: unknown, ...codes: ApiErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

export const isConflict = (error: unknown) => hasCode(error, 'version_conflict');

/** Our server has judged the request itself, so sending the same again cannot help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.code !== 'app_outdated' &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);
