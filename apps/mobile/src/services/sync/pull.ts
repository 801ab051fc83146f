import {
  MOST_ITEMS_ASKED_ABOUT,
  SYNCED_TABLES,
  TABLE_NAMES,
  weekEnding,
  type LocalDate,
  type Member,
  type TableName,
} from '@cashier/core';
import { ignoreExpected } from '../failure';
import { saveCacheThenClearSettled, type DeviceData } from '../device-data';
import type { Cache } from '../records/cache';
import type { SignIn } from '../auth/sign-ins';
import { dropPrivateData } from '../auth/handover';
import { createDownloader, type Download } from './download';
import { itemsLostByServer } from './requeue';
import type { Timekeeper } from './timekeeper';

export type Pull = (
  signIn: SignIn,
  member: Member,
) => Promise<{ changed: boolean; isReset: boolean }>;

function dropOldHistory(cache: Cache, today: LocalDate): void {
  const { from } = weekEnding(today);
  const { utcOffsetMinutes } = cache.head();
  function dropFrom<Name extends TableName>(table: Name): void {
    const { dayOf } = SYNCED_TABLES[table];
    if (!dayOf) return;
    for (const [key, row] of cache.rows()[table]) {
      if (dayOf(row, utcOffsetMinutes) < from) cache.remove(table, key);
    }
  }
  TABLE_NAMES.forEach(dropFrom);
}

/**
 * Takes out of the queue the items whose effects the cache now has, and answers how many. An item
 * that was `sent` and is not among them has been lost in a restore, and goes again.
 */
function settleItems({ outbox }: DeviceData, sent: string[], { accepted }: Download): number {
  const missing = sent.filter((id) => !accepted.has(id));
  const lost = missing.filter((id) => !outbox.wasRemovedElsewhere(id));
  if (lost.length > 0) outbox.setAccepted(lost, false);
  const settled = [...accepted, ...missing.filter(outbox.wasRemovedElsewhere)];
  outbox.settle(settled);
  return settled.length;
}

export function createPuller(device: DeviceData, time: Timekeeper): Pull {
  const { signIns, cache, installation, outbox, view } = device;
  const downloadFor = createDownloader(device, time);
  let lastDay: LocalDate | undefined;

  return async (signIn, member) => {
    const { businessId } = member;
    const ours = outbox.items().filter((item) => item.businessId === businessId);
    const asked = ours.slice(0, MOST_ITEMS_ASKED_ABOUT).map(({ id }) => id);
    const sent = asked.filter(outbox.isAccepted);
    const download = await downloadFor(signIn, asked);
    const { since, cursor, isReset, rows, utcOffsetMinutes, today } = download;
    const me = rows.members.get(member.id) ?? cache.rows().members.get(member.id) ?? member;
    const holder = { id: me.id, businessId, role: me.role };
    const isCurrent = (): boolean =>
      signIns.current()?.id === signIn.id && cache.head().cursor === since;

    if (isReset && isCurrent()) await outbox.put(itemsLostByServer(device, holder, rows, today));
    // A restored server may have forgotten this device's prefix, and give it to another.
    if (isReset || !installation.hasPrefix(businessId)) {
      const { registerDevice } = signIns.apiOf(signIn);
      await installation.register(businessId, registerDevice).catch(ignoreExpected);
    }
    if (!isCurrent()) return { changed: false, isReset: false };

    // No pause from here until the view is refreshed, or a sale would be shown on half a pull.
    const roleChanged = cache.head().holder?.role !== me.role;
    if (isReset) cache.replace(rows);
    else for (const table of TABLE_NAMES) rows[table].forEach((row) => cache.put(table, row));
    cache.setHead({ holder, cursor, utcOffsetMinutes });
    const settled = settleItems(device, sent, download);
    const isNewDay = lastDay !== today;
    if (isNewDay || rows.expenses.size > 0) dropOldHistory(cache, today);
    lastDay = today;
    const changed = settled > 0 || TABLE_NAMES.some((table) => rows[table].size > 0);
    if (changed || isNewDay) {
      cache.setHead({ settled: outbox.settledIds() });
      view.refresh();
    }

    await saveCacheThenClearSettled(device).catch(ignoreExpected);
    if (roleChanged) await dropPrivateData(device);
    if (me.role !== member.role || !member.active) await signIns.setMember(signIn, me);
    return { changed, isReset };
  };
}
