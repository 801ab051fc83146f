import {
  PROBLEMS,
  REFUSALS,
  RuleError,
  type Failure,
  type ProblemCode,
  type RefusalCode,
} from '@cashier/core';

/**
 * `offline` and `timeout`: no answer came. `server`: a 5xx, or an answer that is not our
 * server's. `refused`: any other refusal. `signed_out`: the sign-in has ended.
 */
type ApiErrorReason = 'offline' | 'timeout' | 'server' | 'refused' | 'signed_out';

export class ApiError extends Error {
  readonly reason: ApiErrorReason;
  readonly failure: Failure;
  readonly status: number | undefined;

  constructor(reason: ApiErrorReason, failure: Failure, status?: number) {
    // The code alone, since a server's message may quote a name and this may reach a crash report.
    super(failure.code);
    this.name = 'ApiError';
    this.reason = reason;
    this.failure = failure;
    this.status = status;
  }
}

export function failureOf(code: ProblemCode): Failure {
  return { code, message: PROBLEMS[code] };
}

/** A refusal that the device can give without asking the server. */
export function refusalOf(code: RefusalCode): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(
    code === 'unauthorized' ? 'signed_out' : 'refused',
    { code, message },
    status,
  );
}

/** Any error as a code that the app can translate. */
export function toFailure(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  if (!(error instanceof RuleError)) return failureOf('unexpected');
  return { code: error.code, message: error.message, field: error.field, values: error.values };
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && (error.reason === 'offline' || error.reason === 'timeout');
}

/** For work that is tried again later: lets a full disk or a failed request pass, but no bug. */
export function ignoreExpected(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof RuleError)) throw error;
}
