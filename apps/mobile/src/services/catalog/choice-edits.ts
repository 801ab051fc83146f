import {
  idField,
  LIMITS,
  moneyField,
  nameField,
  NO_MONEY,
  refusedAs,
  type Choice,
} from '@cashier/core';
import { z } from 'zod';
import type { Catalog } from './lookups';

const ANY_NUMBER = LIMITS.componentLines;

export const CHOICE_RULES = {
  one: { min: 1, max: 1 },
  optional: { min: 0, max: 1 },
  any: { min: 0, max: ANY_NUMBER },
} as const;
type Rule = keyof typeof CHOICE_RULES;

const option = z.object({ productId: idField, name: nameField, price: moneyField });

/** A row that was added and left empty is no option. */
const isBlank = (typed: { name: string; price: number | null }): boolean =>
  typed.name.trim() === '' && typed.price === 0;

/** A choice as it is edited: with its options' names and prices, which are their products'. */
export const choiceForm = z.object({
  name: nameField,
  min: z.int(),
  max: z.int(),
  options: z
    .array(
      option.extend({ name: z.string().trim().max(LIMITS.nameLength, refusedAs('name_too_long')) }),
    )
    .superRefine((options, context) =>
      options.forEach((typed, index) => {
        const isNeeded = !isBlank(typed) || (index === 0 && options.every(isBlank));
        if (typed.name || !isNeeded) return;
        context.addIssue({ code: 'custom', message: 'required', path: [index, 'name'] });
      }),
    )
    .overwrite((options) => options.filter((typed) => !isBlank(typed))),
});

type ChoiceValues = z.output<typeof choiceForm>;

/** Undefined for limits that only the API can set, which stay as they are. */
export function ruleOf(limits: Record<'min' | 'max', number | null>): Rule | undefined {
  return (Object.keys(CHOICE_RULES) as Rule[]).find(
    (rule) => CHOICE_RULES[rule].min === limits.min && CHOICE_RULES[rule].max === limits.max,
  );
}

export function optionOf(
  productId: string,
  productOf: Catalog['product'],
): ChoiceValues['options'][number] {
  const { name = '', price = NO_MONEY } = productOf(productId) ?? {};
  return { productId, name, price };
}

export function choiceValuesOf(choice: Choice, productOf: Catalog['product']): ChoiceValues {
  const { name, min, max, productIds } = choice;
  const options = productIds.map((id) => optionOf(id, productOf));
  return { name, min, max: max > 1 && max >= options.length ? ANY_NUMBER : max, options };
}

export function choiceOf({ name, min, max, options }: ChoiceValues): Choice {
  const productIds = options.map(({ productId }) => productId);
  const most = productIds.length;
  return { name, min: Math.min(min, most), max: Math.min(max, most), productIds };
}
