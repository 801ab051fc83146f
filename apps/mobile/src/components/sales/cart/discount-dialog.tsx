import { moneyField, percentField, RuleError, type Cart, type Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MoneyField, PercentField, useFocusOnOpen, useSubmit, useZodForm } from '@/components/form';
import { Dialog, SegmentedControl } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { setDiscount } from '@/stores/cart';
import { warnIfUnsaved } from './cart-actions';

// The field that is not in use may be left null by text that could not be read.
const schema = z.object({
  kind: z.enum(['amount', 'percent']),
  amount: moneyField.nullable(),
  percent: percentField.nullable(),
});

interface DiscountDialogProps {
  discount: Cart['discount'];
  subtotal: Money;
  onClose: () => void;
}

export function DiscountDialog({ discount, subtotal, onClose }: DiscountDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useZodForm(schema, { kind: 'amount', amount: null, percent: null, ...discount });
  const { control } = form;
  const chosen = useWatch({ control, name: 'kind' });
  useFocusOnOpen(form.setFocus, chosen);
  const { submit } = useSubmit(form, ({ kind, amount, percent }) => {
    if (kind === 'percent') setDiscount(percent ? { kind, percent } : null);
    else if (amount && amount > subtotal) throw new RuleError('discount_too_large', 'amount');
    else setDiscount(amount ? { kind, amount } : null);
    warnIfUnsaved();
    onClose();
  });
  const field = {
    control,
    selectTextOnFocus: true,
    hint: discount ? t('sales.discount.removeHint') : undefined,
    onSubmitEditing: submit,
  };

  return (
    <Dialog
      visible
      icon="pricetag-outline"
      title={t('sales.discount.title')}
      message={t('sales.discount.from', { subtotal: format.money(subtotal) })}
      action={{ label: t('sales.discount.apply'), onPress: submit }}
      onClose={onClose}
    >
      <SegmentedControl<'amount' | 'percent'>
        label={t('sales.discount.kind')}
        value={chosen}
        options={[
          { value: 'amount', label: t('sales.discount.amount') },
          { value: 'percent', label: t('sales.discount.percent') },
        ]}
        onChange={(kind) => form.reset({ kind, amount: null, percent: null })}
      />
      {chosen === 'amount' ? (
        <MoneyField {...field} name="amount" label={t('sales.discount.amountOff')} />
      ) : (
        <PercentField {...field} name="percent" label={t('sales.discount.percentOff')} />
      )}
    </Dialog>
  );
}
