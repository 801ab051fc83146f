import { randomUUID } from 'node:crypto';
import { PAYMENT_METHODS, type ItemKind, type PushItem } from '@cashier/core';
import { pushAll, salePayloadOf, seededRandom, type Line } from './bookkeeper';
import type { Client } from './client';
import { PaperBooks } from './paper-books';

export const FIRST_MIDNIGHT = Date.parse('2026-01-09T00:00:00+07:00');
const HOUR = 3_600_000;
const HOURS = 6 * 24;

/**
 * Six days of made-up trade, entered both through the API and on paper. `tidy` trade comes in
 * order, undoes nothing and has ample stock; the other kind arrives in any order.
 */
export async function randomTrade(staff: Client[], seed: number, steps: number, tidy = false) {
  const owner = staff[0]!;
  const random = seededRandom(seed);
  const upTo = (most: number) => 1 + Math.floor(random() * most);
  const oneOf = <T>(choices: readonly T[]) => choices[upTo(choices.length) - 1]!;
  const [rice, milk, soda, bread, syrup, latte, delivery, combo] = Array.from({ length: 8 }, () =>
    randomUUID(),
  ) as [string, string, string, string, string, string, string, string];
  const products = [rice, milk, soda, bread, syrup, latte, delivery];
  const bought = [rice, milk, soda];
  const partsOf = new Map([
    [bread, [rice, syrup]],
    [syrup, [milk, soda]],
    [latte, [syrup, milk, bread, delivery]],
    [combo, [latte, bread, soda]],
  ]);

  const paper = new PaperBooks();
  const pending: PushItem[] = [];
  const undoable: [ItemKind, string][] = [];
  let at = FIRST_MIDNIGHT;
  const send = (kind: ItemKind, payload: object) => pending.push(owner.item(kind, payload, at));

  function edit(id: string) {
    const allowed = partsOf.get(id) ?? [];
    const parts = allowed
      .filter((_, index) => index === 0 || random() < 0.7)
      .map((part): [string, number] => [part, upTo(1500)]);
    const named = { id, name: `Item ${products.indexOf(id)}`, price: 20_000 };
    if (id === combo) {
      paper.edit(id, at, { parts });
      const items = parts.map(([productId, qty]) => ({ productId, qty: qty / 1000 }));
      return send('bundle.save', { ...named, items });
    }
    const trackStock = [...bought, bread].includes(id);
    const costs = {
      trackStock,
      purchaseCost: upTo(9_000),
      extraCostPerUnit: oneOf([0, upTo(900)]),
    };
    paper.edit(id, at, { ...costs, parts });
    const recipe = parts.map(([ingredientId, qty]) => ({ ingredientId, qty: qty / 1000 }));
    return send('product.save', { ...named, ...costs, recipe });
  }

  function move(kind: ItemKind, productId: string, fields: object): string {
    const id = randomUUID();
    undoable.push(['stock.cancel', id]);
    send(kind, { id, productId, ...fields });
    return id;
  }

  function stockIn(id = oneOf([...bought, bread]), qty = upTo(30_000)) {
    const unitCost = upTo(15_000);
    paper.stockIn(move('stock.in', id, { qty: qty / 1000, unitCost }), id, at, qty, unitCost);
  }

  function count(id = oneOf([...bought, bread]), qty = upTo(20_000) - 1 + (tidy ? 5e6 : 0)) {
    const fields = { countedQty: qty / 1000, reason: 'Count' };
    paper.count(move('stock.adjust', id, fields), id, at, qty);
  }

  function makeBatch(qty = upTo(8) * 1000) {
    paper.makeBatch(move('stock.produce', bread, { qty: qty / 1000 }), bread, at, qty);
  }

  function sell() {
    const sold = Array.from({ length: upTo(3) }, (): [string, number] => {
      return [oneOf([...products, combo]), oneOf([1000, 2000, upTo(3000)])];
    });
    const lines = sold.map(([id, qty]): Line => {
      return [{ id, name: 'Item', price: upTo(30_000), isBundle: id === combo }, qty / 1000];
    });
    const terms = {
      taxRatePct: oneOf([0, 11]),
      paymentMethod: oneOf(PAYMENT_METHODS.slice(0, -1)),
    };
    const sale = salePayloadOf(lines, { ...terms, discount: oneOf([0, upTo(5_000)]) });
    paper.sell(sale.id, at, sold, sale.subtotal - sale.discount);
    undoable.push(['sale.void', sale.id]);
    send('sale.create', sale);
  }

  function undo() {
    if (tidy || undoable.length === 0) return;
    const [kind, id] = oneOf(undoable);
    paper.undo(id);
    send(kind, { id, reason: 'Mistake' });
  }

  function spend() {
    const date = `2026-01-${9 + upTo(5)}`;
    send('expense.save', {
      id: randomUUID(),
      date,
      category: oneOf(['Sewa', 'Gas']),
      amount: upTo(9e4),
    });
  }

  for (const id of [...bought, delivery, syrup, bread, latte, combo]) edit(id);
  if (tidy) for (const id of [...bought, bread]) stockIn(id, 5e6);
  const editAny = () => edit(oneOf([...products, combo]));
  const deeds = [
    ...Array(10).fill(sell),
    stockIn,
    stockIn,
    count,
    makeBatch,
    undo,
    undo,
    editAny,
    spend,
  ];
  for (let step = 0; step < steps; step++) {
    // Whole hours make many records share a time, and put some exactly on midnight.
    const hour = tidy ? Math.floor((step * HOURS) / steps) : upTo(HOURS) - 1;
    const next = Math.min(at + (upTo(9) - 1) * HOUR, FIRST_MIDNIGHT + (HOURS - 1) * HOUR);
    at = !tidy && random() < 0.6 ? next : FIRST_MIDNIGHT + hour * HOUR;
    oneOf(deeds)();
    if (random() < 0.15 || step === steps - 1) {
      const hasEdit = pending.some(({ kind }) => /^(product|bundle)/.test(kind));
      await pushAll(hasEdit ? owner : oneOf(staff), pending.splice(0));
    }
  }
  return { paper, products };
}
