import { can, RuleError, withCount, withExpected } from '@cashier/core';
import { bookShift } from '../money/book';
import type { Effects } from '../records/effect';

export const shiftEffects: Effects<'shift.open' | 'shift.close'> = {
  'shift.open'({ payload, businessId, memberId, createdAt: openedAt }, { draft }) {
    const { id, float, deviceId = null } = payload;
    if (draft.get('shifts', id)) return;
    const unclosed = { closedAt: null, counted: null, counts: [] };
    const shift = { id, businessId, memberId, deviceId, openedAt, float, ...unclosed };
    draft.put('shifts', withExpected(shift, float));
  },

  'shift.close'({ payload: { id, counted, note }, memberId, createdAt: at }, { draft }) {
    const shift = draft.get('shifts', id);
    if (!shift) throw new RuleError('unknown_shift', 'id');
    const byManager = can(draft.get('members', memberId)?.role ?? 'cashier', 'manageShifts');
    bookShift(
      draft,
      shift,
      withCount(shift, { memberId, at, counted, note: note ?? '', byManager }),
    );
  },
};
