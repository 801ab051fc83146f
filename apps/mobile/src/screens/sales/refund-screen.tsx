import {
  likelyRefundMeans,
  NO_MONEY,
  previewOf,
  proposedRefund,
  refundableQty,
  RuleError,
  type Money,
  type Sale,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { describeDebt } from '@/components/money/debt-words';
import { MeansChips, PAID_NOW_METHODS } from '@/components/sales/payment/means-chips';
import {
  chosenLines,
  refundForm,
  refundLinesOf,
  type RefundValues,
} from '@/components/sales/refund/refund-form';
import { RefundLine } from '@/components/sales/refund/refund-line';
import { Button, Card, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { haptics } from '@/services/haptics';

import { newId, submit } from '@/stores/outbox';
import { approvalIfNeeded } from '@/stores/pins';
import { useContact, useSale, useSavedAccounts } from '@/stores/records';

/** An option that cost nothing has no row: it follows its line. */
const hasRow = (sale: Sale, line: Sale['lines'][number]): boolean =>
  refundableQty(sale, line) > 0 && (line.parentId === null || line.unitPrice > 0);

export function RefundScreen({ navigation, route }: DetailProps<'Refund'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // Another device may refund some of it while this is open.
  const sale = useSale(route.params.sale.id) ?? route.params.sale;
  const customer = useContact(sale.customerId);
  const [means, setMeans] = useState(likelyRefundMeans(sale, customer, useSavedAccounts()));
  const isSingle =
    sale.lines.filter(({ parentId }) => !parentId).length === 1 && sale.lines[0]?.qty === 1;
  const form = useZodForm(refundForm, {
    lines: refundLinesOf(sale, route.params.isWhole ?? isSingle),
    amount: null,
    reason: '',
  });
  const { control } = form;
  const [typedLines, typedAmount] = useWatch({ control, name: ['lines', 'amount'] });
  const chosen = chosenLines(sale, refundForm.shape.lines.safeParse(typedLines).data ?? []);
  const proposed = previewOf(() => proposedRefund(sale, chosen)) ?? NO_MONEY;

  function chooseAll(): void {
    refundLinesOf(sale, true).forEach(({ qty }, index) =>
      form.setValue(`lines.${index}.qty`, qty, { shouldDirty: true }),
    );
  }

  async function refund({ lines: values, amount, reason }: RefundValues): Promise<void> {
    const lines = chosenLines(sale, values);
    if (lines.length === 0) throw new RuleError('nothing_to_refund');
    const isTooMany = sale.lines.some(
      (line, at) => (values[at]?.qty ?? 0) > refundableQty(sale, line),
    );
    if (isTooMany) throw new RuleError('refund_above_sold');
    const id = newId();
    const paid = { amount: amount ?? proposed, method: means.method, accountId: means.account?.id };
    const about = { number: sale.number, amount: format.money(paid.amount) };
    const approval = await approvalIfNeeded(
      { kind: 'sale.refund', id, saleId: sale.id, ...paid },
      t('pins.approve.refund', about),
    );
    const payload = { id, saleId: sale.id, lines, reason, ...paid, approval };
    await submit('sale.refund', payload, { sales: [sale] });
    haptics.success();
    navigation.replace('RefundDetail', { saleId: sale.id, refundId: id, isNew: true });
  }

  return (
    <FormScreen
      title={t('sales.refund.title')}
      subtitle={sale.number}
      form={form}
      submitLabel={t(means.method === 'credit' ? 'sales.refund.takeOff' : 'sales.refund.giveBack', {
        amount: format.money((typedAmount ?? proposed) as Money),
      })}
      onSubmit={refund}
    >
      <Card
        title={t('sales.refund.what')}
        action={<Button variant="plain" size="small" label={t('common.all')} onPress={chooseAll} />}
      >
        {sale.lines.map(
          (line, index) =>
            hasRow(sale, line) && <RefundLine key={line.id} {...{ form, sale, line, index }} />,
        )}
      </Card>
      <Card title={t('sales.refund.money')}>
        <MeansChips
          label={t('sales.refund.by')}
          methods={customer ? ['credit', ...PAID_NOW_METHODS] : PAID_NOW_METHODS}
          value={means}
          onChange={setMeans}
        />
        {customer && (
          <Text variant="small" tone="second">
            {`${customer.name} · ${describeDebt('customer', customer.owes, format, t)}`}
          </Text>
        )}
        <MoneyField
          control={control}
          name="amount"
          label={t('sales.refund.amount')}
          hint={t('sales.refund.amountHint')}
          placeholder={format.amount(proposed)}
        />
        <TextField
          control={control}
          name="reason"
          label={t('common.reason')}
          placeholder={t('sales.refund.example')}
        />
      </Card>
    </FormScreen>
  );
}
