import { z } from 'zod';
import { groupBy } from '../collections/group-by';
import { moneyFigure } from '../input/fields';
import { cursorField } from '../input/queries';
import type { Money } from '../numbers/money';
import { CHECK_KIND_NAMES, checkIdOf, checkSchema, type Check } from './entries';

const SHOWN_IN_A_GROUP = 3;

export const checksQuery = z.object({
  kind: z.enum(CHECK_KIND_NAMES).optional(),
  cursor: cursorField,
});

export type ChecksQuery = z.infer<typeof checksQuery>;

const checkGroupSchema = z.object({
  kind: z.enum(CHECK_KIND_NAMES),
  count: z.int(),
  inDoubt: moneyFigure,
  /** The few with the most money in doubt. */
  first: z.array(checkSchema),
});

export const checkSummarySchema = z.object({
  groups: z.array(checkGroupSchema),
  freeItemIds: z.array(z.string()),
});

export type CheckGroup = z.infer<typeof checkGroupSchema>;
export type CheckSummary = z.infer<typeof checkSummarySchema>;

const mostInDoubtFirst = (a: { inDoubt: number }, b: { inDoubt: number }): number =>
  b.inDoubt - a.inDoubt;

/** Stops at the largest exact number, since a shop full of typos must still get its list. */
const inDoubtOf = (checks: readonly Check[]): Money =>
  Math.min(
    checks.reduce((sum, { inDoubt }) => sum + inDoubt, 0),
    Number.MAX_SAFE_INTEGER,
  ) as Money;

/** A restore puts all of the books in doubt. */
const isRestore = ({ kind }: { kind: string }): number => Number(kind === 'restored');

export function groupChecks(checks: readonly Check[]): CheckGroup[] {
  return [...groupBy([...checks].sort(mostInDoubtFirst), 'kind')]
    .map(([kind, ofKind]) => ({
      kind,
      count: ofKind.length,
      inDoubt: inDoubtOf(ofKind),
      first: ofKind.slice(0, SHOWN_IN_A_GROUP),
    }))
    .sort((a, b) => isRestore(b) - isRestore(a) || mostInDoubtFirst(a, b));
}

/** The groups less the entries that a device has marked and not yet sent. */
export function withoutMarked(groups: readonly CheckGroup[], ids: readonly string[]): CheckGroup[] {
  const marked = new Set(ids);
  return groups
    .map(({ kind, count, inDoubt, first }) => {
      const left = first.filter(({ id }) => !marked.has(id));
      const gone = ids.filter((id) => id.startsWith(checkIdOf(kind, ''))).length;
      return {
        kind,
        count: Math.max(left.length, count - gone),
        inDoubt: (inDoubt - inDoubtOf(first) + inDoubtOf(left)) as Money,
        first: left,
      };
    })
    .filter(({ count }) => count > 0);
}
