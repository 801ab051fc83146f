import { toast } from '@/components/ui';
import { describeError } from '@/language/describe-error';
import { i18n } from '@/language/i18n';
import { haptics } from '@/services/haptics';
import { cartSaved, stepQuantity } from '@/stores/cart';

export function showFailure(error: unknown): void {
  haptics.error();
  toast(describeError(error, i18n.t), 'bad');
}

/** Says so if the last change to the carts would not outlive the app. */
export function warnIfUnsaved(): void {
  cartSaved().catch(showFailure);
}

/** One more or one less, with a buzz. Answers false, having said why, if the cart refuses it. */
export function stepItem(itemId: string, step: 1 | -1 = 1): boolean {
  try {
    stepQuantity(itemId, step);
  } catch (error) {
    showFailure(error);
    return false;
  }
  haptics.tap();
  warnIfUnsaved();
  return true;
}
