import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui';
import type { Format } from '@/language/format';
import type { OutboxItem, OutboxKind } from '@/services/outbox/item';
import { records } from '@/stores/records';

export const KIND_ICONS: Readonly<Record<OutboxKind, IconName>> = {
  'business.update': 'storefront-outline',
  'member.update': 'person-outline',
  'category.save': 'pricetags-outline',
  'product.save': 'cube-outline',
  'bundle.save': 'gift-outline',
  'stock.in': 'download-outline',
  'stock.adjust': 'calculator-outline',
  'stock.produce': 'flame-outline',
  'stock.cancel': 'arrow-undo-outline',
  'sale.create': 'receipt-outline',
  'sale.void': 'arrow-undo-outline',
  'expense.save': 'wallet-outline',
  'expense.delete': 'wallet-outline',
  'attendance.clock_in': 'log-in-outline',
  'attendance.clock_out': 'log-out-outline',
  'attendance.photo': 'camera-outline',
  'attendance.mark': 'calendar-outline',
  'photo.upload': 'image-outline',
};

function nameOf(id: string): string | undefined {
  const { products, bundles, members, sales, expenses } = records;
  return (
    (products.get(id) ?? bundles.get(id))?.name ??
    members.get(id)?.displayName ??
    sales.get(id)?.number ??
    expenses.get(id)?.category
  );
}

function subjectNameOf({ kind, payload }: OutboxItem): string | undefined {
  if (kind === 'sale.create') return payload.number;
  if (kind === 'stock.cancel') return payload.reason;
  if ('name' in payload && payload.name) return payload.name;
  if ('productId' in payload) return nameOf(payload.productId);
  if ('memberId' in payload) return nameOf(payload.memberId);
  return 'id' in payload ? nameOf(payload.id) : undefined;
}

/** Such as "Sale: K7P-0012". */
export function titleOf(item: OutboxItem, t: TFunction): string {
  const kind = t(`sync.kinds.${item.kind}`);
  const name = subjectNameOf(item);
  return name ? `${kind}: ${name}` : kind;
}

export function figureOf({ kind, payload }: OutboxItem, format: Format): string | undefined {
  if (kind === 'sale.create') return format.money(payload.total);
  if (kind === 'expense.save') return format.money(payload.amount);
  if (!('productId' in payload)) return undefined;
  const qty = 'qty' in payload ? payload.qty : payload.countedQty;
  return format.quantity(qty, records.products.get(payload.productId)?.unit);
}
