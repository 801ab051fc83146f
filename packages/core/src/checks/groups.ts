import { z } from 'zod';
import { groupBy } from '../collections/group-by';
import { moneyFigure } from '../input/fields';
import { cursorField } from '../input/queries';
import { totalOf } from '../numbers/money';
import { CHECK_KIND_NAMES, checkSchema, type Check } from './entries';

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

export const checkSummarySchema = z.object({ groups: z.array(checkGroupSchema) });

export type CheckGroup = z.infer<typeof checkGroupSchema>;
export type CheckSummary = z.infer<typeof checkSummarySchema>;

const mostInDoubtFirst = (a: { inDoubt: number }, b: { inDoubt: number }): number =>
  b.inDoubt - a.inDoubt;

export function groupChecks(checks: readonly Check[]): CheckGroup[] {
  return [...groupBy([...checks].sort(mostInDoubtFirst), 'kind')]
    .map(([kind, ofKind]) => ({
      kind,
      count: ofKind.length,
      inDoubt: totalOf(ofKind, 'inDoubt'),
      first: ofKind.slice(0, SHOWN_IN_A_GROUP),
    }))
    .sort(mostInDoubtFirst);
}

/** The groups less the entries that a device has marked and not yet sent. */
export function withoutMarked(
  groups: readonly CheckGroup[],
  markedIds: readonly string[],
): CheckGroup[] {
  return groups.flatMap((group) => {
    const marked = group.first.filter(({ id }) => markedIds.includes(id));
    if (marked.length === group.count) return [];
    return {
      ...group,
      count: group.count - marked.length,
      inDoubt: (group.inDoubt - totalOf(marked, 'inDoubt')) as CheckGroup['inDoubt'],
      first: group.first.filter((check) => !marked.includes(check)),
    };
  });
}
