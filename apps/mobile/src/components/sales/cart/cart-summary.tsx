import type { Bill, Cart } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { describeFailure } from '@/language/describe-error';
import { TotalRows } from '../total-rows';
import { PayButton } from './pay-button';

interface CartSummaryProps {
  bill: Bill;
  discount: Cart['discount'];
  onDiscount: () => void;
  onHold: () => void;
  onPay: () => void;
}

export function CartSummary({
  bill,
  discount,
  onDiscount,
  onHold,
  onPay,
}: CartSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isEmpty = bill.lines.length === 0;
  const rate = discount?.kind === 'percent' ? ` ${format.percent(discount.percent)}` : '';
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant="outline"
          icon="pricetag-outline"
          label={t('till.discount.title') + rate}
          disabled={isEmpty}
          onPress={onDiscount}
          className="flex-1"
        />
        <Button
          size="small"
          variant="outline"
          icon="pause-outline"
          label={t('till.held.hold')}
          disabled={isEmpty}
          onPress={onHold}
          className="flex-1"
        />
      </View>
      {bill.isTooLarge ? (
        <Banner tone="bad" message={describeFailure({ code: 'amount_too_large' }, t)} />
      ) : (
        <View className="gap-1 rounded bg-primary-tint px-3 py-2.5">
          <TotalRows totals={bill} testID="cart-summary-total" />
        </View>
      )}
      <PayButton bill={bill} onPay={onPay} />
    </View>
  );
}
