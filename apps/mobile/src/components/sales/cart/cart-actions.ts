import type { Order, Quantity } from '@cashier/core';
import { toast } from '@/components/ui';
import { describeError } from '@/language/describe-error';
import { i18n } from '@/language/i18n';
import { haptics } from '@/services/haptics';
import { addToCart, cartSaved, type CartChange } from '@/stores/cart';

export function showFailure(error: unknown): void {
  haptics.error();
  toast(describeError(error, i18n.t), 'bad');
}

/** Says so if the last change to the carts would not outlive the app. */
export function warnIfUnsaved(): void {
  cartSaved().catch(showFailure);
}

export function tellOf({ endedDiscount }: CartChange): void {
  if (endedDiscount) toast(i18n.t('sales.discount.ended'), 'warn');
  haptics.tap();
  warnIfUnsaved();
}

/** Adds or takes away, with a buzz. Answers false, having said why, if the cart refuses it. */
export function addOrder(order: Order, qty: number): boolean {
  try {
    tellOf(addToCart(order, qty as Quantity));
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}
