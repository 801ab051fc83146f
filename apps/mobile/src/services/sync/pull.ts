import {
  keysNeededBy,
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
import { hasRecord } from '../outbox/dependencies';
import { OUTBOX_KINDS, type OutboxItem } from '../outbox/item';
import type { Cache } from '../records/cache';
import type { Rows } from '../records/tables';
import { asAdmitted, type SignIn } from '../auth/sign-ins';
import { dropPrivateData } from '../auth/handover';
import { createDownloader, type Download } from './download';
import { itemsLostByServer } from './requeue';
import { returnCopies } from './return-copies';
import type { Timekeeper } from './timekeeper';

interface Pulled {
  changed: boolean;
  isReset: boolean;
  /** The refused items that lacked a record which has now arrived. */
  supplied: OutboxItem[];
}

type Pull = (signIn: SignIn, member: Member) => Promise<Pulled>;

function isSupplied(item: OutboxItem, cached: Rows, { rows, since, isReset }: Download): boolean {
  const wasRestored = isReset && since !== null;
  return keysNeededBy(OUTBOX_KINDS[item.kind], item).some(
    (key) => hasRecord(rows, key) && (wasRestored || !hasRecord(cached, key)),
  );
}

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
  const { signIns, cache, copies, installation, outbox, view } = device;
  const downloadFor = createDownloader(device, time);
  let lastDay: LocalDate | undefined;

  return async (signIn, member) => {
    const { businessId } = member;
    const ours = outbox.items().filter((item) => item.businessId === businessId);
    const asked = ours.slice(0, MOST_ITEMS_ASKED_ABOUT).map(({ id }) => id);
    const sent = asked.filter(outbox.isAccepted);
    const outboxIds = { sent, unsent: asked.filter((id) => !outbox.isAccepted(id)) };
    let download = await downloadFor(signIn, outboxIds);
    // Before the cursor is stored, so that a device which is stopped half-way starts again.
    while (download.isReset && (await returnCopies(signIns.apiOf(signIn), copies, businessId))) {
      download = await downloadFor(signIn, outboxIds);
    }
    const { since, cursor, isReset, rows, utcOffsetMinutes, today } = download;
    const row = rows.members.get(member.id) ?? cache.rows().members.get(member.id);
    const me = asAdmitted(signIn, row ?? member);
    const holder = { id: me.id, businessId, role: me.role };
    const isCurrent = (): boolean =>
      signIns.current()?.id === signIn.id &&
      signIns.current()?.byPin === signIn.byPin &&
      cache.head().cursor === since;

    if (isReset && isCurrent()) await outbox.put(itemsLostByServer(device, holder, rows, today));
    // A restored server may have forgotten this device's prefix, and give it to another.
    if (isReset || !installation.hasPrefix(businessId)) {
      const { registerDevice } = signIns.apiOf(signIn);
      await installation.register(businessId, registerDevice).catch(ignoreExpected);
    }
    if (!isCurrent()) return { changed: false, isReset: false, supplied: [] };

    // No pause from here until the view is refreshed, or a sale would be shown on half a pull.
    const roleChanged = cache.head().holder?.role !== me.role;
    const supplied = outbox
      .unsent()
      .filter((item) => item.refused && isSupplied(item, cache.rows(), download));
    if (isReset) cache.replace(rows);
    else for (const table of TABLE_NAMES) rows[table].forEach((row) => cache.put(table, row));
    cache.setHead({ holder, cursor, utcOffsetMinutes });
    copies.add(businessId, download.copies);
    const settled = settleItems(device, sent, download);
    const isNewDay = lastDay !== today;
    if (isNewDay || rows.expenses.size > 0) dropOldHistory(cache, today);
    lastDay = today;
    const changed = settled > 0 || TABLE_NAMES.some((table) => rows[table].size > 0);
    if (changed || isNewDay) {
      cache.setHead({ settled: [] });
      view.refresh();
    }

    await saveCacheThenClearSettled(device).catch(ignoreExpected);
    await copies.dropOld(download.now).catch(ignoreExpected);
    if (roleChanged) await dropPrivateData(device);
    if (me.role !== member.role || !member.active) await signIns.setMember(signIn, me);
    return { changed, isReset, supplied };
  };
}
