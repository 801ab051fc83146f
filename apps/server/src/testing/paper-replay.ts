// Works the standing records of the paper books from the start, in order of time.

import {
  averageOf,
  inOrder,
  micros,
  round,
  share,
  UNIT,
  valueOf,
  type Makeup,
  type PaperCatalog,
  type PaperCost,
  type When,
} from './paper-catalog';
import { PaperShelf, type Term } from './paper-shelf';

export interface PaperRecord {
  kind: string;
  when: When;
  payload: any;
}

/** What one line of a sale adds to its item's figures; a refund's line takes off. */
export interface Sold {
  at: number;
  item: string;
  qty: bigint;
  sales: bigint;
  cogs: bigint;
  isUncosted: boolean;
}

const sum = (amounts: bigint[]) => amounts.reduce((total, amount) => total + amount, 0n);
const priceOf = (unitPrice: number, qty: number) => round(BigInt(unitPrice) * micros(qty), UNIT);
const stockQtyOf = (line: any) => micros(line.qty) * micros(line.unitSize ?? 1);

/** What a delivery brings of each product: millionths, and what was paid in 10^-12. */
function goodsOf({ kind, payload }: PaperRecord): Map<string, [qty: bigint, paid: bigint]> {
  const goods = new Map<string, [bigint, bigint]>();
  if (kind === 'stock.in') {
    const { productId, qty, unitCost, totalCost } = payload;
    const paid =
      totalCost === undefined ? BigInt(unitCost) * micros(qty) : BigInt(totalCost) * UNIT;
    goods.set(productId, [micros(qty), paid * UNIT]);
  }
  if (kind !== 'stock.purchase') return goods;
  const costs = payload.lines.map((line: any) => BigInt(line.totalCost));
  const shares = share(BigInt((payload.freight ?? 0) - (payload.discount ?? 0)), costs);
  payload.lines.forEach(({ productId, qty }: any, index: number) => {
    const [had, paid] = goods.get(productId) ?? [0n, 0n];
    goods.set(productId, [had + micros(qty), paid + (costs[index] + shares[index]) * UNIT * UNIT]);
  });
  return goods;
}

export class PaperReplay {
  readonly shelves = new Map<string, PaperShelf>();
  readonly sold: Sold[] = [];
  /** Each sale and refund: its part of the period's `sales`, `tax` and `count`. */
  readonly takings: { at: number; sales: bigint; tax: bigint; count: number }[] = [];
  private readonly sales = new Map<string, any>();

  constructor(
    private readonly catalog: PaperCatalog,
    private readonly records: PaperRecord[],
  ) {
    for (const record of records) this.work(record);
  }

  average(id: string, when: When): bigint {
    if (this.shelfOf(id).hasReceived) return this.shelfOf(id).average;
    const costBy = (makeup: Makeup) => {
      const batch = () => this.cost(id, micros(makeup.perQty) * UNIT, when, makeup).total;
      const total = makeup.recipe.length > 0 ? batch() : BigInt(makeup.purchaseCost);
      return averageOf(total * UNIT * UNIT, micros(makeup.perQty));
    };
    const edits = [when, ...this.catalog.editsAfter(id, when)].map((edit) => {
      return { when: edit, cost: costBy(this.catalog.at(id, edit)) };
    });
    const deliveries = this.records.flatMap((record) => {
      const [qty, paid] = (inOrder(record.when, when) > 0 && goodsOf(record).get(id)) || [];
      return qty && paid ? [{ when: record.when, cost: averageOf(paid, qty) }] : [];
    });
    const costs = [...edits, ...deliveries].sort((a, b) => inOrder(a.when, b.when));
    return costs.find(({ cost }) => cost > 0n)?.cost ?? 0n;
  }

  cost(id: string, qty: bigint, when: When, made?: Makeup): PaperCost {
    return this.catalog.cost(id, qty, when, (product) => this.average(product, when), made);
  }

  shelfOf(id: string): PaperShelf {
    return this.shelves.get(id) ?? this.shelves.set(id, new PaperShelf()).get(id)!;
  }

  private shelfAt(id: string, when: When): PaperShelf {
    return Object.assign(this.shelfOf(id), { average: this.average(id, when) });
  }

  private add(id: string, when: When, term: Term, qty: bigint, paid: bigint): void {
    if (this.catalog.isTrackedFrom(id, when)) this.shelfAt(id, when).add(when[0], term, qty, paid);
    else this.shelfOf(id).writeOff(when[0], term, round(paid, UNIT * UNIT));
  }

  /** One move for each product. */
  private move(
    costs: Pick<PaperCost, 'takes'>[],
    work: (id: string, qty: bigint, value: bigint) => void,
  ) {
    for (const id of new Set(costs.flatMap(({ takes }) => [...takes.keys()]))) {
      const parts = costs.flatMap(({ takes }) => takes.get(id) ?? []);
      work(id, sum(parts.map(({ qty }) => qty)), sum(parts.map(({ value }) => value)));
    }
  }

  private take(costs: PaperCost[], when: When, term: Term): void {
    this.move(costs, (id, qty, value) => this.shelfAt(id, when).take(when[0], term, qty, value));
  }

  private work(record: PaperRecord): void {
    const { kind, when, payload } = record;
    const { productId: id } = payload;
    const [at] = when;
    for (const [product, goods] of goodsOf(record)) this.add(product, when, 'purchases', ...goods);
    if (kind === 'sale.create') this.sell(payload, when);
    if (kind === 'sale.refund') this.refund(payload, when);
    if (kind === 'close') this.shelfOf(id).count(at, 0n, true);
    if (kind === 'stock.adjust' && this.catalog.isTrackedFrom(id, when)) {
      this.shelfAt(id, when).count(at, micros(payload.countedQty));
    }
    if (kind === 'stock.out') {
      const [term, qty] = [
        payload.use === 'owner' ? 'ownUse' : 'counts',
        micros(payload.qty),
      ] as const;
      const value = valueOf(qty, this.average(id, when));
      if (this.catalog.isTrackedFrom(id, when)) this.shelfAt(id, when).take(at, term, qty, value);
      else this.shelfOf(id).writeOff(at, term, -value);
    }
    if (kind === 'stock.produce') {
      const cost = this.cost(id, micros(payload.qty) * UNIT, when, this.catalog.at(id, when));
      this.take([cost], when, 'production');
      this.add(id, when, 'production', micros(payload.qty), cost.total * UNIT * UNIT);
    }
  }

  private sell(sale: any, when: When): void {
    const [at] = when;
    const amounts = sale.lines.map((line: any) => priceOf(line.unitPrice, line.qty));
    const off = share(BigInt(sale.discount + (sale.taxIncluded ? sale.tax : 0)), amounts);
    const lines = sale.lines.map((line: any, index: number) => {
      const item = line.productId ?? line.bundleId;
      const cost = this.cost(item, stockQtyOf(line), when);
      const [qty, sales] = [round(stockQtyOf(line), UNIT), amounts[index] - off[index]!];
      this.sold.push({ at, item, qty, sales, cogs: cost.total, isUncosted: cost.total === 0n });
      return { ...line, item, cost, refunded: 0n, putBack: 0n };
    });
    this.take(
      lines.map(({ cost }: any) => cost),
      when,
      'sold',
    );
    this.sales.set(sale.id, { ...sale, lines, refunded: 0n });
    this.takings.push({
      at,
      sales: BigInt(sale.total - sale.tax),
      tax: BigInt(sale.tax),
      count: 1,
    });
  }

  private refund(refund: any, when: When): void {
    const [at] = when;
    const sale = this.sales.get(refund.saleId);
    const next = (whole: bigint, before: bigint, more: bigint, all: bigint) =>
      all === 0n ? 0n : round(whole * (before + more), all) - round(whole * before, all);
    const amount = BigInt(refund.amount);
    const [tax, service, rounding] = [sale.tax, sale.service ?? 0, sale.rounding ?? 0].map(
      (whole) => next(BigInt(whole), sale.refunded, amount, BigInt(sale.total)),
    ) as [bigint, bigint, bigint];
    sale.refunded += amount;
    this.takings.push({ at, sales: tax - amount, tax: -tax, count: 0 });

    const lineOf = ({ lineId }: any) => sale.lines.find(({ id }: any) => id === lineId);
    const prices = refund.lines.map((asked: any) => priceOf(lineOf(asked).unitPrice, asked.qty));
    const shares = share(amount - tax - service - rounding, prices);
    const costs = refund.lines.map((asked: any, index: number) => {
      const line = lineOf(asked);
      const { item, cost } = line as { item: string; cost: PaperCost };
      const [more, back] = [micros(asked.qty), asked.restock ? micros(asked.qty) : 0n];
      const part = (whole: bigint) => next(whole, line.putBack, back, micros(line.qty));
      const parts = [...cost.takes].map(
        ([id, take]) => [id, { qty: part(take.qty), value: part(take.value) }] as const,
      );
      const cogs = part(cost.extra) + part(cost.goods) + sum(parts.map(([, { value }]) => value));
      const qty = next(round(stockQtyOf(line), UNIT), line.refunded, more, micros(line.qty));
      this.sold.push({
        at,
        item,
        qty: -qty,
        sales: -shares[index]!,
        cogs: -cogs,
        isUncosted: cost.total === 0n,
      });
      line.refunded += more;
      line.putBack += back;
      return { takes: new Map(parts.filter(([, take]) => take.qty > 0n)) };
    });
    this.move(costs, (id, qty, value) => this.add(id, when, 'sold', qty, value * UNIT * UNIT));
  }
}
