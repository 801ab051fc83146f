import type { ReactElement } from 'react';
import { useOpenBill, useOpenCart } from '@/stores/cart';
import { DiscountDialog } from './discount-dialog';
import { HoldDialog } from './hold-dialog';
import { QuantityDialog } from './quantity-dialog';

export type CartEdit = 'discount' | 'hold' | { itemId: string };

interface CartDialogProps {
  edit: CartEdit;
  onHeld: () => void;
  onClose: () => void;
}

export function CartDialog({ edit, onHeld, onClose }: CartDialogProps): ReactElement | undefined {
  const { name, discount } = useOpenCart((cart) => cart);
  const { lines, subtotal } = useOpenBill();
  if (edit === 'hold') return <HoldDialog name={name} onHeld={onHeld} onClose={onClose} />;
  if (edit === 'discount') {
    return <DiscountDialog discount={discount} subtotal={subtotal} onClose={onClose} />;
  }
  const line = lines.find(({ item }) => item.id === edit.itemId);
  return line && <QuantityDialog line={line} onClose={onClose} />;
}
