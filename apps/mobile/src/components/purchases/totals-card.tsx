import {
  previewOf,
  purchaseTotal,
  recordOfPlace,
  placeKindOf,
  totalOf,
  type Purchase,
} from '@cashier/core';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '@/components/form';
import { PaidFromField } from '@/components/money/paid-from-field';
import { Card, Divider, FigureRow, Folded, SideBySide, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePurchaseForm } from './form';

/** `purchase` has the lines that are whole so far. */
export function TotalsCard({ purchase }: { purchase: Purchase | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = usePurchaseForm();
  const [discount, freight, supplierId, paidFrom, date] = useWatch({
    control,
    name: ['discount', 'freight', 'supplierId', 'paidFrom', 'date'],
  });
  const hasExtras = discount !== 0 || freight !== 0;
  const total = purchase && previewOf(() => purchaseTotal(purchase));

  // Whoever is owed for it supplied it.
  const creditor = placeKindOf(paidFrom) === 'supplier' ? recordOfPlace(paidFrom) : undefined;
  useEffect(() => {
    if (creditor && !supplierId) setValue('supplierId', creditor);
  }, [creditor, supplierId, setValue]);

  return (
    <Card>
      {purchase && hasExtras && (
        <FigureRow
          label={t('purchases.subtotal')}
          value={format.money(totalOf(purchase.lines, 'totalCost'))}
        />
      )}
      <Folded title={t('purchases.extras')} summary={t('common.add')} isForcedOpen={hasExtras}>
        <SideBySide>
          {(['discount', 'freight'] as const).map((name) => (
            <MoneyField
              key={name}
              emptyIsZero
              control={control}
              name={name}
              label={t(`purchases.${name}`)}
            />
          ))}
        </SideBySide>
        <Text variant="caption" weight="regular" tone="faint">
          {t('purchases.shared')}
        </Text>
      </Folded>
      {total !== undefined && (
        <FigureRow
          strong
          testID="purchase-total"
          label={t('purchases.total')}
          value={format.money(total)}
        />
      )}
      <Divider />
      <PaidFromField control={control} day={date} supplierId={supplierId} />
    </Card>
  );
}
