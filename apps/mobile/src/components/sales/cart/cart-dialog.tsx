import { keyOfLine } from '@cashier/core';
import type { ReactElement } from 'react';
import { useOpenBill, useOpenCart } from '@/stores/cart';
import { LineSheet } from '../line/line-sheet';
import { DiscountDialog } from './discount-dialog';
import { HoldDialog } from './hold-dialog';
import { QuantityDialog } from './quantity-dialog';

export type CartEdit = 'discount' | 'hold' | { lineKey: string; part: 'quantity' | 'details' };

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
  const line = lines.find((each) => keyOfLine(each) === edit.lineKey);
  if (!line) return undefined;
  if (edit.part === 'quantity') return <QuantityDialog line={line} onClose={onClose} />;
  return <LineSheet isInCart item={line.item} line={line.cartLine} onClose={onClose} />;
}
