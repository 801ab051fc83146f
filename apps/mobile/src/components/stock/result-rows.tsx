import type { Product, Replay } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, FigureRow } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { stockOf } from '@/services/stock/history';

interface ResultRowsProps {
  product: Product;
  result: Replay;
  /** Shown even if it stays as it is. */
  withAverage?: boolean;
}

/** Today's stock of a product, as it will be once the change is saved. */
export function ResultRows({ product, result, withAverage }: ResultRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const [{ unit }, before, { now, lastCount }] = [product, stockOf(product), result];
  const holds = lastCount && lastCount.at === product.lastCount?.at && now.qty === before.qty;
  const isRecounted = holds && lastCount.change !== product.lastCount?.change;
  return (
    <>
      <FigureRow
        strong
        testID="new-stock"
        label={t('stock.result.qty')}
        note={
          isRecounted
            ? t('stock.result.countHolds', { when: format.dateTime(lastCount.at, 'short') })
            : t('stock.result.now', { figure: format.quantity(before.qty, unit) })
        }
        tone={now.qty < 0 ? 'bad' : undefined}
        value={format.quantity(now.qty, unit)}
      />
      {(withAverage || now.average !== before.average) && (
        <>
          <Divider />
          <FigureRow
            strong
            testID="new-average"
            label={t('stock.in.newAverage')}
            note={t('stock.result.now', { figure: costText.short(before.average, unit) })}
            value={costText.short(now.average, unit)}
          />
        </>
      )}
    </>
  );
}
