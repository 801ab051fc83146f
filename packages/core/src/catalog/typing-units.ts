import { partOf, type Money } from '../numbers/money';
import {
  cappedQuantity,
  MICROS_PER_UNIT,
  ONE_UNIT,
  toMicros,
  toQuantity,
  type Quantity,
} from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';
import { thousandOf, thousandthOf, unitKey } from './units';

/** A unit in which a quantity of a product can be typed, and the stock units in one. */
export interface TypingUnit {
  name: string;
  unitSize: Quantity;
}

const THOUSANDTH = toQuantity(0.001);
const THOUSAND = toQuantity(1000);

export const stockUnit = (name: string): TypingUnit => ({ name, unitSize: ONE_UNIT });

export const isThousandth = ({ unitSize }: TypingUnit): boolean => unitSize === THOUSANDTH;

/** The stock unit, then its packs, then g for kg and the like. */
export function typingUnits(unit: string, packs: readonly TypingUnit[] = []): TypingUnit[] {
  const [smaller, larger] = [thousandthOf(unit), thousandOf(unit)];
  const all = [
    stockUnit(unit),
    ...packs.map(({ name, unitSize }) => ({ name, unitSize })),
    ...(smaller ? [{ name: smaller, unitSize: THOUSANDTH }] : []),
    ...(larger ? [{ name: larger, unitSize: THOUSAND }] : []),
  ];
  return all.filter(({ name }, index) => all.findIndex((each) => each.name === name) === index);
}

const WITH_UNIT = /^(\P{L}*\p{N})\s*(\p{L}.*?)\.?$/u;

/** Parts `150ml` or `2 dus` into its figure and which of `units` it names, if it names one. */
export function splitTypedUnit(
  typed: string,
  units: readonly TypingUnit[],
): { figure: string; named?: TypingUnit } {
  const [, figure, word] = WITH_UNIT.exec(typed.trim()) ?? [];
  const named = word && units.find(({ name }) => unitKey(name) === unitKey(word));
  return figure && named ? { figure, named } : { figure: typed };
}

/** The unit that a cost is shown for: nobody knows what a gram costs. */
export function costingUnit(unit: string): TypingUnit {
  const larger = thousandOf(unit);
  return larger ? { name: larger, unitSize: THOUSAND } : stockUnit(unit);
}

/** A quantity of stock units, in another unit. */
export function asQuantityOf({ unitSize }: TypingUnit, qty: Quantity): Quantity {
  const exact = BigInt(toMicros(qty)) * MICROS_PER_UNIT;
  return cappedQuantity(divideRounded(exact, BigInt(toMicros(unitSize))));
}

/** What `qty` stock units come to, at a cost for one of another unit. */
export function costIn({ unitSize }: TypingUnit, unitCost: Money, qty: Quantity): Money {
  return partOf(unitCost, toMicros(qty), toMicros(unitSize));
}
