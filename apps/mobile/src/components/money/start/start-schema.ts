import { CONTACT_KINDS, dateField, moneyField, positiveMoneyField } from '@cashier/core';
import { z } from 'zod';
import type { ZodForm } from '@/components/form';

/** Each row has its record's id from the start, so a save that is tried again adds nothing twice. */
export const startSchema = z.object({
  accounts: z.array(
    z.object({ recordId: z.string(), accountId: z.string(), counted: moneyField.nullable() }),
  ),
  debts: z.array(
    z.object({
      recordId: z.string(),
      kind: z.enum(CONTACT_KINDS),
      contactId: z.string(),
      amount: positiveMoneyField,
      dueDate: dateField.nullable(),
    }),
  ),
});

export type StartForm = ZodForm<typeof startSchema>;
