import { REFUSALS, type RefusalCode } from '@cashier/core';

/** A request that is turned down for something other than its input, which is a `RuleError`. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly retryAfterSeconds?: number,
  ) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.name = 'Refusal';
    this.status = status;
  }
}
