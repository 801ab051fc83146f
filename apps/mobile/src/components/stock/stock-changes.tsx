import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, FigureRow, Text } from '@/components/ui';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useFormat } from '@/hooks/language/use-format';
import type { Results } from '@/services/stock/changes';

interface StockChangesProps {
  results: Results;
  most?: number;
}

/** Each product's stock now, and once the change is saved. */
export function StockChanges({ results, most = Infinity }: StockChangesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const productOf = useProductLookup();
  return (
    <Box className="gap-2">
      {[...results].slice(0, most).map(([id, { now }]) => {
        const product = productOf(id);
        return (
          product && (
            <FigureRow
              key={id}
              label={product.name}
              tone={now.qty < 0 ? 'bad' : undefined}
              value={`${format.quantity(product.stockQty)} → ${format.quantity(now.qty, product.unit)}`}
            />
          )
        );
      })}
      {results.size > most && (
        <Text variant="small" tone="faint">
          {t('stock.result.more', { count: results.size - most })}
        </Text>
      )}
    </Box>
  );
}
