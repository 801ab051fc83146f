import { randomUUID } from 'node:crypto';
import { shiftDate, type ItemKind } from '@cashier/core';
import { bookkeeper, pushAll, salePayloadOf, seededRandom, type Line } from './bookkeeper';
import type { Client } from './client';
import { dayOf, midnightOf, PaperMoney } from './paper-money';

export const FIRST_DAY = '2025-10-20';
export const DAYS = 85;

const MINUTE = 60_000;

type Step = [kind: ItemKind, payload: any, at: number];

/**
 * Three months of made-up money records. The paper books get each as it should have been. The
 * server gets them in any order, among mistakes that are put right later.
 */
export async function randomMoney(owner: Client, seed: number, steps: number) {
  const shop = bookkeeper(owner);
  const random = seededRandom(seed);
  const upTo = (most: number) => 1 + Math.floor(random() * most);
  const oneOf = <T>(choices: readonly T[]) => choices[upTo(choices.length) - 1]!;
  const sometimes = <T>(value: T) => (random() < 0.35 ? value : undefined);
  const start = midnightOf(FIRST_DAY);
  const now = owner.server.now;

  const wallet = await shop.record('account.save', { name: 'GoFood' });
  const accounts = ['cash', 'bank', 'ewallet', wallet];
  const customers = [await shop.contact('customer'), await shop.contact('customer')];
  const contacts = [
    ...customers,
    await shop.contact('supplier', 'Toko'),
    await shop.contact('lender', 'BRI'),
  ];
  const payers = [...accounts, 'cash', 'cash', ...contacts, 'owner', 'opening'];
  const flour = await shop.product({}, start);
  const costs = { goods: upTo(9_000), extra: upTo(3_000) };
  const dish = await shop.product(
    { trackStock: false, purchaseCost: costs.goods, extraCostPerUnit: costs.extra },
    start,
  );
  const costOf = (qty: number) => ({ goods: qty * costs.goods, extra: qty * costs.extra });

  const paper = new PaperMoney();
  // The last never opens, and the one before it never closes.
  const shiftIds = Array.from({ length: 6 }, () => randomUUID());
  const inShift = () => ({ shiftId: random() < 0.7 ? oneOf(shiftIds) : null });
  const usedDates = new Set<string>();
  const dueAfter = (at: number) => sometimes(shiftDate(dayOf(at), upTo(20)));

  function sell(at: number, book: PaperMoney): Step[] {
    const lines: Line[] = [[dish, 2 + upTo(3), 1_000 + upTo(40_000)]];
    const charges = {
      taxRatePct: oneOf([0, 11]),
      servicePct: oneOf([0, 5]),
      taxIncluded: random() < 0.5,
    };
    const rounding = sometimes(upTo(99) - 50) ?? 0;
    const inCash = {
      ...salePayloadOf(lines, { ...charges, rounding, discount: sometimes(upTo(900)) }),
      rounding,
      ...inShift(),
    };
    const method = oneOf(['card', 'transfer', 'ewallet', 'credit', 'credit']);
    const cash = rounding || random() < 0.4 ? upTo(inCash.total - 1) : 0;
    const through = method === 'credit' ? {} : { accountId: sometimes(wallet), fee: sometimes(1) };
    const rest = { method, amount: inCash.total - cash, ...through };
    const payments = sometimes([{ method: 'cash', amount: inCash.total }]) ?? [
      rest,
      ...(cash ? [{ method: 'cash', amount: cash }] : []),
    ];
    const paid = { payments, customerId: oneOf(customers).split(':')[1], dueDate: dueAfter(at) };
    const main = payments.reduce((largest, next) =>
      next.amount > largest.amount ? next : largest,
    );
    const sale = { ...inCash, ...paid, paymentMethod: main.method };
    book.sell(at, sale, costOf(lines[0]![1]));

    const wrongCustomer = { ...sale, customerId: oneOf(customers).split(':')[1] };
    const mistake = sometimes(oneOf([{ ...inCash, customerId: sale.customerId }, wrongCustomer]));
    const correction: Step[] = mistake ? [['sale.payments', { id: sale.id, ...paid }, now]] : [];
    return [['sale.create', mistake ?? sale, at], ...refunds(at, sale, book), ...correction];
  }

  function refunds(soldAt: number, sale: any, book: PaperMoney): Step[] {
    const made: Step[] = [];
    let [at, before] = [soldAt, 0];
    while (made.length < 2 && random() < 0.3) {
      at += upTo(2_000) * MINUTE + 1;
      const lines = [{ lineId: sale.lines[0].id, qty: 1, restock: random() < 0.5 }];
      const given = {
        amount: upTo(Math.floor(sale.total / 2)),
        method: oneOf(['cash', 'transfer', 'credit']),
      };
      const refund = {
        id: randomUUID(),
        saleId: sale.id,
        lines,
        ...given,
        ...inShift(),
        reason: 'Retur',
      };
      book.refund(at, refund, sale, before, costOf(lines[0]!.restock ? 1 : 0));
      before += refund.amount;
      made.push(['sale.refund', refund, at]);
    }
    return random() < 0.5 ? made : made.reverse();
  }

  function spend(at: number, book: PaperMoney): Step[] {
    // Two expenses at one noon would stand in their order of arrival.
    const earlier = shiftDate(dayOf(at), -upTo(70));
    const date = random() < 0.5 || usedDates.has(earlier) ? dayOf(at) : earlier;
    usedDates.add(date);
    const fields = () => {
      const months = sometimes(upTo(14)) ?? null;
      return {
        ...{ category: oneOf(['Sewa', 'Gaji', 'Pasar']), amount: upTo(200_000), months },
        ...{ paidFrom: oneOf(payers), dueDate: dueAfter(at) ?? null, ...inShift() },
        covers: oneOf([null, null, 'extra', 'goods']),
        equipment: months !== null && random() < 0.4,
        endedOn: (months && sometimes(shiftDate(date, upTo(90)))) ?? null,
      };
    };
    const expense = { id: randomUUID(), date, ...fields() };
    book.spend(at, expense);
    const right: Step = ['expense.save', expense, at];
    const wrong: Step = [
      'expense.save',
      { ...expense, ...fields(), date: shiftDate(date, -9) },
      at,
    ];
    return sometimes([wrong, ['expense.save', expense, now] as Step]) ?? [right];
  }

  /** The record as it is, or first with other fields and then by a correction that gives no time. */
  function maybeMistyped(kind: ItemKind, payload: any, wrong: object, at: number): Step[] {
    const mistake = { ...payload, ...wrong, id: randomUUID() };
    const corrected: Step[] = [
      [kind, mistake, at],
      [kind, { ...payload, shiftId: undefined, replaces: mistake.id }, now],
    ];
    return sometimes(corrected) ?? [[kind, payload, at]];
  }

  function move(at: number, book: PaperMoney): Step[] {
    const from = oneOf([...payers, ...customers, 'tax', 'income', 'loss']);
    const to = oneOf([...payers, ...accounts, 'tax', 'loss'].filter((place) => place !== from));
    const moved = {
      id: randomUUID(),
      from,
      to,
      amount: 500 + upTo(90_000),
      fee: sometimes(upTo(500)) ?? 0,
      dueDate: dueAfter(at),
      ...inShift(),
    };
    book.move(at, moved);
    return maybeMistyped('money.move', moved, { from: 'income', amount: 7_000 }, at);
  }

  function count(at: number, book: PaperMoney): Step[] {
    const counted = {
      id: randomUUID(),
      accountId: oneOf(accounts),
      counted: upTo(300_000),
      asLoss: random() < 0.5,
    };
    book.count(at, counted);
    return maybeMistyped('money.count', counted, { accountId: oneOf(accounts), counted: 5 }, at);
  }

  function buy(at: number, book: PaperMoney): Step[] {
    const qty = upTo(50);
    const purchase = {
      id: randomUUID(),
      productId: flour.id,
      qty,
      totalCost: qty * 1_000,
      paidFrom: oneOf(payers),
      dueDate: dueAfter(at),
      ...inShift(),
    };
    book.buy(at, purchase);
    return maybeMistyped('stock.in', purchase, { totalCost: 7, paidFrom: oneOf(payers) }, at);
  }

  function runShift(id: string, index: number): Step[] {
    const openedAt = start + upTo((DAYS - 5) * 24) * 60 * MINUTE - 30 * MINUTE - index;
    const closedAt = openedAt + upTo(30) * 60 * MINUTE;
    const [float, counted] = [upTo(200_000), upTo(400_000)];
    const opening = sometimes<Step[]>([
      ['shift.open', { id, float: 3 }, openedAt],
      ['shift.float', { id, float }, now],
    ]) ?? [['shift.open', { id, float }, openedAt]];
    if (index === shiftIds.length - 2) return opening;
    paper.close(closedAt, { id, float, counted });
    const mistyped = sometimes<Step>(['shift.close', { id, counted: 7 }, closedAt]);
    const right: Step = ['shift.close', { id, counted }, mistyped ? now : closedAt];
    return mistyped ? [...opening, mistyped, right] : [...opening, right];
  }

  const UNDOING = {
    sale: 'sale.void',
    expense: 'expense.delete',
    money: 'money.cancel',
    stock: 'stock.cancel',
  } as const;
  const chains = Array.from({ length: steps }, (_, step): Step[] => {
    const at = start + (upTo((DAYS - 3) * 24) - 1) * 60 * MINUTE + (step + 1) * 1_000;
    const deed = oneOf([sell, sell, sell, move, move, spend, count, buy]);
    if (random() < 0.85) return deed(at, paper);
    const mistaken = deed(at, new PaperMoney());
    const [kind, { id }] = deed === sell ? mistaken[0]! : mistaken.at(-1)!;
    return [...mistaken, [UNDOING[kind.split('.')[0] as 'sale'], { id, reason: 'Salah' }, now]];
  });

  chains.push(...shiftIds.slice(0, -1).map(runShift));

  const items = [];
  for (let left = chains; left.length > 0; left = left.filter((chain) => chain.length > 0)) {
    items.push(owner.item(...oneOf(left).shift()!));
  }
  await pushAll(owner, items);
  return { paper, places: [...accounts, ...contacts, 'tax'] };
}
