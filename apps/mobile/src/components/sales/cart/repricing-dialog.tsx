import { earlierCharges, keyOfLine, repricedLines } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Dialog, DialogAnswers, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { chargesText } from '@/services/sales/charges-text';
import { answerRepricing, useOpenBill, useOpenCart } from '@/stores/cart';
import { warnIfUnsaved } from './cart-actions';

interface RepricingDialogProps {
  onAnswered: () => void;
  onClose: () => void;
}

/** The owner has changed a price, the tax or the service since the cart was rung up. */
export function RepricingDialog({ onAnswered, onClose }: RepricingDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cart = useOpenCart((open) => open);
  const bill = useOpenBill();
  const lines = repricedLines(bill);
  const charges = earlierCharges(cart, bill);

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
      message={lines.length > 0 ? t('sales.repriced.message') : undefined}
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
      {charges && (
        <Banner
          tone="warn"
          message={t('sales.repriced.charges', {
            now: chargesText(bill, { t, format }),
            before: chargesText(charges, { t, format }),
            total: format.money(bill.total),
          })}
        />
      )}
      <DialogAnswers>
        <Button label={t('sales.repriced.useNew')} onPress={() => answer('new')} />
        {lines.length > 0 && (
          <Button
            variant="tinted"
            label={t('sales.repriced.keep')}
            onPress={() => answer('earlier')}
          />
        )}
      </DialogAnswers>
    </Dialog>
  );
}
