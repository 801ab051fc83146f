import { localDateAt } from '../time/periods';
import type { SalesQuery } from './queries';
import type { Sale } from './records';
import { hasSaleNumberPart, matchesSaleNumber } from './sale-number-search';
import type { UtcOffsetMinutes } from '../time/utc-offset';

export function isLineOf(itemId: string | undefined, line: Sale['lines'][number]): boolean {
  return !itemId || (line.productId ?? line.bundleId) === itemId;
}

/** What `GET /sales` does with a query, for the sales that a device holds itself. */
export function matchesSalesQuery(
  sale: Sale,
  query: SalesQuery,
  utcOffsetMinutes: UtcOffsetMinutes,
): boolean {
  const { from, to, memberId, itemId, paymentMethod, status, number, having } = query;
  const day = from || to ? localDateAt(sale.createdAt, utcOffsetMinutes) : '';
  return (
    (!from || day >= from) &&
    (!to || day <= to) &&
    (!memberId || sale.memberId === memberId) &&
    (!query.shiftId || sale.shiftId === query.shiftId) &&
    (!paymentMethod || sale.payments.some(({ method }) => method === paymentMethod)) &&
    (!status || sale.status === status) &&
    (!having || Boolean(sale[having === 'correction' ? 'costCorrection' : having])) &&
    (!query.numberPart || hasSaleNumberPart(sale.number, query.numberPart)) &&
    (!number || matchesSaleNumber(sale.number, number)) &&
    sale.lines.some((line) => isLineOf(itemId, line))
  );
}
