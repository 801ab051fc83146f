import type { Bill, Cart } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Icon, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useShortages } from '@/hooks/use-shortages';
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

export function CartTotals({
  bill,
  discount,
  onDiscount,
  onHold,
  onPay,
}: CartSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isEmpty = bill.lines.length === 0;
  const isShort = useShortages(bill.lines).length > 0;
  const rate = discount?.kind === 'percent' ? ` ${format.percent(discount.percent)}` : '';
  return (
    <View className="gap-2">
      {isShort && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="warning" size={16} color="warn-ink" />
          <Text variant="caption" tone="warn" className="flex-1">
            {t('till.shortage.title')}
          </Text>
        </View>
      )}
      {bill.isTooLarge ? (
        <Banner tone="bad" message={describeFailure({ code: 'amount_too_large' }, t)} />
      ) : (
        <View className="gap-0.5 rounded bg-primary-tint px-3 py-2">
          <TotalRows totals={bill} testID="cart-summary-total" />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="outline"
          label={t('till.discount.title') + rate}
          disabled={isEmpty}
          onPress={onDiscount}
        />
        <Button
          size="small"
          variant="outline"
          label={t('till.held.hold')}
          disabled={isEmpty}
          onPress={onHold}
          className="min-w-20"
        />
        <PayButton bill={bill} onPay={onPay} className="grow" />
      </View>
    </View>
  );
}
