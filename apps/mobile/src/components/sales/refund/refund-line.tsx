import {
  addOnQtyBack,
  addQuantity,
  refundableQty,
  type Quantity,
  type Sale,
  type SaleLine,
} from '@cashier/core';
import { clsx } from 'clsx';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField, SwitchField, type ZodForm } from '@/components/form';
import { Box, FieldError, IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';
import { describeFailure } from '@/language/describe-error';
import { describeLine } from '@/services/sales/receipt/receipt';
import type { refundForm } from './refund-form';

interface RefundLineProps {
  form: ZodForm<typeof refundForm>;
  sale: Sale;
  line: SaleLine;
  index: number;
}

export function RefundLine({ form, sale, line, index }: RefundLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = form;
  const { name, parentId } = line;
  const qty = (useWatch({ control, name: `lines.${index}.qty` }) ?? 0) as Quantity;
  const isCramped = useIsCramped();
  const most = refundableQty(sale, line);

  const bringAddOns = useEffectEvent(() =>
    sale.lines.forEach((addOn, at) => {
      if (addOn.parentId === line.id)
        setValue(`lines.${at}.qty`, addOnQtyBack(sale, addOn, line, qty));
    }),
  );
  useEffect(() => bringAddOns(), [qty]);

  function step(by: 1 | -1): void {
    const next = Math.max(0, Math.min(most, addQuantity(qty, by as Quantity)));
    setValue(`lines.${index}.qty`, next, { shouldDirty: true });
    form.clearErrors(`lines.${index}.qty`);
  }

  return (
    <Box
      testID="refund-line"
      className={clsx('gap-1', parentId ? 'pl-4' : 'border-t border-line/70 pt-3')}
    >
      <Text weight={parentId ? 'regular' : 'semibold'}>{parentId ? `+ ${name}` : name}</Text>
      <Box className={isCramped ? 'items-start gap-2' : 'flex-row items-center gap-2'}>
        <Text tabular variant="small" tone="faint" className={isCramped ? undefined : 'flex-1'}>
          {describeLine({ ...line, qty: most }, format, t)}
        </Text>
        <Box className="flex-row items-start gap-1">
          <IconButton
            round
            variant="tinted"
            icon="remove"
            label={t('sales.cart.less', { name })}
            disabled={qty <= 0}
            onPress={() => step(-1)}
          />
          <QuantityField
            hideLabel
            emptyIsZero
            selectTextOnFocus
            control={control}
            name={`lines.${index}.qty`}
            label={t('sales.refund.qtyOf', { name })}
            className="w-[72px]"
          />
          <IconButton
            round
            variant="tinted"
            icon="add"
            label={t('sales.cart.more', { name })}
            disabled={qty >= most}
            onPress={() => step(1)}
          />
        </Box>
      </Box>
      {qty > most && <FieldError>{describeFailure({ code: 'refund_above_sold' }, t)}</FieldError>}
      {qty > 0 && !parentId && (
        <SwitchField
          control={control}
          name={`lines.${index}.restock`}
          label={t('sales.refund.restock')}
        />
      )}
    </Box>
  );
}
