import { settle, type Bill, type PaymentMethod } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box, EmptyState } from '@/components/ui';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { ShortageWarning } from '../cart/shortage-warning';
import { LargeAmount } from '../large-amount';
import { BillCard } from './bill-card';
import { CashEntry } from './cash-entry';
import { METHOD_ICONS, MethodPicker } from './method-picker';
import type { Cash } from './use-cash';

interface PaymentFormProps {
  bill: Bill;
  method: PaymentMethod;
  onMethod: (method: PaymentMethod) => void;
  cash: Cash;
}

export function PaymentForm({ bill, method, onMethod, cash }: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { due } = settle(bill, { rest: { method } });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-content grow flex-row gap-8 self-center px-4 py-3"
    >
      {isWide && (
        <Box className="flex-1 gap-3 pt-1">
          <BillCard bill={bill} />
          <ShortageWarning lines={bill.sold} />
        </Box>
      )}
      <Box className={isWide ? 'max-h-[620px] w-[420px] gap-3' : 'flex-1 gap-3'}>
        <LargeAmount testID="total-due" label={t('sales.total')} amount={due} />
        <MethodPicker value={method} onChange={onMethod} />
        {method === 'cash' ? (
          <CashEntry total={due} cash={cash} />
        ) : (
          method !== 'credit' && (
            <EmptyState
              icon={METHOD_ICONS[method]}
              title={t(`sales.payment.check.${method}`)}
              message={t('sales.payment.byHand')}
            />
          )
        )}
      </Box>
    </ScrollView>
  );
}
