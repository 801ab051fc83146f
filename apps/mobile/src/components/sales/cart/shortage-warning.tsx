import type { SoldItem } from '@cashier/core';
import type { ReactElement } from 'react';
import { Banner, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useShortages, type Shortage } from '@/hooks/sales/use-shortages';
import { useProduct } from '@/stores/records';

const MOST_NAMED = 3;

function ShortProduct({ productId, needed }: Shortage): ReactElement | null {
  const t = useQuickTranslation();
  const format = useFormat();
  const product = useProduct(productId);
  if (!product) return null;
  return (
    <Text variant="small">
      {t('sales.shortage.product', {
        name: product.name,
        needed: format.quantity(needed, product.unit),
        stock: format.quantity(product.stockQty),
      })}
    </Text>
  );
}

interface ShortageWarningProps {
  lines: readonly SoldItem[];
  className?: string;
}

export function ShortageWarning({ lines, className }: ShortageWarningProps): ReactElement | null {
  const t = useQuickTranslation();
  const shortages = useShortages(lines);
  if (shortages.length === 0) return null;
  return (
    <Banner tone="warn" title={t('sales.shortage.list')} className={className}>
      {shortages.slice(0, MOST_NAMED).map((shortage) => (
        <ShortProduct key={shortage.productId} {...shortage} />
      ))}
      {shortages.length > MOST_NAMED && (
        <Text variant="small">
          {t('sales.shortage.more', { count: shortages.length - MOST_NAMED })}
        </Text>
      )}
    </Banner>
  );
}
