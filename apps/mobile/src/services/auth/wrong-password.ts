import { RuleError } from '@cashier/core';
import { toFailure } from '../failure';

/** For a signed-in user only the password can be wrong, so a form can say that beside it. */
export function blamePassword(error: unknown): never {
  const isWrong = toFailure(error).code === 'wrong_credentials';
  throw isWrong ? new RuleError('wrong_password', 'password') : error;
}
