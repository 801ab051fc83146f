import type { PaymentMethod } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen } from '@/components/layout';
import { ShortageWarning } from '@/components/sales/cart/shortage-warning';
import { LargeAmount } from '@/components/sales/large-amount';
import { BillCard } from '@/components/sales/payment/bill-card';
import { CashEntry } from '@/components/sales/payment/cash-entry';
import { ConfirmBar } from '@/components/sales/payment/confirm-bar';
import { METHOD_ICONS, MethodPicker } from '@/components/sales/payment/method-picker';
import { useCash } from '@/components/sales/payment/use-cash';
import { EmptyState } from '@/components/ui';
import { useIsWide } from '@/hooks/use-is-wide';
import type { DetailProps } from '@/navigation/types';
import { currentBill } from '@/stores/cart';

export function PaymentScreen({ navigation }: DetailProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  // The customer pays the total they were told, even if a new price arrives meanwhile.
  const [bill] = useState(currentBill);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const cash = useCash(bill.total);

  return (
    <Screen
      width={isWide ? 'content' : 'form'}
      title={t('till.payment.title')}
      subtitle={t('till.items', { count: bill.itemCount })}
      footer={
        <View className="gap-2 md:w-[420px] md:self-end">
          <ConfirmBar
            bill={bill}
            method={method}
            cash={cash.tendered.ok ? cash.tendered.value : undefined}
            onPaid={({ id }) => navigation.replace('Receipt', { saleId: id })}
          />
        </View>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-content grow flex-row gap-8 self-center px-4 py-3"
      >
        {isWide && (
          <View className="flex-1 gap-3 pt-1">
            <BillCard bill={bill} />
            <ShortageWarning lines={bill.lines} />
          </View>
        )}
        <View className={isWide ? 'max-h-[620px] w-[420px] gap-3' : 'flex-1 gap-3'}>
          <LargeAmount testID="total-due" label={t('till.total')} amount={bill.total} />
          <MethodPicker value={method} onChange={setMethod} />
          {method === 'cash' ? (
            <CashEntry total={bill.total} cash={cash} />
          ) : (
            <EmptyState
              icon={METHOD_ICONS[method]}
              title={t(`till.payment.check.${method}`)}
              message={t('till.payment.byHand')}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
