import { stockLevel, type Product, type StockLevel } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';

export const LEVEL_TONES: Readonly<Record<StockLevel, Tone>> = {
  untracked: 'neutral',
  in_stock: 'good',
  low: 'warn',
  out: 'bad',
  below_zero: 'bad',
};

export function StockBadge({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const qty = useFormat().quantity(product.stockQty, product.unit);
  const level = stockLevel(product);
  if (level === 'untracked') return null;
  return <Badge tone={LEVEL_TONES[level]} label={t(`stock.badges.${level}`, { qty })} />;
}
