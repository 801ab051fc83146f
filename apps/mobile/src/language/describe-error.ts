import { LIMITS, type Failure, type ProblemCode } from '@cashier/core';
import type { TFunction } from 'i18next';
import { toFailure } from '@/services/failure';

/** A failure in the user's language. A code that only a newer server knows keeps its message. */
export function describeFailure(
  { code, values, message }: Pick<Failure, 'code'> & Partial<Failure>,
  t: TFunction,
): string {
  return t(`problems.${code as ProblemCode}`, {
    defaultValue: message ?? t('problems.invalid'),
    replace: { ...LIMITS, ...values },
  });
}

export function describeError(error: unknown, t: TFunction): string {
  return describeFailure(toFailure(error), t);
}
