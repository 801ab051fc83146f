// A second set of books for tests, kept the slow way and with none of the product's own code:
// it takes the items that the server takes, and every answer replays them from the start.

import { averageOf, inOrder, micros, PaperCatalog, round, UNIT, type When } from './paper-catalog';
import { PaperReplay, type PaperRecord } from './paper-replay';

const NOW: When = [Infinity, 0];

export class PaperBooks {
  readonly catalog = new PaperCatalog();
  private readonly records = new Map<string, PaperRecord>();
  private readonly undone = new Set<string>();
  private readonly products = new Set<string>();
  private arrivals = 0;

  /** Answers the time at which the item stands. */
  add(kind: string, payload: any, createdAt: number): number {
    const order = ++this.arrivals;
    if (kind === 'product.save') this.products.add(payload.id);
    if (/^(product|bundle)\./.test(kind)) return this.catalog.save(payload, createdAt, order);
    if (/\.(void|cancel)$/.test(kind)) this.undone.add(payload.id);
    if (!/^(stock|sale)\.(?!void|cancel)/.test(kind)) return createdAt;

    const ownTime = payload.deliveredAt ?? payload.countedAt ?? payload.madeAt ?? payload.at;
    const replaced = this.records.get(payload.replaces)?.when;
    const soldAt = this.records.get(payload.saleId)?.when[0] ?? createdAt;
    const at = ownTime ? Date.parse(ownTime) : (replaced?.[0] ?? Math.max(createdAt, soldAt));
    this.undone.add(payload.replaces ?? '');
    this.records.set(payload.id, {
      kind,
      payload,
      when: replaced?.[0] === at ? replaced : [at, order],
    });
    return at;
  }

  /** The figures of the time from `start` up to `end`. */
  figures(start: number, end: number) {
    const { shelves, sold, takings } = this.replay();
    const moves = [...shelves.values()].flatMap((shelf) => shelf.moves);
    const total = <Row extends { at: number }>(
      rows: Row[],
      of: (row: Row) => bigint | number,
      from = start,
      to = end,
    ) =>
      rows.filter(({ at }) => at >= from && at < to).reduce((sum, row) => sum + Number(of(row)), 0);
    const booked = (term: string) => total(moves, (move) => (move.term === term ? move.booked : 0));
    const terms = ['purchases', 'production', 'sold', 'counts', 'ownUse'].map((term) => [
      term,
      booked(term),
    ]);
    const items = [...new Set(sold.map(({ item }) => item))].map((id) => {
      const lines = sold.filter(({ item }) => item === id);
      return {
        id,
        qty: total(lines, ({ qty }) => qty) / 1e6,
        sales: total(lines, ({ sales }) => sales),
        cogs: total(lines, ({ cogs }) => cogs),
        uncosted: total(lines, ({ sales, isUncosted }) => (isUncosted ? sales : 0)),
      };
    });
    return {
      report: {
        count: total(takings, ({ count }) => count),
        sales: total(takings, ({ sales }) => sales),
        tax: total(takings, ({ tax }) => tax),
        cogs: total(sold, ({ cogs }) => cogs),
        stockBridge: {
          opening: total(moves, ({ change }) => change, -Infinity, start),
          ...Object.fromEntries(terms),
          unentered: total(moves, ({ unentered }) => unentered),
          differences: total(moves, (move) => move.change - move.booked - move.unentered),
          closing: total(moves, ({ change }) => change, -Infinity),
        },
      },
      items: items.filter(({ qty, sales, cogs }) => qty || sales || cogs),
    };
  }

  /** Each product's stock and cost, as devices see them. */
  levels() {
    const replay = this.replay();
    return [...this.products].map((id) => {
      const { trackStock, perQty } = this.catalog.at(id, NOW);
      const sellingCost = () => replay.cost(id, micros(perQty) * UNIT, NOW).total * UNIT * UNIT;
      const average = trackStock
        ? replay.average(id, NOW)
        : averageOf(sellingCost(), micros(perQty));
      const stockQty = Number(replay.shelfOf(id).qty) / 1e6;
      return {
        id,
        stockQty,
        avgCost: Number(round(average, UNIT)),
        exactAvgCost: Number(average) / 1e6,
      };
    });
  }

  private closes(): PaperRecord[] {
    return [...this.products].flatMap((productId) => {
      const isTracked = (when: When) => this.catalog.at(productId, when).trackStock;
      return this.catalog
        .editsAfter(productId, [-Infinity, 0])
        .filter((when) => !isTracked(when) && isTracked([when[0], when[1] - 0.5]))
        .map((when) => ({ kind: 'close', when, payload: { productId } }));
    });
  }

  private replay(): PaperReplay {
    const standing = [...this.records.values()].filter(
      ({ payload }) => !this.undone.has(payload.id) && !this.undone.has(payload.saleId),
    );
    const records = [...standing, ...this.closes()].sort((a, b) => inOrder(a.when, b.when));
    return new PaperReplay(this.catalog, records);
  }
}
