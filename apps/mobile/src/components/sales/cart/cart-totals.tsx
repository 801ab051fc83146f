import type { ReactElement } from 'react';
import { Banner, Box, Button, Icon, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useShortages } from '@/hooks/sales/use-shortages';
import { describeFailure } from '@/language/describe-error';
import { useOpenBill, useOpenCart } from '@/stores/cart';
import { TotalRows } from '../total-rows';
import { PayButton } from './pay-button';

interface CartTotalsProps {
  onDiscount: () => void;
  onHold: () => void;
  onPay: () => void;
}

export function CartTotals({ onDiscount, onHold, onPay }: CartTotalsProps): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  const bill = useOpenBill();
  const discount = useOpenCart((cart) => cart.discount);
  const isEmpty = bill.lines.length === 0;
  const isShort = useShortages(bill.sold).length > 0;
  const rate = discount?.kind === 'percent' ? ` ${format.percent(discount.percent)}` : '';
  return (
    <Box className="gap-2">
      {isShort && (
        <Box className="flex-row items-center gap-1.5">
          <Icon name="warning" size={16} color="warn-ink" />
          <Text variant="caption" tone="warn" className="flex-1">
            {t('sales.shortage.title')}
          </Text>
        </Box>
      )}
      {bill.isTooLarge ? (
        <Banner tone="bad" message={describeFailure({ code: 'sale_too_large' }, t)} />
      ) : (
        <Box className="gap-0.5 rounded bg-primary-tint px-3 py-2">
          <TotalRows totals={bill} testID="cart-summary-total" />
        </Box>
      )}
      <Box className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="outline"
          label={t('sales.discount.title') + rate}
          disabled={isEmpty}
          onPress={onDiscount}
        />
        <Button
          size="small"
          variant="outline"
          label={t('sales.held.hold')}
          disabled={isEmpty}
          onPress={onHold}
          className="min-w-20"
        />
        <PayButton bill={bill} onPay={onPay} className="grow" />
      </Box>
    </Box>
  );
}
