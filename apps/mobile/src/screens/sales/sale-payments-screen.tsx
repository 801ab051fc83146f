import { meansOf, NO_MONEY } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { PaymentForm } from '@/components/sales/payment/payment-form';
import { SplitButton } from '@/components/sales/payment/split-button';
import { useMeans } from '@/components/sales/payment/use-means';
import { useTender } from '@/components/sales/payment/use-tender';
import { Banner, Button, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import type { DetailProps } from '@/navigation/types';
import { submit } from '@/stores/outbox';
import { useSavedAccounts } from '@/stores/records';

/** Corrects how a sale was paid. Its total stays, rounding and all. */
export function SalePaymentsScreen({
  navigation,
  route,
}: DetailProps<'SalePayments'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useMeans();
  const { run, busy } = useAction();
  const accounts = useSavedAccounts();
  const { sale } = route.params;
  const day = format.dayOf(sale.createdAt);
  const paid = sale.payments.map((payment) => ({
    ...meansOf(payment, accounts),
    amount: payment.amount,
  }));
  const paying = useTender({ total: sale.total, cashStep: NO_MONEY }, day, {
    parts: paid.slice(0, -1),
    rest: paid.at(-1),
    customerId: sale.customerId ?? undefined,
    dueDate: sale.dueDate ?? undefined,
  });
  const { outcome } = paying;
  const recorded = paid.map((part) => `${nameOf(part)} ${format.money(part.amount)}`);

  async function save(): Promise<void> {
    if (!outcome) return;
    const { customerId = null, dueDate = null } = outcome.tender;
    await submit(
      'sale.payments',
      { id: sale.id, payments: outcome.payments, customerId, dueDate },
      { sales: [sale] },
    );
    toast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      width="narrow"
      title={t('sales.correct.title')}
      subtitle={sale.number}
      actions={<SplitButton paying={paying} total={sale.total} />}
      footer={
        <Button
          label={t('common.save')}
          busy={busy}
          disabled={!outcome}
          onPress={() => run(save)}
        />
      }
    >
      <PaymentForm paying={paying} day={day}>
        <Banner
          tone="neutral"
          title={t('sales.correct.recorded', { payments: recorded.join(', ') })}
          message={t('sales.correct.asOf', { date: format.date(day) })}
        />
      </PaymentForm>
    </Screen>
  );
}
