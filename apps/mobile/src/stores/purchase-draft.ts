import { typingUnitField } from '@cashier/core';
import { z } from 'zod';
import { createPersistedStore } from './persisted';

const text = z.string();
const typedNumber = z.number().nullable();

const line = z.object({
  productId: text,
  qty: typedNumber,
  typedIn: typingUnitField.nullable(),
  costIs: z.enum(['unitCost', 'totalCost']),
  cost: typedNumber,
  newPrice: typedNumber,
});

const draft = z.object({
  supplierId: text.nullable().optional(),
  reference: text.optional(),
  date: text.optional(),
  lines: z.array(line),
  discount: typedNumber.optional(),
  freight: typedNumber.optional(),
  paidFrom: text.optional(),
  dueDate: text.nullable().optional(),
});

type DraftedLine = z.infer<typeof line>;
export type PurchaseDraft = z.infer<typeof draft>;

/** The purchase that is being typed, as far as it has come. */
export const usePurchaseDraft = createPersistedStore<{ draft: PurchaseDraft | null }>({
  name: 'purchase-draft',
  scope: 'member',
  costs: 'locked',
  schema: z.object({ draft: draft.nullable() }),
  initial: { draft: null },
});

export const keepDraft = (kept: PurchaseDraft | null): void =>
  usePurchaseDraft.setState({ draft: kept });

/** A product that the draft has already keeps its line. */
export function addToDraft(lines: readonly DraftedLine[]): void {
  const begun = usePurchaseDraft.getState().draft ?? { lines: [] };
  const held = new Set(begun.lines.map(({ productId }) => productId));
  const added = lines.filter(({ productId }) => !held.has(productId));
  keepDraft({ ...begun, lines: [...begun.lines, ...added] });
}
