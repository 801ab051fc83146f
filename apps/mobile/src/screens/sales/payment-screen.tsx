import type { Sale, Tender } from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Screen } from '@/components/layout';
import { ShortageWarning } from '@/components/sales/cart/shortage-warning';
import { isKnownCode, ringUpCode } from '@/components/sales/cashier/ring-up';
import { BillCard } from '@/components/sales/payment/bill-card';
import { CashEntry } from '@/components/sales/payment/cash-entry';
import { ConfirmBar } from '@/components/sales/payment/confirm-bar';
import { METHOD_ICONS } from '@/components/sales/payment/method-picker';
import { PartsGuard } from '@/components/sales/payment/parts-guard';
import { PaymentForm } from '@/components/sales/payment/payment-form';
import { SplitButton } from '@/components/sales/payment/split-button';
import { useTender } from '@/components/sales/payment/use-tender';
import { PaidSale } from '@/components/sales/receipt/paid-sale';
import { SaleReceiptButtons } from '@/components/sales/receipt/sale-receipt';
import { Button, EmptyState, toast } from '@/components/ui';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import type { DetailProps } from '@/navigation/types';
import { useScans } from '@/services/scanner/scans';
import { currentBill, payBill } from '@/stores/cart';
import { useSale } from '@/stores/records';
import { holdRedraws, releaseRedraws } from '@/stores/redraws';
import { useToday } from '@/stores/session';

/** Payment, and then Receipt in its place: a route of its own takes far longer to open. */
export function PaymentScreen({ navigation }: DetailProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = useToday();
  // The customer pays the total they were told, even if a new price arrives meanwhile.
  const [bill] = useState(currentBill);
  const paying = useTender(bill, today);
  const { method } = paying.rest;
  const [asPaid, setPaid] = useState<Sale>();
  const sale = useSale(asPaid?.id) ?? asPaid;
  // The receipt covers the form at once. Taking that down, the receipt's foot and the till come next.
  const hasForm = useDeferredValue(!sale);
  useEffect(() => releaseRedraws, [hasForm]);

  const isPartPaid = !sale && paying.parts.length > 0;

  // One more item for this customer, or the first of the next one's.
  function onCode(code: string): void {
    if (isPartPaid) return toast(t('sales.split.noScan'), 'warn');
    if (navigation.isFocused()) navigation.goBack();
    ringUpCode(code);
  }
  useScans({ onCode, isKnown: isKnownCode }, useIsFocused());

  async function confirm(tender: Tender): Promise<void> {
    holdRedraws();
    const paid = payBill(bill, tender);
    paid.catch(releaseRedraws);
    setPaid(await paid);
    AccessibilityInfo.announceForAccessibility(t('sales.receipt.title'));
  }

  const aside = (
    <>
      <BillCard bill={bill} rounding={paying.outcome?.rounding} />
      <ShortageWarning lines={bill.sold} />
    </>
  );
  return (
    <Screen
      width={sale ? 'narrow' : isWide ? 'content' : 'form'}
      title={t(sale ? 'sales.receipt.title' : 'sales.payment.title')}
      actions={!sale && <SplitButton paying={paying} total={bill.total} />}
      footer={
        sale ? (
          <>
            <SaleReceiptButtons isNew sale={sale} />
            <Button
              size="large"
              icon="add"
              label={t('sales.receipt.newSale')}
              onPress={navigation.goBack}
            />
          </>
        ) : (
          <ConfirmBar paying={paying} onConfirm={confirm} />
        )
      }
    >
      {hasForm && (
        <PaymentForm paying={paying} day={today} aside={aside}>
          {method === 'cash' && <CashEntry total={paying.due} cash={paying.cash} />}
          {method !== 'cash' && method !== 'credit' && (
            <EmptyState
              icon={METHOD_ICONS[method]}
              title={t(`sales.payment.check.${method}`)}
              message={t('sales.payment.byHand')}
            />
          )}
        </PaymentForm>
      )}
      {isPartPaid && <PartsGuard parts={paying.parts} />}
      {sale && <PaidSale sale={sale} onlyInView={hasForm} />}
    </Screen>
  );
}
