/** `qty` is in millionths of a stock unit. `uncosted` is the sales of the lines that cost nothing. */
export const ITEM_AMOUNTS = ['qty', 'sales', 'cogs', 'uncosted'] as const;

export type ItemAmounts = Record<(typeof ITEM_AMOUNTS)[number], number> & { id: string };

const AMOUNTS = ITEM_AMOUNTS.length;
const BLOCK_ENTRY = 1 + AMOUNTS;
const FLOAT_BYTES = Float64Array.BYTES_PER_ELEMENT;

/**
 * What items sold, added up in one flat array: a year of a large catalogue is some 100,000 entries.
 * A sum is exact up to 2^53. None is ever carried forward, so a void makes it exact again.
 */
export class ItemSums {
  private numbers: Map<string, number> | undefined;
  private sums: Float64Array;

  /** `ids` is the business's numbering of its items. Items that it lacks are added to its end. */
  constructor(readonly ids: string[]) {
    this.sums = new Float64Array(ids.length * AMOUNTS);
  }

  clear(): void {
    this.sums.fill(0);
  }

  add(sold: ItemAmounts): void {
    const at = this.numberOf(sold.id) * AMOUNTS;
    ITEM_AMOUNTS.forEach((name, index) => this.addAt(at + index, sold[name]));
  }

  addBlock(block: Uint8Array): void {
    // A view that needs no alignment, since a driver's bytes may start anywhere.
    const entries = new DataView(block.buffer, block.byteOffset, block.byteLength);
    const { sums } = this;
    for (let entry = 0; entry < block.byteLength; entry += BLOCK_ENTRY * FLOAT_BYTES) {
      const at = entries.getFloat64(entry, true) * AMOUNTS;
      for (let index = 0; index < AMOUNTS; index++) {
        const amount = entries.getFloat64(entry + (1 + index) * FLOAT_BYTES, true);
        sums[at + index] = (sums[at + index] ?? 0) + amount;
      }
    }
  }

  toBlock(): Uint8Array {
    const sold = this.soldNumbers();
    const entries = new Float64Array(sold.length * BLOCK_ENTRY);
    let end = 0;
    for (const number of sold) {
      entries[end++] = number;
      for (let index = 0; index < AMOUNTS; index++)
        entries[end++] = this.sums[number * AMOUNTS + index] ?? 0;
    }
    return Buffer.from(entries.buffer);
  }

  /** Those with any sum that is not 0. */
  items(): ItemAmounts[] {
    return this.soldNumbers().map((number) => {
      const sum = (index: number): number => this.sums[number * AMOUNTS + index] ?? 0;
      return {
        id: this.ids[number] ?? '',
        qty: sum(0),
        sales: sum(1),
        cogs: sum(2),
        uncosted: sum(3),
      };
    });
  }

  private soldNumbers(): number[] {
    const { sums } = this;
    const sold: number[] = [];
    for (let at = 0; at < sums.length; at++) {
      if (sums[at] === 0) continue;
      const number = Math.floor(at / AMOUNTS);
      sold.push(number);
      at = (number + 1) * AMOUNTS - 1;
    }
    return sold;
  }

  private addAt(at: number, amount: number): void {
    this.sums[at] = (this.sums[at] ?? 0) + amount;
  }

  private numberOf(id: string): number {
    this.numbers ??= new Map(this.ids.map((known, number) => [known, number]));
    const known = this.numbers.get(id);
    if (known !== undefined) return known;
    const number = this.ids.push(id) - 1;
    this.numbers.set(id, number);
    if (this.ids.length * AMOUNTS > this.sums.length) {
      const grown = new Float64Array(2 * this.ids.length * AMOUNTS);
      grown.set(this.sums);
      this.sums = grown;
    }
    return number;
  }
}
