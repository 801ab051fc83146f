// One product's stock in the paper books. Quantities and averages are in millionths.

import { averageOf, round, UNIT, valueOf } from './paper-catalog';

export type Term = 'purchases' | 'production' | 'sold' | 'counts' | 'ownUse';

export interface PaperMove {
  at: number;
  term: Term;
  booked: bigint;
  unentered: bigint;
  /** The change in what the stock is worth. */
  change: bigint;
}

const least = (a: bigint, b: bigint) => (a < b ? a : b);

export class PaperShelf {
  qty = 0n;
  average = 0n;
  hasReceived = false;
  readonly moves: PaperMove[] = [];
  private worth = 0n;
  private shortfall = 0n;
  private lastLoss = 0n;

  private get held(): bigint {
    return this.qty > 0n ? this.qty : 0n;
  }

  /** `paid` is in 10^-12. */
  add(at: number, term: Term, qty: bigint, paid: bigint): void {
    this.hasReceived ||= term !== 'sold';
    if (this.hasReceived)
      this.average = averageOf(this.held * this.average + paid, this.held + qty);
    const filled = this.qty < 0n ? round(this.shortfall * least(qty, -this.qty), -this.qty) : 0n;
    this.shortfall -= filled;
    this.qty += qty;
    this.book(at, term, round(paid, UNIT * UNIT), -filled);
  }

  take(at: number, term: Term, qty: bigint, value: bigint): void {
    const missing = round(value * (qty - least(qty, this.held)), qty);
    this.shortfall += missing;
    this.qty -= qty;
    this.book(at, term, -value, missing);
  }

  count(at: number, counted: bigint, endsTracking = false): void {
    const value = valueOf(counted - this.held, this.average);
    const isOpening = !this.hasReceived && counted > this.held;
    const booked = endsTracking ? 0n : isOpening ? value : least(value, this.lastLoss);
    this.hasReceived ||= isOpening;
    [this.qty, this.shortfall, this.lastLoss] = [counted, 0n, booked < 0n ? -booked : 0n];
    this.book(at, isOpening ? 'purchases' : 'counts', booked, value - booked);
  }

  /** Goods that arrive when tracking has ended for good. */
  writeOff(at: number, term: Term, value: bigint): void {
    this.book(at, term, value, -value);
  }

  private book(at: number, term: Term, booked: bigint, unentered: bigint): void {
    const before = this.worth;
    this.worth = valueOf(this.held, this.average);
    this.moves.push({ at, term, booked, unentered, change: this.worth - before });
  }
}
