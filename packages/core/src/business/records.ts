import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure } from '../input/fields';
import { ROLES } from './roles';

export const BUSINESS_TYPES = [
  'restaurant',
  'salon',
  'repair',
  'car_wash',
  'pharmacy',
  'retail',
  'other',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

/** Whether a business of this type sells mostly services, and few goods. */
export const sellsWork = (type: BusinessType): boolean =>
  type === 'salon' || type === 'repair' || type === 'car_wash';

const text = z.string();

export const businessSchema = z.object({
  id: text,
  name: text,
  type: z.enum(BUSINESS_TYPES),
  currency: text,
  taxRatePct: z.number(),
  taxIncluded: z.boolean(),
  servicePct: z.number(),
  /** Cash is rounded to a multiple of this, unless it is 0. */
  cashStep: moneyFigure,
  scaleLabel: text,
  useShifts: z.boolean(),
  /** A cashier's discount above this share of the subtotal needs approval. Null for no limit. */
  discountLimitPct: z.number().nullable(),
  timeZone: text,
  receiptFooter: text,
  /** The logo on its receipts. */
  photoKey: text.nullable(),
  address: text,
  phone: text,
  /** Indonesia's final tax on a year's turnover above the threshold. At 0 it is not estimated. */
  finalTaxPct: z.number(),
  finalTaxThreshold: moneyFigure,
  createdAt: text,
  deletionRequestedAt: text.nullable(),
});

export const memberSchema = z.object({
  id: text,
  businessId: text,
  /** Null once the employee has joined another business or, with an empty name, deleted their account. */
  userId: text.nullable(),
  displayName: text,
  role: z.enum(ROLES),
  active: z.boolean(),
  /** Shut out by a restore, until the owner sets `active` either way. */
  unconfirmed: z.boolean().optional(),
  shiftStart: text.nullable(),
  identity: text.nullable().optional(),
  payNote: text.optional(),
});

export type Business = z.infer<typeof businessSchema>;
export type Member = z.infer<typeof memberSchema>;

export const businessTable = syncedTable(businessSchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: null,
  fields: {
    id: 'seeShop',
    name: 'seeShop',
    type: 'seeShop',
    currency: 'seeShop',
    taxRatePct: 'seeShop',
    taxIncluded: 'seeShop',
    servicePct: 'seeShop',
    cashStep: 'seeShop',
    scaleLabel: 'seeShop',
    useShifts: 'seeShop',
    discountLimitPct: 'seeShop',
    timeZone: 'seeShop',
    receiptFooter: 'seeShop',
    photoKey: 'seeShop',
    address: 'seeShop',
    phone: 'seeShop',
    finalTaxPct: 'seeShop',
    finalTaxThreshold: 'seeShop',
    createdAt: 'seeShop',
    deletionRequestedAt: 'seeShop',
  },
});

export const memberTable = syncedTable(memberSchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: null,
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    userId: 'seeShop',
    displayName: 'seeShop',
    role: 'seeShop',
    active: 'seeShop',
    unconfirmed: 'seeShop',
    shiftStart: 'seeShop',
    identity: 'manageBusiness',
    payNote: 'manageBusiness',
  },
});
