import { keyOfLine, addMoney, NO_MONEY, type Bill, type Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Card, Divider, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { describeLine } from '@/services/sales/receipt/receipt';
import { TotalRows } from '../total-rows';

/** What is being paid for, where there is room beside the keypad. */
export function BillCard({
  bill,
  rounding = NO_MONEY,
}: {
  bill: Bill;
  rounding?: Money;
}): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  return (
    <Card icon="cart-outline" title={t('sales.cart.title')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        className="max-h-72"
        contentContainerClassName="gap-2"
      >
        {bill.lines.map((line) => (
          <FigureRow
            key={keyOfLine(line)}
            label={[line.item, ...line.addOns].map(({ name }) => name).join(' · ')}
            note={describeLine(
              { ...line, unit: line.item.unit, unitPrice: line.priceOfOne },
              format,
              t,
            )}
            value={format.money(line.amount)}
          />
        ))}
      </ScrollView>
      <Divider />
      <TotalRows totals={{ ...bill, rounding, total: addMoney(bill.total, rounding) }} />
    </Card>
  );
}
