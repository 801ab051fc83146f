import { z } from 'zod';
import { moneyFigure, quantityFigure } from '../input/fields';
import { wordProblem, type ProblemCode, type ProblemValues } from '../input/problems';

/** What a column of a product list can hold. */
export const IMPORT_FIELDS = [
  'name',
  'variant',
  'price',
  'purchaseCost',
  'stockQty',
  'unit',
  'category',
  'sku',
  'barcode',
  'lowStockAt',
  'trackStock',
  'sellable',
  'id',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** From field to heading. Null leaves a field out, and one that is not named is looked for. */
export const chosenColumnsSchema = z.partialRecord(z.enum(IMPORT_FIELDS), z.string().nullable());
export const decimalMarkField = z.enum(['.', ',']);

export type ChosenColumns = z.infer<typeof chosenColumnsSchema>;
export type DecimalMark = z.infer<typeof decimalMarkField>;

export interface ImportOptions {
  columns?: ChosenColumns;
  decimalMark?: DecimalMark;
}

const noteSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  message: z.string(),
  code: z.string(),
  values: z.record(z.string(), z.string()).optional(),
  heading: z.string().optional(),
  name: z.string(),
  skipped: z.boolean(),
});

export const importResultSchema = z.object({
  columns: z.partialRecord(z.enum(IMPORT_FIELDS), z.string()),
  headings: z.array(z.string()),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  /** The new products that have no cost. */
  withoutCost: z.int(),
  notes: z.array(noteSchema),
  /** The first rows that change something, as they were understood. */
  sample: z.array(
    z.object({
      row: z.int(),
      name: z.string(),
      unit: z.string(),
      price: moneyFigure.nullable(),
      cost: moneyFigure.nullable(),
      stockQty: quantityFigure.nullable(),
    }),
  ),
});

/** From 0 to 1, and null while no import is being stored. */
export const importProgressSchema = z.object({ progress: z.number().nullable() });

export type ImportNote = z.infer<typeof noteSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;

export function noteOn(
  { row, name }: { row: number; name: string },
  code: ProblemCode,
  {
    skipped = false,
    heading,
    values,
  }: { skipped?: boolean; heading?: string; values?: ProblemValues } = {},
): ImportNote {
  const text = wordProblem(code, values);
  return {
    row,
    name,
    code,
    values,
    heading,
    skipped,
    message: heading ? `${heading}: ${text}` : text,
  };
}
