import type { Failure } from '@cashier/core';
import { ApiError, refusalOf } from '../failure';

/** Which of the two must be updated before they can work together. */
export type Outdated = 'app_too_old' | 'server_too_old';

export function outdatedOf({ code }: Failure): Outdated | null {
  return code === 'app_too_old' || code === 'server_too_old' ? code : null;
}

/** Release 0.1.0 cannot say this of itself. */
export function serverTooOld(): ApiError {
  return new ApiError('server', refusalOf('server_too_old').failure);
}

/** For a route that names no record, and so is found on any server that has it. */
export function explainMissingRoute(error: unknown): never {
  throw error instanceof ApiError && error.status === 404 ? serverTooOld() : error;
}
