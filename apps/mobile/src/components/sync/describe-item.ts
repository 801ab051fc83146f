import { purchaseTotal, recordOfPlace, type Quantity } from '@cashier/core';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui';
import type { Format } from '@/language/format';
import type { OutboxItem, OutboxKind } from '@/services/outbox/item';
import { records } from '@/stores/records';

/** How the Sync screen shows a kind of item. Its label is under `sync.kinds`. */
interface Wording<Payload> {
  icon: IconName;
  name: ((payload: Payload) => string | undefined) | null;
  figure: ((payload: Payload, format: Format) => string | undefined) | null;
}

type Wordings = { [Kind in OutboxKind]: Wording<Extract<OutboxItem, { kind: Kind }>['payload']> };

const itemName = ({ id, name }: { id: string; name?: string }): string | undefined =>
  name ?? (records.products.get(id) ?? records.bundles.get(id))?.name;
const memberName = (id: string): string | undefined => records.members.get(id)?.displayName;
const expenseName = ({ id }: { id: string }): string | undefined =>
  records.expenses.get(id)?.category;
const contactName = (place: string): string | undefined =>
  records.contacts.get(recordOfPlace(place) ?? '')?.name;
const productName = ({ productId }: { productId: string }): string | undefined =>
  itemName({ id: productId });
const quantityOf = (
  { productId, qty }: { productId: string; qty: Quantity },
  format: Format,
): string => format.quantity(qty, records.products.get(productId)?.unit);

const WORDINGS: Wordings = {
  'business.update': { icon: 'storefront-outline', name: ({ name }) => name, figure: null },
  'member.update': { icon: 'person-outline', name: ({ id }) => memberName(id), figure: null },
  'category.save': { icon: 'pricetags-outline', name: ({ name }) => name, figure: null },
  'product.save': { icon: 'cube-outline', name: itemName, figure: null },
  'bundle.save': { icon: 'gift-outline', name: itemName, figure: null },
  'stock.in': { icon: 'download-outline', name: productName, figure: quantityOf },
  'stock.adjust': {
    icon: 'calculator-outline',
    name: productName,
    figure: ({ productId, countedQty }, format) =>
      quantityOf({ productId, qty: countedQty }, format),
  },
  'stock.produce': { icon: 'flame-outline', name: productName, figure: quantityOf },
  'stock.purchase': {
    icon: 'download-outline',
    name: ({ reference }) => reference ?? undefined,
    figure: (purchase, format) => format.money(purchaseTotal(purchase)),
  },
  'stock.out': { icon: 'exit-outline', name: productName, figure: quantityOf },
  'stock.cancel': { icon: 'arrow-undo-outline', name: ({ reason }) => reason, figure: null },
  'sale.create': {
    icon: 'receipt-outline',
    name: ({ number }) => number,
    figure: ({ total }, format) => format.money(total),
  },
  'sale.void': {
    icon: 'arrow-undo-outline',
    name: ({ id }) => records.sales.get(id)?.number,
    figure: null,
  },
  'sale.refund': {
    icon: 'return-down-back-outline',
    name: ({ saleId }) => records.sales.get(saleId)?.number,
    figure: ({ amount }, format) => format.money(amount),
  },
  'expense.save': {
    icon: 'wallet-outline',
    name: expenseName,
    figure: ({ amount }, format) => (amount === undefined ? undefined : format.money(amount)),
  },
  'expense.delete': { icon: 'wallet-outline', name: expenseName, figure: null },
  'sale.payments': {
    icon: 'card-outline',
    name: ({ id }) => records.sales.get(id)?.number,
    figure: null,
  },
  'contact.save': {
    icon: 'person-outline',
    name: ({ id, name }) => name ?? records.contacts.get(id)?.name,
    figure: null,
  },
  'account.save': {
    icon: 'wallet-outline',
    name: ({ id, name }) => name ?? records.accounts.get(id)?.name,
    figure: null,
  },
  'money.move': {
    icon: 'swap-horizontal-outline',
    name: ({ from, to, note }) => contactName(from) ?? contactName(to) ?? note ?? undefined,
    figure: ({ amount }, format) => format.money(amount),
  },
  'money.count': {
    icon: 'calculator-outline',
    name: null,
    figure: ({ counted }, format) => format.money(counted),
  },
  'money.cancel': { icon: 'arrow-undo-outline', name: ({ reason }) => reason, figure: null },
  'shift.open': {
    icon: 'lock-open-outline',
    name: null,
    figure: ({ float }, format) => format.money(float),
  },
  'shift.float': {
    icon: 'create-outline',
    name: null,
    figure: ({ float }, format) => format.money(float),
  },
  'shift.close': {
    icon: 'lock-closed-outline',
    name: null,
    figure: ({ counted }, format) => format.money(counted),
  },
  'check.mark': { icon: 'checkmark-done-outline', name: null, figure: null },
  'attendance.clock_in': { icon: 'log-in-outline', name: null, figure: null },
  'attendance.clock_out': { icon: 'log-out-outline', name: null, figure: null },
  'attendance.photo': { icon: 'camera-outline', name: null, figure: null },
  'attendance.unmark': {
    icon: 'calendar-outline',
    name: ({ memberId }) => memberName(memberId),
    figure: null,
  },
  'attendance.mark': {
    icon: 'calendar-outline',
    name: ({ memberId }) => memberName(memberId),
    figure: null,
  },
  'photo.upload': {
    icon: 'image-outline',
    name: (photo) => (photo.of === 'selfie' ? undefined : itemName(photo)),
    figure: null,
  },
};

const wordingOf = ({ kind }: OutboxItem) => WORDINGS[kind] as Wording<OutboxItem['payload']>;

export const iconOf = (item: OutboxItem): IconName => wordingOf(item).icon;

/** Such as "Sale: K7P-0012". */
export function titleOf(item: OutboxItem, t: TFunction): string {
  const kind = t(`sync.kinds.${item.kind}`);
  const name = wordingOf(item).name?.(item.payload);
  return name ? `${kind}: ${name}` : kind;
}

export function figureOf(item: OutboxItem, format: Format): string | undefined {
  return wordingOf(item).figure?.(item.payload, format);
}
