import { can, RuleError, sumFigures, withCount, withExpected, type Shift } from '@cashier/core';
import { bookShift } from '../money/book';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';

function requireShift(draft: Draft, id: string): Shift {
  const shift = draft.get('shifts', id);
  if (!shift) throw new RuleError('unknown_shift', 'id');
  return shift;
}

export const shiftEffects: Effects<'shift.open' | 'shift.float' | 'shift.close'> = {
  'shift.open'({ payload, businessId, memberId, createdAt: openedAt }, { draft }) {
    const { id, float, deviceId = null } = payload;
    if (draft.get('shifts', id)) return;
    const unclosed = { closedAt: null, counted: null, counts: [] };
    const shift = {
      id,
      businessId,
      memberId,
      deviceId,
      openedAt,
      float,
      firstFloat: float,
      ...unclosed,
    };
    draft.put('shifts', withExpected(shift, float));
  },

  'shift.float'({ payload: { id, float } }, { draft }) {
    const shift = requireShift(draft, id);
    const expected = sumFigures(shift.expected ?? shift.float, float, -shift.float);
    bookShift(draft, shift, withExpected({ ...shift, float }, expected));
  },

  'shift.close'({ payload: { id, counted, note }, memberId, createdAt: at }, { draft }) {
    const shift = requireShift(draft, id);
    const byManager = can(draft.get('members', memberId)?.role ?? 'cashier', 'manageShifts');
    bookShift(
      draft,
      shift,
      withCount(shift, { memberId, at, counted, note: note ?? '', byManager }),
    );
  },
};
