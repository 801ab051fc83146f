import type { Bill, Sale } from '@cashier/core';
import { clsx } from 'clsx';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box, Card, Text, TintedIcon } from '@/components/ui';
import { unpaidSaleOf } from '@/services/sales/receipt/receipt';
import { now, useMe } from '@/stores/session';
import { VoidButton } from '../history/void-button';
import { LargeAmount } from '../large-amount';
import { SaleStatus } from '../sale-status';
import { ReceiptPaper } from './receipt-paper';

function Outcome({
  id,
  status,
  change,
}: Pick<Sale, 'status' | 'change'> & { id?: string }): ReactElement {
  const { t } = useTranslation();
  const isVoided = status === 'voided';
  return (
    <Card>
      <Box className="flex-row items-center gap-3">
        <TintedIcon
          round
          name={isVoided ? 'ban-outline' : 'checkmark'}
          tone={isVoided ? 'bad' : 'good'}
        />
        <Text variant="heading" className="flex-1">
          {t(isVoided ? 'sales.receipt.wasVoided' : 'sales.receipt.paid')}
        </Text>
        <SaleStatus id={id} status={status} />
      </Box>
      {!isVoided && change > 0 && (
        <LargeAmount testID="change-given" label={t('sales.change')} amount={change} tone="good" />
      )}
    </Card>
  );
}

/**
 * It is drawn out of sight while the customer pays, so that Confirm has only to fill in the number
 * and the payment. Nothing of it shows until there is a stored `sale`.
 */
export function PaidSale({ bill, sale }: { bill: Bill; sale?: Sale }): ReactElement | null {
  const me = useMe();
  const [likelySale] = useState(() => unpaidSaleOf(bill, me.id, now()));
  const isKeypadDrawn = useDeferredValue(true, false);
  if (!sale && !isKeypadDrawn) return null;

  const shown = sale ?? likelySale;
  return (
    <Box
      aria-hidden={!sale}
      className={clsx(
        'absolute inset-0 bg-page',
        !sale && 'pointer-events-none opacity-0 web:invisible',
      )}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerClassName="w-full max-w-narrow gap-4 self-center p-4"
      >
        <Outcome id={sale?.id} status={shown.status} change={shown.change} />
        <ReceiptPaper sale={shown} />
        {sale && <VoidButton sale={sale} />}
      </ScrollView>
    </Box>
  );
}
