import { quantityField, type BillLine } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QuantityField, useFocusOnOpen, useSubmit, useZodForm } from '@/components/form';
import { Banner, Button, Dialog } from '@/components/ui';
import { replaceLine } from '@/stores/cart';
import { tellOf } from './cart-actions';

const schema = z.object({ qty: quantityField });

export function QuantityDialog({
  line,
  onClose,
}: {
  line: BillLine;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(schema, { qty: line.qty });
  useFocusOnOpen(form.setFocus, 'qty');
  const { submit, error } = useSubmit(form, ({ qty }) => {
    tellOf(replaceLine(line.cartLine, { ...line.cartLine, qty }));
    onClose();
  });
  return (
    <Dialog
      visible
      icon="calculator-outline"
      title={line.item.name}
      action={{ label: t('common.save'), onPress: submit }}
      onClose={onClose}
    >
      <QuantityField
        selectTextOnFocus
        comesWhole
        control={form.control}
        name="qty"
        label={t('sales.cart.quantity')}
        unit={line.item.unit}
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button
        size="small"
        variant="dangerTinted"
        icon="trash-outline"
        label={t('sales.cart.removeLine')}
        onPress={() => {
          form.setValue('qty', 0);
          submit();
        }}
      />
    </Dialog>
  );
}
