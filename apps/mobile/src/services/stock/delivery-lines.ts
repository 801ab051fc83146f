import {
  costIn,
  idField,
  isThousandth,
  moneyField,
  multiplyMoney,
  positiveQuantityField,
  stockUnit,
  typingUnitField,
  type DeliveryCost,
  type Money,
  type PurchaseLine,
  type Quantity,
  type TypedAs,
  type TypingUnit,
} from '@cashier/core';
import { z } from 'zod';

/** One product of a delivery, as it is typed. `qty` is in stock units whatever it is typed in. */
export const deliveryLine = z.object({
  productId: z.string().min(1, 'required').pipe(idField),
  qty: positiveQuantityField,
  /** Null for the stock unit. */
  typedIn: typingUnitField.nullable(),
  costIs: z.enum(['unitCost', 'totalCost']),
  cost: moneyField,
});

export type DeliveryLine = z.output<typeof deliveryLine>;

interface SentLine {
  productId: string;
  qty: Quantity;
  unitCost?: Money;
  totalCost?: Money;
  typedAs?: TypedAs;
}

/** The unit that a typed cost is for. Goods weighed in grams are still priced by the kilo. */
export function pricedUnit(typedIn: TypingUnit | null, unit: string): TypingUnit {
  return typedIn && !isThousandth(typedIn) ? typedIn : stockUnit(unit);
}

export function totalOfLine({ qty, typedIn, costIs, cost }: DeliveryLine): Money {
  if (costIs === 'totalCost') return cost;
  return typedIn ? costIn(pricedUnit(typedIn, ''), cost, qty) : multiplyMoney(cost, qty);
}

export function purchaseLineOf(line: DeliveryLine): PurchaseLine {
  const { productId, qty, typedIn, costIs, cost } = line;
  const typedAs = { unit: typedIn ?? undefined, cost: costIs === 'unitCost' ? cost : undefined };
  const isPlain = !typedIn && costIs === 'totalCost';
  return { productId, qty, totalCost: totalOfLine(line), ...(!isPlain && { typedAs }) };
}

export function stockInLineOf(line: DeliveryLine): SentLine & DeliveryCost {
  const { productId, qty, typedIn, costIs, cost } = line;
  const isByUnit = costIs === 'unitCost' && !typedIn;
  return isByUnit ? { productId, qty, unitCost: cost } : purchaseLineOf(line);
}

/** A line that was sent, as it had been typed. */
export function typedLineOf(sent: SentLine): DeliveryLine {
  const { productId, qty, unitCost, totalCost, typedAs } = sent;
  const each = unitCost ?? typedAs?.cost;
  const costIs = each === undefined ? 'totalCost' : 'unitCost';
  const cost = (each ?? totalCost) as Money;
  return { productId, qty, typedIn: typedAs?.unit ?? null, costIs, cost };
}

export function emptyLine(productId: string) {
  return { productId, qty: null, typedIn: null, costIs: 'unitCost', cost: null } as const;
}
