import {
  compareText,
  itemFigures,
  notableItems,
  periodFigures,
  RECENT_DAYS,
  type Business,
  type Period,
  type Report,
} from '@cashier/core';
import { millisecondsInDay } from 'date-fns/constants';
import { balanceOf } from '../books/balances';
import { loadFreeItemIds } from '../checks/marks';
import type { Db } from '../db/database';
import { sellingDevices } from '../devices/devices';
import { loadItemFigures } from './item-sales';
import { loadPeriodTotals, loadPreviousProfit } from './period-totals';
import { loadStockBelowZero, withNames } from './stock-on-hand';

export async function loadReport(
  db: Db,
  business: Business,
  period: Period,
  now: number,
): Promise<Report> {
  const notable = notableItems(await loadItemFigures(db, business, period));
  const items = itemFigures(await withNames(db, business.id, notable));
  const free = new Set(await loadFreeItemIds(db, business.id));
  const stockValuation = await balanceOf(db, business.id, ['stock'], period.to);
  return {
    currency: business.currency,
    ...periodFigures(await loadPeriodTotals(db, business.id, period), stockValuation),
    ...items,
    withoutCost: items.withoutCost.filter(({ id }) => !free.has(id)),
    belowZero: (await loadStockBelowZero(db, business, period.to))
      .map(({ id, name, qty }) => ({ id, name, qty }))
      .sort((a, b) => a.qty - b.qty || compareText(a.name, b.name)),
    devices: await sellingDevices(db, business.id, now - RECENT_DAYS * millisecondsInDay),
    previous: await loadPreviousProfit(db, business, period, now),
  };
}
