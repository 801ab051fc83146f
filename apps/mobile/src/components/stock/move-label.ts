import {
  averageOf,
  deliveryValue,
  payloadOf,
  type Average,
  type Money,
  type Quantity,
} from '@cashier/core';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Format } from '@/language/format';
import type { ShownMove } from '@/services/stock/history';

export const MOVE_LOOKS = {
  stock_in: { icon: 'download-outline', tone: 'good' },
  opening: { icon: 'flag-outline', tone: 'good' },
  adjust: { icon: 'calculator-outline', tone: 'warn' },
  untracked: { icon: 'eye-off-outline', tone: 'warn' },
  production: { icon: 'flame-outline', tone: 'accent' },
  ingredient: { icon: 'flame-outline', tone: 'accent' },
  sale: { icon: 'receipt-outline', tone: 'primary' },
  purchase: { icon: 'document-text-outline', tone: 'good' },
  waste: { icon: 'trash-outline', tone: 'bad' },
  owner: { icon: 'home-outline', tone: 'warn' },
  refund: { icon: 'return-down-back-outline', tone: 'primary' },
  void: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

/** A move's type, told apart as finely as a reader of the history would. */
export function moveKind({
  type,
  term,
  reason,
  entered,
  qty = 0 as Quantity,
}: ShownMove): keyof typeof MOVE_LOOKS {
  if (type === 'adjust' && term === 'purchases') return 'opening';
  if (type === 'adjust' && reason === null) return 'untracked';
  if (type === 'stock_out') return payloadOf(entered, 'stock.out')?.use ?? 'waste';
  if (entered?.kind === 'stock.purchase') return 'purchase';
  return type === 'production' && qty < 0 ? 'ingredient' : type;
}

export function moveLabel(move: ShownMove, t: TFunction): string {
  return t(`stock.moves.${moveKind(move)}`);
}

/** What a delivery cost. */
export function paidFor(move: ShownMove): { each: Average; total: Money } | undefined {
  const { type, qty, unitCost, totalCost } = move;
  if (type !== 'stock_in' || !qty || unitCost === null) return undefined;
  if (totalCost !== null) return { each: averageOf(totalCost, qty), total: totalCost };
  return { each: unitCost, total: deliveryValue(qty, { unitCost }) };
}

export function signedQuantity(qty: Quantity, unit: string | undefined, format: Format): string {
  return (qty > 0 ? '+' : '') + format.quantity(qty, unit);
}
