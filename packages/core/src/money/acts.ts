import { placeKindOf, type PlaceKind } from './places';
import type { MoneyMove } from './records';

export interface ActRules {
  /** The kinds of place that it moves money between, the usual one first. */
  from: readonly [PlaceKind, ...PlaceKind[]];
  to: readonly [PlaceKind, ...PlaceKind[]];
  /** What the move's fee stands for, where it can have one. */
  fee?: 'fee' | 'interest';
  /** It makes a debt, which may have a due date. */
  fallsDue?: true;
  /** It ends a debt without money, so it cannot be for more than that debt. */
  writesOff?: true;
}

const ACTS = {
  transfer: { from: ['money'], to: ['money'], fee: 'fee' },
  putIn: { from: ['owner'], to: ['money'] },
  takeHome: { from: ['money'], to: ['owner'] },
  income: { from: ['income'], to: ['money'] },
  payTax: { from: ['money', 'owner'], to: ['tax'] },
  collect: { from: ['customer'], to: ['money'], fee: 'fee' },
  payOut: { from: ['money'], to: ['customer'], fallsDue: true },
  oldCustomerDebt: { from: ['opening'], to: ['customer'], fallsDue: true },
  giveUp: { from: ['customer'], to: ['loss'], writesOff: true },
  paySupplier: { from: ['money', 'owner'], to: ['supplier'], fee: 'fee' },
  supplierPaysBack: { from: ['supplier'], to: ['money', 'owner'] },
  oldSupplierDebt: { from: ['supplier'], to: ['opening'], fallsDue: true },
  billForgiven: { from: ['income'], to: ['supplier'], writesOff: true },
  borrow: { from: ['lender'], to: ['money'], fee: 'fee', fallsDue: true },
  repay: { from: ['money', 'owner'], to: ['lender'], fee: 'interest' },
  oldLoan: { from: ['lender'], to: ['opening'], fallsDue: true },
  loanForgiven: { from: ['income'], to: ['lender'], writesOff: true },
} as const satisfies Record<string, ActRules>;

/** An everyday act is a `money.move` between two kinds of place. `other` is any other pair. */
export type MoneyAct = keyof typeof ACTS | 'other';
export type NamedAct = keyof typeof ACTS;

export const MONEY_ACTS: Record<NamedAct, ActRules> = ACTS;

type Ends = Pick<MoneyMove, 'from' | 'to'>;

export function actOf({ from, to }: Ends): MoneyAct {
  const fits = ([, rules]: [string, ActRules]): boolean =>
    rules.from.includes(placeKindOf(from)) && rules.to.includes(placeKindOf(to));
  return (Object.entries(MONEY_ACTS).find(fits)?.[0] as NamedAct | undefined) ?? 'other';
}

export function actRulesOf(move: Ends): ActRules {
  const act = actOf(move);
  if (act !== 'other') return MONEY_ACTS[act];
  return { from: [placeKindOf(move.from)], to: [placeKindOf(move.to)], fee: 'fee', fallsDue: true };
}
