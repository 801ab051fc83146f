import { localDateAt, weekEnding, type Member, type PullReply } from '@cashier/core';
import { ignoreExpected } from '../failure';
import { todayOf, type Parts } from '../parts';
import { emptyRows, putRow, TABLE_NAMES, type Rows } from '../records/tables';
import { dropPrivateData } from '../session/handover';
import type { SignIn } from '../session/accounts';
import { itemsLostByServer } from './requeue';

/** Pages are gathered and shown together, so no screen sees a recipe without its ingredients. */
interface Download {
  signInId: string;
  /** The cache's cursor when it began. */
  since: string | null;
  cursor: string | null;
  isReset: boolean;
  rows: Rows;
}

export interface PullOutcome {
  changed: boolean;
  isReset: boolean;
}

const UNCHANGED: PullOutcome = { changed: false, isReset: false };

function dropOldHistory(parts: Parts): void {
  const { cache } = parts;
  const { sales, expenses, attendance } = cache.rows();
  const { from } = weekEnding(todayOf(parts));
  for (const [id, { createdAt }] of sales) {
    if (localDateAt(createdAt, cache.head().utcOffsetMinutes) < from) cache.remove('sales', id);
  }
  for (const [id, { date }] of expenses) if (date < from) cache.remove('expenses', id);
  for (const [key, { date }] of attendance) if (date < from) cache.remove('attendance', key);
}

export function createPuller(
  parts: Parts,
): (signIn: SignIn, member: Member) => Promise<PullOutcome> {
  const { accounts, cache, installation, outbox, view } = parts;
  /** Kept when a page fails, so that a weak signal still gets to the last one. */
  let download: Download | undefined;
  let droppedOn: string | undefined;

  async function gather(signIn: SignIn): Promise<Download & Pick<PullReply, 'utcOffsetMinutes'>> {
    const { cursor } = cache.head();
    let gathered =
      download?.signInId === signIn.id && download.since === cursor
        ? download
        : {
            signInId: signIn.id,
            since: cursor,
            cursor,
            isReset: cursor === null,
            rows: emptyRows(),
          };
    for (;;) {
      const page = await accounts.apiOf(signIn).pull(gathered.cursor);
      if (page.reset) gathered = { ...gathered, isReset: true, rows: emptyRows() };
      for (const table of TABLE_NAMES) {
        for (const row of page.changes[table]) putRow(gathered.rows, table, row);
      }
      download = gathered = { ...gathered, cursor: page.cursor };
      await installation.correctClock(page.serverTime);
      if (!page.hasMore) return { ...gathered, utcOffsetMinutes: page.utcOffsetMinutes };
    }
  }

  return async (signIn, member) => {
    const { businessId } = member;
    const accepted = outbox.items().filter(({ id }) => outbox.isAccepted(id));
    const { since, cursor, isReset, rows, utcOffsetMinutes } = await gather(signIn);
    const me = rows.members.get(member.id) ?? cache.rows().members.get(member.id) ?? member;
    const holder = { id: me.id, businessId, role: me.role };
    const isCurrent = (): boolean =>
      accounts.current()?.id === signIn.id && cache.head().cursor === since;

    if (isReset || !installation.hasPrefix(businessId)) {
      if (isReset && isCurrent()) await outbox.put(itemsLostByServer(parts, holder, rows));
      // A restored server may have forgotten this device's prefix, and give it to another.
      await installation
        .register(businessId, accounts.apiOf(signIn).registerDevice)
        .catch(ignoreExpected);
    }
    download = undefined;
    if (!isCurrent()) return UNCHANGED;

    const roleChanged = cache.head().holder?.role !== me.role;
    const changed = isReset || TABLE_NAMES.some((table) => rows[table].size > 0);
    if (isReset) cache.replace(rows);
    else for (const table of TABLE_NAMES) rows[table].forEach((row) => cache.put(table, row));
    cache.setHead({ holder, cursor, utcOffsetMinutes });
    const isNewDay = droppedOn !== todayOf(parts);
    if (isNewDay || rows.expenses.size > 0) dropOldHistory(parts);
    droppedOn = todayOf(parts);

    // What a server accepted just before it was restored is sent again.
    const acceptedIds = accepted.map(({ id }) => id);
    if (isReset) outbox.setAccepted(acceptedIds, false);
    const arrived = outbox.items().filter(({ id }) => cache.rows().sales.has(id));
    const settled = [...new Set([...(isReset ? [] : acceptedIds), ...arrived.map(({ id }) => id)])];
    outbox.settle(settled);
    if (changed || isNewDay || settled.length > 0) view.refresh();

    await cache.save().catch(ignoreExpected);
    await outbox.remove(settled);
    if (roleChanged) await dropPrivateData(parts);
    if (me.role !== member.role) await accounts.setMember(signIn, me);
    return { changed: changed || settled.length > 0, isReset };
  };
}
