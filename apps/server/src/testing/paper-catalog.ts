// The catalogue of the paper books, in exact fractions and with none of the product's own code.

export const UNIT = 1_000_000n;

export function round(dividend: bigint, divisor: bigint): bigint {
  if (dividend < 0n) return -round(-dividend, divisor);
  return dividend / divisor + ((dividend % divisor) * 2n >= divisor ? 1n : 0n);
}

export const micros = (qty: number) => BigInt(Math.round(qty * 1e6));

/** In millionths of a minor unit, for `value` (in 10^-12) over `qty` (in millionths). */
export function averageOf(value: bigint, qty: bigint): bigint {
  return value >= 1000n * UNIT * qty ? round(value, qty * UNIT) * UNIT : round(value, qty);
}

export const valueOf = (qty: bigint, average: bigint) => round(qty * average, UNIT * UNIT);

type Fraction = [top: bigint, bottom: bigint];
const plus = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d + c * b, b * d];
const times = ([a, b]: Fraction, top: bigint, bottom = 1n): Fraction => [a * top, b * bottom];
const NOTHING: Fraction = [0n, 1n];

/** A time, and the order of arrival among the records of that time. */
export type When = [at: number, order: number];
export const inOrder = (a: When, b: When) => (a[0] === b[0] ? a[1] - b[1] : a[0] - b[0]);

export interface Makeup {
  trackStock: boolean;
  perQty: number;
  purchaseCost: number;
  extraCostPerUnit: number;
  recipe: { ingredientId: string; qty: number }[];
  items?: { productId: string; qty: number }[];
}

export interface PaperCost {
  takes: Map<string, { qty: bigint; value: bigint }>;
  extra: bigint;
  goods: bigint;
  total: bigint;
}

const BLANK: Makeup = {
  trackStock: true,
  perQty: 1,
  purchaseCost: 0,
  extraCostPerUnit: 0,
  recipe: [],
};

export class PaperCatalog {
  /** In order of arrival. Each holds from its own time, over all that arrived before it. */
  private readonly edits: { id: string; when: When; fields: Partial<Makeup> }[] = [];
  private lastEdit = 0;

  /** Answers the time from which the edit is in force. */
  save({ id, costsFrom, ...fields }: any, at: number, order: number): number {
    this.lastEdit = Math.max(this.lastEdit, at);
    const isNew = !this.edits.some((edit) => edit.id === id);
    const corrects = costsFrom && Math.min(Date.parse(costsFrom), this.lastEdit);
    const when: When = isNew
      ? [-Infinity, 0]
      : costsFrom
        ? [corrects, -order]
        : [this.lastEdit, order];
    this.edits.push({ id, when, fields });
    return this.lastEdit;
  }

  at(id: string, when: When): Makeup {
    const inForce = this.edits.filter((edit) => edit.id === id && inOrder(edit.when, when) <= 0);
    return Object.assign({ ...BLANK }, ...inForce.map(({ fields }) => fields));
  }

  /** The moments after `when` at which the item was edited. */
  editsAfter(id: string, when: When): When[] {
    const later = this.edits.filter((edit) => edit.id === id && inOrder(edit.when, when) > 0);
    return later.map((edit) => edit.when).sort(inOrder);
  }

  isTrackedFrom(id: string, when: When): boolean {
    return [when, ...this.editsAfter(id, when)].some((each) => this.at(id, each).trackStock);
  }

  /** The cost of selling `qty` (in 10^-12) of an item, or with `made`, of a batch by that makeup. */
  cost(
    id: string,
    qty: bigint,
    when: When,
    average: (id: string) => bigint,
    made?: Makeup,
  ): PaperCost {
    const taken = new Map<string, Fraction>();
    let [extra, goods] = [NOTHING, NOTHING];
    const make = ({ recipe, perQty }: Makeup, amount: Fraction) => {
      for (const line of recipe)
        use(line.ingredientId, times(amount, micros(line.qty), micros(perQty)));
    };
    const use = (item: string, amount: Fraction): void => {
      const makeup = this.at(item, when);
      const { items, trackStock, recipe } = makeup;
      if (items)
        return items.forEach((part) => use(part.productId, times(amount, micros(part.qty), UNIT)));
      if (!trackStock || recipe.length === 0)
        extra = plus(extra, times(amount, BigInt(makeup.extraCostPerUnit)));
      if (trackStock) taken.set(item, plus(taken.get(item) ?? NOTHING, amount));
      else if (recipe.length > 0) make(makeup, amount);
      else
        goods = plus(
          goods,
          times(amount, BigInt(makeup.purchaseCost) * UNIT, micros(makeup.perQty)),
        );
    };

    const amount: Fraction = [qty, UNIT * UNIT];
    if (made) extra = times(amount, BigInt(made.extraCostPerUnit));
    if (made) make(made, amount);
    else use(id, amount);

    const takes: PaperCost['takes'] = new Map();
    let total = round(...extra) + round(...goods);
    for (const [product, exact] of taken) {
      const rounded = round(...times(exact, UNIT));
      if (rounded > 0n)
        takes.set(product, { qty: rounded, value: valueOf(rounded, average(product)) });
      total += takes.get(product)?.value ?? 0n;
    }
    return { takes, extra: round(...extra), goods: round(...goods), total };
  }
}

/** Divides an amount in proportion, the units left over going to the largest remainders. */
export function share(amount: bigint, given: bigint[]): bigint[] {
  if (amount < 0n) return share(-amount, given).map((part) => -part);
  const weights = given.some(Boolean) ? given : given.map(() => 1n);
  const all = weights.reduce((sum, weight) => sum + weight);
  const parts = weights.map((weight) => (amount * weight) / all);
  const rest = (index: number) => Number((amount * weights[index]!) % all);
  const byRest = [...weights.keys()].sort((a, b) => rest(b) - rest(a) || a - b);
  const left = Number(amount - parts.reduce((sum, part) => sum + part));
  for (const index of byRest.slice(0, left)) parts[index]! += 1n;
  return parts;
}
