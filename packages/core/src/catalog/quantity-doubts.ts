import { readsTwoWays } from '../numbers/number-input';
import { fromMicros, toMicros, type Quantity } from '../numbers/quantity';
import { unitKind } from './units';

/** A question about a typed quantity, and the answers to choose from, the likelier first. */
export interface QuantityDoubt {
  kind: 'thousands' | 'partOfPiece';
  answers: Quantity[];
}

/**
 * A scale shows a kilo and a quarter as `1.250`, which in Indonesian is a ton and a quarter. And
 * where things come whole, `2.5` pieces is more often a slip for 25.
 */
export function doubtAbout(
  typed: string,
  read: Quantity,
  { unit, comesWhole }: { unit: string; comesWhole?: boolean },
): QuantityDoubt | undefined {
  const kind = unitKind(unit);
  if (kind === 'largeMeasure' && read >= 1000 && readsTwoWays(typed)) {
    return { kind: 'thousands', answers: [fromMicros(toMicros(read) / 1000), read] };
  }
  const isPart = comesWhole && kind === 'piece' && !Number.isInteger(read);
  return isPart ? { kind: 'partOfPiece', answers: [read] } : undefined;
}
