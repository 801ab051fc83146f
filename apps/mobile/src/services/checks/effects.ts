import type { Effects } from '../records/effect';

export const checkEffects: Effects<'check.mark'> = {
  'check.mark'({ payload: { ids, mark } }, context) {
    for (const checkId of ids) context.list('checkMarks', { checkId, isMarked: mark !== null });
  },
};
