import { ONE_UNIT, stockLevel, type ShelfItem } from '@cashier/core';
import type { TextTone } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useQuantityInCart } from '@/stores/cart';
import { useProduct } from '@/stores/records';
import { ringUp } from './ring-up';

export const nameWithPack = ({ name, pack }: ShelfItem): string =>
  pack ? `${name} (${pack.name})` : name;

interface ItemFacts {
  name: string;
  price: string;
  /** Its stock, or what it holds. */
  status: string | undefined;
  statusTone: TextTone;
  /** Undefined while the cart has none. */
  inCart: string | undefined;
  button: { testID: string; 'aria-label': string; onPress: () => void };
}

/** It follows its own stock and its own lines of the cart, so a tap redraws no other item. */
export function useItemFacts(item: ShelfItem): ItemFacts {
  const format = useFormat();
  const t = useQuickTranslation();
  const qty = useQuantityInCart(item);
  const product = useProduct(item.id);
  const level = product?.trackStock ? stockLevel(product) : undefined;

  function statusOf(): [string | undefined, TextTone] {
    if (item.isBundle) return [t('sales.bundle'), 'accent'];
    if (level === 'out' || level === 'below_zero') return [t('sales.outOfStock'), 'bad'];
    if (item.pack) {
      return [t('sales.packOf', { qty: format.quantity(item.pack.unitSize) }), 'accent'];
    }
    const stock = product && level && format.quantity(product.stockQty, item.unit);
    return [stock, level === 'low' ? 'warn' : 'second'];
  }

  const name = nameWithPack(item);
  const price =
    item.openPrice && item.price === 0 ? t('sales.openPrice') : format.money(item.price);
  const [status, statusTone] = statusOf();
  const inCart = qty > 0 ? format.quantity(qty) : undefined;
  const spoken = [name, price, status, inCart && t('sales.inCart', { qty: inCart })];
  const button = {
    testID: 'tile',
    'aria-label': spoken.filter(Boolean).join(', '),
    onPress: () => void ringUp({ item, qty: ONE_UNIT }),
  };
  return { name, price, status, statusTone, inCart, button };
}
