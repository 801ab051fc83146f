import { settle, type PaymentMethod, type Sale } from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Screen } from '@/components/layout';
import { isKnownCode, ringUpCode } from '@/components/sales/cashier/ring-up';
import { ConfirmBar } from '@/components/sales/payment/confirm-bar';
import { PaymentForm } from '@/components/sales/payment/payment-form';
import { useCash } from '@/components/sales/payment/use-cash';
import { PaidSale } from '@/components/sales/receipt/paid-sale';
import { ReceiptButtons } from '@/components/sales/receipt/receipt-buttons';
import { Button } from '@/components/ui';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import type { DetailProps } from '@/navigation/types';
import { useScans } from '@/services/scanner/scans';
import { currentBill } from '@/stores/cart';
import { useSale } from '@/stores/records';

/** Payment, and then Receipt in its place: a route of its own takes far longer to open. */
export function PaymentScreen({ navigation }: DetailProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  // The customer pays the total they were told, even if a new price arrives meanwhile.
  const [bill] = useState(currentBill);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const cash = useCash(settle(bill, { rest: { method } }).due);
  const [asPaid, setPaid] = useState<Sale>();
  const sale = useSale(asPaid?.id) ?? asPaid;
  // The receipt covers the form at once, and need not wait for it to be taken down.
  const hasForm = useDeferredValue(!sale);

  // One more item for this customer, or the first of the next one's.
  function onCode(code: string): void {
    navigation.goBack();
    ringUpCode(code);
  }
  useScans({ onCode, isKnown: isKnownCode }, useIsFocused());

  function showReceipt(paid: Sale): void {
    setPaid(paid);
    AccessibilityInfo.announceForAccessibility(t('sales.receipt.paid'));
  }

  return (
    <Screen
      width={sale ? 'narrow' : isWide ? 'content' : 'form'}
      title={t(sale ? 'sales.receipt.title' : 'sales.payment.title')}
      subtitle={t('sales.items', { count: bill.itemCount })}
      footer={
        sale ? (
          <>
            <ReceiptButtons isNew sale={sale} />
            <Button
              size="large"
              icon="add"
              label={t('sales.receipt.newSale')}
              onPress={navigation.goBack}
            />
          </>
        ) : (
          <View className="gap-2 md:w-[420px] md:self-end">
            <ConfirmBar
              bill={bill}
              method={method}
              cash={cash.tendered.ok ? cash.tendered.value : undefined}
              onPaid={showReceipt}
            />
          </View>
        )
      }
    >
      {hasForm && <PaymentForm bill={bill} method={method} onMethod={setMethod} cash={cash} />}
      <PaidSale bill={bill} sale={sale} />
    </Screen>
  );
}
