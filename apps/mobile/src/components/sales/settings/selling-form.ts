import {
  businessFields,
  refusedAs,
  scaleFormatOf,
  scaleLabelField,
  scaleLayoutOf,
  type Business,
  type ScaleFormat,
} from '@cashier/core';
import { z } from 'zod';

const USUAL_SCALE: ScaleFormat = { prefix: '20', itemDigits: 5, valueDigits: 5, carries: 'weight' };

export const sellingForm = businessFields
  .pick({
    taxRatePct: true,
    taxIncluded: true,
    servicePct: true,
    cashStep: true,
    useShifts: true,
    discountLimitPct: true,
  })
  .extend({
    hasScale: z.boolean(),
    prefix: z.string().trim(),
    itemDigits: z.number(),
    valueDigits: z.number(),
    carries: z.enum(['weight', 'price']),
  })
  .refine(
    ({ hasScale, ...scale }) =>
      !hasScale || scaleLabelField.safeParse(scaleLayoutOf(scale)).success,
    {
      ...refusedAs('invalid_scale_label'),
      path: ['prefix'],
    },
  );

export type SellingValues = z.output<typeof sellingForm>;
type SellingSettings = Pick<
  Business,
  | 'taxRatePct'
  | 'taxIncluded'
  | 'servicePct'
  | 'cashStep'
  | 'scaleLabel'
  | 'useShifts'
  | 'discountLimitPct'
>;

export function sellingValuesOf(shop: SellingSettings): SellingValues {
  const { taxRatePct, taxIncluded, servicePct, cashStep, useShifts, discountLimitPct } = shop;
  const scale = scaleFormatOf(shop.scaleLabel);
  return {
    taxRatePct,
    taxIncluded,
    servicePct,
    cashStep,
    useShifts,
    discountLimitPct,
    hasScale: Boolean(scale),
    ...(scale ?? USUAL_SCALE),
  };
}

export function sellingSettingsOf(values: SellingValues): SellingSettings {
  const { taxRatePct, taxIncluded, servicePct, cashStep, useShifts, discountLimitPct } = values;
  const scaleLabel = values.hasScale ? scaleLayoutOf(values) : '';
  return { taxRatePct, taxIncluded, servicePct, cashStep, useShifts, discountLimitPct, scaleLabel };
}
