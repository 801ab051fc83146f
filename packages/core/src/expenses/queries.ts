import type { z } from 'zod';
import { nameField } from '../input/fields';
import { datedListQuery } from '../input/queries';

export const expensesQuery = datedListQuery.safeExtend({ category: nameField.optional() });

export type ExpensesQuery = z.infer<typeof expensesQuery>;
