import { keyOfLine, repricedLines } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Dialog, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { answerRepricing, useOpenBill } from '@/stores/cart';
import { warnIfUnsaved } from './cart-actions';

interface RepricingDialogProps {
  onAnswered: () => void;
  onClose: () => void;
}

/** The owner has changed a price since the cart was rung up. */
export function RepricingDialog({ onAnswered, onClose }: RepricingDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = repricedLines(useOpenBill());

  function answer(prices: 'new' | 'earlier'): void {
    answerRepricing(prices);
    warnIfUnsaved();
    onAnswered();
  }

  return (
    <Dialog
      visible
      tone="warn"
      icon="pricetags-outline"
      title={t('sales.repriced.title')}
      message={t('sales.repriced.message')}
      onClose={onClose}
    >
      {lines.map((line) => (
        <FigureRow
          key={keyOfLine(line)}
          label={line.item.name}
          note={t('sales.repriced.was', {
            price: format.money(line.cartLine.quoted ?? line.priceOfOne),
          })}
          value={format.money(line.priceOfOne)}
        />
      ))}
      <Box className="-mb-2 gap-2">
        <Button label={t('sales.repriced.useNew')} onPress={() => answer('new')} />
        <Button
          variant="tinted"
          label={t('sales.repriced.keep')}
          onPress={() => answer('earlier')}
        />
      </Box>
    </Dialog>
  );
}
