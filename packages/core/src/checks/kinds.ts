import { z } from 'zod';
import { itemKind, keepsMeaning, noRecord, noRecords } from '../changes/kind';
import { listOf, nameField } from '../input/fields';
import { CHECK_MARKS } from './entries';

export const MOST_CHECKS_MARKED = 500;

const markPayload = z.object({
  ids: listOf(nameField, MOST_CHECKS_MARKED, 'invalid'),
  /** Null puts them back on the list. */
  mark: z.enum(CHECK_MARKS).nullable(),
});

export const checkItemKinds = {
  // The list tells the owner what the staff did, so the staff cannot clear it.
  'check.mark': itemKind(markPayload, {
    needs: 'manageBusiness',
    changes: () => 'checks',
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
};
