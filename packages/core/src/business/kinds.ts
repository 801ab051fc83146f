import { z } from 'zod';
import { itemKind, itsId, keepsMeaning, noRecord, noRecords } from '../changes/kind';
import {
  currencyField,
  idField,
  moneyField,
  nameField,
  noteField,
  percentField,
  refusedAs,
  shortTextField,
  timeOfDayField,
  timeZoneField,
} from '../input/fields';
import { LIMITS } from '../input/limits';
import { scaleLabelField } from '../sales/scale-label';
import { BUSINESS_TYPES } from './records';
import { ROLES } from './roles';

export const businessFields = z.object({
  name: nameField,
  type: z.enum(BUSINESS_TYPES),
  currency: currencyField,
  taxRatePct: percentField,
  taxIncluded: z.boolean(),
  servicePct: percentField,
  cashStep: moneyField.refine((step) => step <= LIMITS.cashStep, refusedAs('cash_step_too_large')),
  scaleLabel: scaleLabelField,
  useShifts: z.boolean(),
  discountLimitPct: percentField.nullable(),
  timeZone: timeZoneField,
  receiptFooter: noteField,
  photoKey: nameField.nullable(),
  address: noteField,
  phone: shortTextField,
  finalTaxPct: percentField,
  finalTaxThreshold: moneyField,
});

export const memberFields = z.object({
  displayName: nameField,
  role: z.enum(ROLES),
  active: z.boolean(),
  shiftStart: timeOfDayField.nullable(),
  payNote: noteField,
});

export const businessKinds = {
  'business.update': itemKind(businessFields.partial(), {
    needs: 'manageBusiness',
    changes: () => 'business',
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
  'member.update': itemKind(memberFields.partial().extend({ id: idField }), {
    needs: 'manageBusiness',
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
};
