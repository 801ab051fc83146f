import { expect, test } from 'vitest';
import { passesDiscountLimit, saleTotals } from '../index';

test("a discount typed as the limit's own percentage is within it", () => {
  for (const percent of [0.01, 2.5, 10, 12.35, 33.33, 100]) {
    for (const unitPrice of [1, 5, 15, 995, 12_345, 99_999_995]) {
      const totals = saleTotals(
        [{ qty: 1, unitPrice }] as never,
        { kind: 'percent', percent },
        { taxRatePct: 0 },
      );
      const more = { ...totals, discount: (totals.discount + 1) as never };
      expect([totals, more].map((each) => passesDiscountLimit(each, percent))).toEqual([
        false,
        true,
      ]);
    }
  }
});
