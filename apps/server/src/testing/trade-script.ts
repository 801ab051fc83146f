import { randomUUID } from 'node:crypto';
import { SINCE_THE_START, type ItemKind } from '@cashier/core';
import { salePayloadOf, seededRandom, type Line } from './bookkeeper';
import { PaperBooks } from './paper-books';

export const FIRST_MIDNIGHT = Date.parse('2026-01-09T00:00:00+07:00');
const HOUR = 3_600_000;
const HOURS = 6 * 24;

export interface Deed {
  kind: ItemKind;
  payload: any;
  at: number;
  /** Deeds that share one of these must reach the server in their order. */
  follows: string[];
}

export function dice(seed: number) {
  const random = seededRandom(seed);
  const upTo = (most: number) => 1 + Math.floor(random() * most);
  return { random, upTo, oneOf: <T>(choices: readonly T[]) => choices[upTo(choices.length) - 1]! };
}

/**
 * Six days of made-up trade, and the same on paper. `tidy` trade comes in order, undoes nothing
 * and has ample stock; the other kind comes in any order, with every sort of second thought.
 */
export function tradeScript(seed: number, steps: number, tidy = false) {
  const { random, upTo, oneOf } = dice(seed);
  const [rice, milk, soda, bread, syrup, latte, delivery, combo] = Array.from({ length: 8 }, () =>
    randomUUID(),
  ) as [string, string, string, string, string, string, string, string];
  const products = [rice, milk, soda, bread, syrup, latte, delivery];
  const stocked = [rice, milk, soda, bread];
  const partsOf = new Map([
    [bread, [rice, syrup]],
    [syrup, [milk, soda]],
    [latte, [syrup, milk, bread, delivery]],
    [combo, [latte, bread, soda]],
  ]);

  const paper = new PaperBooks();
  const deeds: Deed[] = [];
  /** The stock records, sales and refunds that stand. */
  const standing = new Set<Deed>();
  let at = FIRST_MIDNIGHT;
  const anyTime = () => FIRST_MIDNIGHT + (upTo(HOURS) - 1) * HOUR;
  const sometimes = <T>(value: T, chance = 0.25) =>
    !tidy && random() < chance ? value : undefined;
  const amount = (most: number) => upTo(most) / 1000;
  const cost = (most: number) => sometimes(0, 0.3) ?? oneOf([upTo(most), upTo(most / 20)]);

  function send(kind: ItemKind, fields: object, ...follows: string[]): Deed {
    const payload = JSON.parse(JSON.stringify({ id: randomUUID(), ...fields }));
    const time = paper.add(kind, payload, at);
    // Whether a record of soda is taken depends on the edits of its tracking that came before.
    const ofSoda = kind.startsWith('stock.') && JSON.stringify(payload).includes(soda);
    const deed = {
      kind,
      payload,
      at,
      follows: [...follows, payload.id, `${time}`, ...(ofSoda ? ['edits'] : [])],
    };
    deeds.push(deed);
    return deed;
  }

  function edit(id: string, isNew = false) {
    const parts = (partsOf.get(id) ?? []).filter((_, index) => index === 0 || random() < 0.7);
    const named = isNew ? { id, name: `Item ${products.indexOf(id)}`, price: 20_000 } : { id };
    const costsFrom = isNew
      ? undefined
      : sometimes(oneOf([SINCE_THE_START, new Date(anyTime()).toISOString()]), 0.4);
    if (id === combo) {
      const items = parts.map((productId) => ({ productId, qty: amount(1500) }));
      return send('bundle.save', { ...named, costsFrom, items }, 'edits');
    }
    const fields = Object.entries({
      purchaseCost: cost(9_000),
      extraCostPerUnit: oneOf([0, 0, upTo(900)]),
      perQty: oneOf([1, 1, 3, 0.7]),
      recipe: parts.map((ingredientId) => ({ ingredientId, qty: amount(1500) })),
    }).filter(() => isNew || random() < 0.6);
    // The past of its tracking can change only for what is never received or counted.
    const toggles =
      id === delivery || (id === soda && !costsFrom) ? sometimes(random() < 0.5, 0.7) : undefined;
    const trackStock = isNew ? stocked.includes(id) : toggles;
    return send(
      'product.save',
      { ...named, costsFrom, trackStock, ...Object.fromEntries(fields) },
      'edits',
    );
  }

  const isSodaTracked = () => paper.catalog.at(soda, [Infinity, 0]).trackStock;
  const anyStocked = () => oneOf(stocked.filter((id) => id !== soda || isSodaTracked()));
  const ownTime = () => sometimes(new Date(anyTime()).toISOString());
  const stockFields: Record<string, () => object> = {
    'stock.in': () => ({
      productId: anyStocked(),
      qty: amount(30_000),
      [oneOf(['unitCost', 'totalCost'])]: cost(15_000),
      deliveredAt: ownTime(),
    }),
    'stock.purchase': () => ({
      lines: Array.from({ length: upTo(3) }, () => {
        return { productId: anyStocked(), qty: amount(9_000), totalCost: 500 + upTo(50_000) };
      }),
      discount: upTo(500),
      freight: oneOf([0, upTo(2_000)]),
      deliveredAt: ownTime(),
    }),
    'stock.adjust': () => ({
      productId: anyStocked(),
      countedQty: sometimes(0) ?? (upTo(20_000) + (tidy ? 5e6 : 0)) / 1000,
      reason: 'Count',
      countedAt: ownTime(),
    }),
    'stock.produce': () => ({ productId: bread, qty: upTo(8), madeAt: ownTime() }),
    'stock.out': () => ({
      productId: anyStocked(),
      qty: amount(3_000),
      use: oneOf(['waste', 'owner']),
      at: ownTime(),
    }),
  };
  const move = (kind = oneOf(Object.keys(stockFields))) =>
    standing.add(send(kind as ItemKind, stockFields[kind]!()));

  function sell() {
    const lines = Array.from({ length: upTo(3) }, (): Line => {
      const id = oneOf([...products, combo]);
      const item = { id, name: 'Item', price: 5_000 + upTo(30_000), isBundle: id === combo };
      const pack = id === combo ? undefined : sometimes({ unitSize: oneOf([12, 0.25]) }, 0.1);
      return [item, oneOf([1, 2, (1000 + upTo(2000)) / 1000]), item.price, pack];
    });
    const charges = {
      taxRatePct: oneOf([0, 11]),
      taxIncluded: sometimes(true),
      servicePct: sometimes(5),
    };
    const terms = {
      paymentMethod: oneOf(['cash', 'card', 'ewallet']),
      discount: oneOf([0, upTo(5_000)]),
    };
    standing.add(send('sale.create', salePayloadOf(lines, { ...charges, ...terms })));
  }

  const anyOf = (kinds: RegExp): Deed | undefined =>
    oneOf([...standing].filter(({ kind }) => kinds.test(kind)));
  const refundsOf = (saleId: string) =>
    [...standing].filter(({ payload }) => payload.saleId === saleId);

  function refund() {
    const sale = anyOf(/create/)?.payload;
    if (!sale) return;
    const earlier = refundsOf(sale.id).map(({ payload }) => payload);
    const lines = sale.lines.flatMap(({ id: lineId, qty }: any) => {
      const asked = earlier.flatMap((each) => each.lines).filter((line) => line.lineId === lineId);
      const left = Math.round(asked.reduce((rest, line) => rest - line.qty, qty) * 1000);
      const part = { lineId, qty: oneOf([left, upTo(left)]) / 1000, restock: random() < 0.7 };
      return left > 0 && random() < 0.7 ? [part] : [];
    });
    const left = earlier.reduce((rest, each) => rest - each.amount, sale.total);
    const paid = {
      amount: oneOf([left, Math.floor(left * random())]),
      method: 'cash',
      reason: 'Faulty',
    };
    if (lines.length > 0)
      standing.add(send('sale.refund', { saleId: sale.id, lines, ...paid }, sale.id));
  }

  function undo() {
    const deed = anyOf(/./);
    if (!deed) return;
    const { id, saleId = id } = deed.payload;
    for (const gone of [deed, ...refundsOf(id)]) standing.delete(gone);
    const kind =
      deed.kind === 'sale.create'
        ? 'sale.void'
        : deed.kind === 'sale.refund'
          ? 'money.cancel'
          : 'stock.cancel';
    send(kind as ItemKind, { id, reason: 'Mistake' }, saleId);
  }

  function replace() {
    const deed = anyOf(/^stock/);
    if (!deed) return;
    const replaces = deed.payload.id;
    standing.delete(deed);
    standing.add(send(deed.kind, { ...stockFields[deed.kind]!(), replaces }, replaces));
  }

  function spend() {
    const [date, category] = [`2026-01-${9 + upTo(5)}`, oneOf(['Sewa', 'Gas'])];
    send('expense.save', { date, category, amount: upTo(9e4) });
  }

  for (const id of [rice, milk, soda, delivery, syrup, bread, latte, combo]) edit(id, true);
  for (const productId of tidy ? stocked : [])
    send('stock.in', { productId, qty: 5000, unitCost: upTo(9_000) });
  const opening = deeds.length;
  const editAny = () => edit(oneOf([...products, soda, delivery, combo]));
  const everyday = [
    ...Array(9).fill(sell),
    ...Array(4).fill(() => move()),
    editAny,
    editAny,
    spend,
  ];
  const choices = tidy ? everyday : [...everyday, undo, undo, replace, refund, refund, refund];
  for (let step = 0; step < steps; step++) {
    // Whole hours make many records share a time, and put some exactly on midnight.
    const next = Math.min(at + (upTo(9) - 1) * HOUR, FIRST_MIDNIGHT + (HOURS - 1) * HOUR);
    at = tidy
      ? FIRST_MIDNIGHT + Math.floor((step * HOURS) / steps) * HOUR
      : random() < 0.6
        ? next
        : anyTime();
    oneOf(choices)();
  }
  return { paper, products, opening: deeds.slice(0, opening), deeds: deeds.slice(opening) };
}
