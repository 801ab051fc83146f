import type { Figure, Money, Period } from '@cashier/core';

export interface TracedProps<Traced extends Figure> {
  figure: Traced;
  period: Period;
  amount: Money | undefined;
}
