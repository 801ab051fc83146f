import {
  accountsOf,
  activityOf,
  CASH_SOURCES,
  expenseCategoryKey,
  LISTED_BY_DAY,
  LISTED_FIGURES,
  memberOfFamily,
  sumFigures,
  type Account,
  type Business,
  type ListedPosting,
  type Page,
  type PostingsQuery,
  type Topic,
} from '@cashier/core';
import { sql } from 'kysely';
import { accountsIn } from '../books/balances';
import { cursorAfter, lastBeforeMore, leftInSpan, PAGE_SIZE, spanOf } from '../books/paging';
import { plainSalesOf } from '../books/plain-sales';
import { balanceAfter } from '../books/running-balance';
import type { Db } from '../db/database';
import { listDays } from './list-days';
import { describePostings, oneForEachRecord, type FoundPosting } from './posting-records';

interface Selection {
  accounts: readonly Account[];
  topics?: Topic[];
}

async function selectionOf(db: Db, businessId: string, query: PostingsQuery): Promise<Selection> {
  const { place, account, category, flow, source } = query;
  if (place) return { accounts: accountsOf(place) };
  if (account) return { accounts: LISTED_FIGURES[account] };
  if (category) {
    const key = expenseCategoryKey(category);
    const spellings = await accountsIn(db, businessId, 'expense');
    return {
      accounts: spellings.filter((each) => expenseCategoryKey(memberOfFamily(each)) === key),
    };
  }
  const topics = CASH_SOURCES.filter((each) =>
    source ? each === source : activityOf(each) === flow,
  );
  return { accounts: await accountsIn(db, businessId, 'money'), topics };
}

/** Up to a page and one more from each index, of which the newest make the page. */
async function findPostings(
  db: Db,
  business: Business,
  { accounts, topics }: Selection,
  query: PostingsQuery,
): Promise<FoundPosting[]> {
  const span = spanOf(query, business.timeZone);
  const found: FoundPosting[] = [];
  for (const account of accounts) {
    const { rows } = await sql<FoundPosting>`
      select "createdAt", "arrival", "recordId", max("type") as "type", sum("amount") as "amount",
        max("dueDate") as "dueDate", max("settles") as "settles",
        coalesce(max(nullif("other", 'fees')), 'fees') as "other"
      from "postings"
      where "businessId" = ${business.id} and "account" = ${account}
        and ${leftInSpan('postings', span, query.cursor)}
        ${topics ? sql`and "topic" in (${sql.join(topics)})` : sql``}
      group by "createdAt", "arrival", "recordId"
      order by "createdAt" desc, "arrival" desc, "recordId" desc limit ${PAGE_SIZE + 1}`.execute(
      db,
    );
    found.push(...rows);
  }
  for (const { condition, amount } of topics?.includes('sales') === false
    ? []
    : plainSalesOf(accounts)) {
    const { rows } = await sql<FoundPosting>`
      select "createdAt", "arrival", "id" as "recordId", 'sale' as "type", ${amount} as "amount",
        '' as "dueDate", '' as "settles", 'sales' as "other"
      from "sales"
      where "businessId" = ${business.id} and ${condition} and ${leftInSpan('sales', span, query.cursor)}
      order by "createdAt" desc, "arrival" desc limit ${PAGE_SIZE + 1}`.execute(db);
    found.push(...rows);
  }
  return oneForEachRecord(found);
}

/** The records behind a place or a figure, newest first. */
export async function listPostings(
  db: Db,
  business: Business,
  query: PostingsQuery,
  now: number,
): Promise<Page<ListedPosting>> {
  const selection = await selectionOf(db, business.id, query);
  const { accounts, topics } = selection;
  if (accounts.some((account) => LISTED_BY_DAY.includes(account))) {
    return listDays(db, business, accounts, query, now);
  }
  const found = await findPostings(db, business, selection, query);
  const page = found.slice(0, PAGE_SIZE);
  let balance = page[0] && !topics ? await balanceAfter(db, business, accounts, page[0]) : null;
  const items = (await describePostings(db, business.id, page)).map((posting) => {
    const item = { ...posting, balanceAfter: balance };
    if (balance !== null) balance = sumFigures(balance, -posting.amount);
    return item;
  });
  return { items, next: cursorAfter(lastBeforeMore(found)) };
}
