import {
  asDebt,
  compareText,
  familyOf,
  isContactKind,
  memberOfFamily,
  NO_MONEY,
  overdueOn,
  type Account,
  type Business,
  type Debt,
  type LocalDate,
  type Page,
} from '@cashier/core';
import { z } from 'zod';
import { postedBalances } from '../books/balances';
import { dayEnd } from '../books/paging';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { loadDues, workDues } from './dues';
import { findContacts } from './places';

const PAGE_SIZE = 500;

const rankSchema = z.object({ overdue: z.int(), balance: z.int(), place: z.string() });
type Rank = z.infer<typeof rankSchema>;

const byUrgency = (a: Rank, b: Rank): number =>
  b.overdue - a.overdue || b.balance - a.balance || compareText(a.place, b.place);

const findPostedSince = prepared((db, p: { businessId: string; end: number }) =>
  db
    .selectFrom('postings')
    .select('account')
    .where('businessId', '=', p.businessId)
    .where('createdAt', '>=', p.end),
);

/** Every contact's place that is not 0 at the end of a date, the most overdue first. */
export async function listDebts(
  db: Db,
  business: Business,
  on: LocalDate,
  cursor?: string,
): Promise<Page<Debt>> {
  const businessId = business.id;
  const end = dayEnd(on, business.timeZone);
  const stored = await loadDues(db, businessId);
  const changedSince = new Set(
    (await findPostedSince(db, { businessId, end })).map(({ account }) => account),
  );
  const debts: (Omit<Debt, 'name'> & { place: Account })[] = [];
  for (const { account, amount } of await postedBalances(db, businessId, on)) {
    const kind = familyOf(account);
    if (amount === 0 || !isContactKind(kind)) continue;
    const dues = changedSince.has(account)
      ? await workDues(db, businessId, account, { on, end })
      : (stored.get(account) ?? []);
    const dates = { overdue: overdueOn(on, dues), dueDate: dues[0]?.dueDate ?? null };
    debts.push({
      place: account,
      balance: asDebt(kind, amount),
      ...dates,
      due: dues[0]?.amount ?? NO_MONEY,
    });
  }

  const after = cursor ? decodeCursor(rankSchema, cursor) : undefined;
  const left = debts.filter((debt) => !after || byUrgency(debt, after) > 0).sort(byUrgency);
  const page = left.slice(0, PAGE_SIZE);
  const contacts = await findContacts(
    db,
    businessId,
    page.map(({ place }) => memberOfFamily(place)),
  );
  const names = new Map(contacts.map(({ id, name }) => [id, name]));
  return {
    items: page.map((debt) => ({ ...debt, name: names.get(memberOfFamily(debt.place)) ?? '' })),
    next: left.length > PAGE_SIZE ? encodeCursor(rankSchema.parse(page.at(-1))) : null,
  };
}
