import { z } from 'zod';
import { moneyFigure, quantityFigure } from '../input/fields';
import { LIMITS } from '../input/limits';
import { failureSchema } from '../input/failure';
import type { Money } from '../numbers/money';

export const CHECK_MARKS = ['seen', 'free'] as const;
export type CheckMark = (typeof CHECK_MARKS)[number];

interface CheckRules<Facts> {
  /** How much money may be wrong or missing because of it. */
  inDoubt(facts: Facts): number;
  /** How the owner takes it off the list without changing a record. */
  mark: CheckMark;
}

function checkKind<Shape extends z.ZodRawShape>(
  shape: Shape,
  rules: CheckRules<z.output<z.ZodObject<Shape>>>,
): CheckRules<z.output<z.ZodObject<Shape>>> & { facts: z.ZodObject<Shape> } {
  return { facts: z.object(shape), ...rules };
}

const text = z.string();
const saleFacts = { saleId: text, number: text, memberId: text, total: moneyFigure };
const charges = z.object({
  taxRatePct: z.number(),
  taxIncluded: z.boolean(),
  servicePct: z.number(),
});
const itemFacts = { itemId: text, name: text, sales: moneyFigure };

/** An outbox item, with its sale's facts if it is a sale. */
const sentFacts = {
  itemKind: text,
  memberId: text,
  saleId: text.optional(),
  number: text.optional(),
  total: moneyFigure.optional(),
};

/** Every kind of entry in the owner's things to check. The app has a table that names them all. */
export const CHECK_KINDS = {
  noCost: checkKind(itemFacts, { inDoubt: ({ sales }) => sales, mark: 'free' }),
  belowCost: checkKind(
    { ...itemFacts, qty: quantityFigure, cogs: moneyFigure, from: text, to: text },
    { inDoubt: ({ sales, cogs }) => cogs - sales, mark: 'seen' },
  ),
  belowZero: checkKind(
    { productId: text, name: text, qty: quantityFigure, value: moneyFigure },
    { inDoubt: ({ value }) => value, mark: 'seen' },
  ),
  oddDelivery: checkKind(
    {
      recordId: text,
      productId: text,
      name: text,
      qty: quantityFigure,
      paid: moneyFigure,
      expected: moneyFigure,
      against: z.enum(['cost', 'price']),
    },
    { inDoubt: ({ paid, expected }) => paid - expected, mark: 'seen' },
  ),
  salePrice: checkKind(
    {
      ...saleFacts,
      difference: moneyFigure,
      lines: z.array(z.object({ name: text, unitPrice: moneyFigure, listed: moneyFigure })),
    },
    { inDoubt: ({ difference }) => difference, mark: 'seen' },
  ),
  saleDiscount: checkKind(
    { ...saleFacts, subtotal: moneyFigure, discount: moneyFigure, limitPct: z.number() },
    { inDoubt: ({ discount }) => discount, mark: 'seen' },
  ),
  saleTax: checkKind(
    { ...saleFacts, difference: moneyFigure, charged: charges, listed: charges },
    { inDoubt: ({ difference }) => difference, mark: 'seen' },
  ),
  oddFloat: checkKind(
    {
      shiftId: text,
      memberId: text,
      float: moneyFigure,
      lastShiftId: text,
      /** The last shift's count, and the cash that was recorded as moved since. */
      counted: moneyFigure,
      moved: moneyFigure,
      unexplained: moneyFigure,
    },
    { inDoubt: ({ unexplained }) => unexplained, mark: 'seen' },
  ),
  ownerTook: checkKind(
    { shiftId: text, memberId: text, amount: moneyFigure, note: text },
    { inDoubt: ({ amount }) => amount, mark: 'seen' },
  ),
  dateUnknown: checkKind(sentFacts, { inDoubt: ({ total = 0 }) => total, mark: 'seen' }),
  rescued: checkKind(
    { ...sentFacts, rescuedBy: text },
    { inDoubt: ({ total = 0 }) => total, mark: 'seen' },
  ),
  standIn: checkKind(
    { itemKind: text, recordId: text, name: text },
    { inDoubt: () => 0, mark: 'seen' },
  ),
  restored: checkKind(
    { backupAt: text.nullable(), broughtBack: z.int(), silentDevices: z.array(text) },
    { inDoubt: () => 0, mark: 'seen' },
  ),
  notRestored: checkKind(
    { ...sentFacts, failure: failureSchema },
    { inDoubt: ({ total = 0 }) => total, mark: 'seen' },
  ),
  serverClock: checkKind({ serverTime: text }, { inDoubt: () => 0, mark: 'seen' }),
  saleLate: checkKind(
    { ...saleFacts, receivedAt: text },
    { inDoubt: ({ total }) => total, mark: 'seen' },
  ),
};

export type CheckKind = keyof typeof CHECK_KINDS;
export type CheckFacts<Kind extends CheckKind> = z.output<(typeof CHECK_KINDS)[Kind]['facts']>;

export const CHECK_KIND_NAMES = Object.keys(CHECK_KINDS) as CheckKind[];

/** Something found. `key` tells it from the others of its kind, and `at` is when it happened. */
export type Finding<Kind extends CheckKind = CheckKind> = {
  [Each in Kind]: { kind: Each; key: string; at: number; facts: CheckFacts<Each> };
}[Kind];

export type Check<Kind extends CheckKind = CheckKind> = {
  [Each in Kind]: { id: string; kind: Each; at: string; inDoubt: Money; facts: CheckFacts<Each> };
}[Kind];

export const checkSchema = z.union(
  CHECK_KIND_NAMES.map((kind) =>
    z.object({
      id: text,
      kind: z.literal(kind),
      at: text,
      inDoubt: moneyFigure,
      facts: CHECK_KINDS[kind].facts,
    }),
  ),
) as z.ZodType<Check>;

export const checkIdOf = (kind: CheckKind, key: string): string => `${kind}/${key}`;

export function toCheck({ kind, key, at, facts }: Finding): Check {
  const amount = (CHECK_KINDS[kind] as CheckRules<typeof facts>).inDoubt(facts);
  const inDoubt = Math.min(Math.abs(amount), LIMITS.amount);
  const id = checkIdOf(kind, key);
  return { id, kind, at: new Date(at).toISOString(), inDoubt, facts } as Check;
}
