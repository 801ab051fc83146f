import {
  compareText,
  itemFigures,
  periodFigures,
  RECENT_DAYS,
  totalOf,
  type Business,
  type Period,
  type Report,
} from '@cashier/core';
import { millisecondsInDay } from 'date-fns/constants';
import { loadFreeItemIds } from '../checks/marks';
import type { Db } from '../db/database';
import { sellingDevices } from '../devices/devices';
import { loadItemSales } from './item-sales';
import { loadPeriodTotals, loadPreviousProfit } from './period-totals';
import { loadStockValues, withNames } from './stock-on-hand';

export async function loadReport(
  db: Db,
  business: Business,
  period: Period,
  now: number,
): Promise<Report> {
  const stock = await loadStockValues(db, business, period.to);
  const belowZero = await withNames(
    db,
    business.id,
    stock.filter(({ qty }) => qty < 0),
  );
  const items = itemFigures(await loadItemSales(db, business.id, period));
  const free = new Set(await loadFreeItemIds(db, business.id));
  return {
    currency: business.currency,
    ...periodFigures(await loadPeriodTotals(db, business.id, period), totalOf(stock, 'value')),
    ...items,
    withoutCost: items.withoutCost.filter(({ id }) => !free.has(id)),
    belowZero: belowZero
      .map(({ id, name, qty }) => ({ id, name, qty }))
      .sort((a, b) => a.qty - b.qty || compareText(a.name, b.name)),
    devices: await sellingDevices(db, business.id, now - RECENT_DAYS * millisecondsInDay),
    previous: await loadPreviousProfit(db, business, period, now),
  };
}
