import { paidBy, type Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Box, Card, Text, TintedIcon } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useContact } from '@/stores/records';
import { SaleActions } from '../history/sale-actions';
import { LargeAmount } from '../large-amount';
import { SaleRefunds } from '../refund/sale-refunds';
import { SaleStatus } from '../sale-status';
import { SaleReceipt } from './sale-receipt';

const LOOKS = {
  paid: { name: 'checkmark', tone: 'good' },
  owed: { name: 'book-outline', tone: 'warn' },
  wasVoided: { name: 'ban-outline', tone: 'bad' },
} as const;

function Outcome({ sale: { status, change, payments, customerId } }: { sale: Sale }): ReactElement {
  const t = useQuickTranslation();
  const owes = useContact(customerId)?.owes ?? 0;
  const isOwed = owes > 0 && paidBy('credit', payments) > 0;
  const outcome = status === 'voided' ? 'wasVoided' : isOwed ? 'owed' : 'paid';
  return (
    <Card>
      <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <TintedIcon round {...LOOKS[outcome]} />
        <Text variant="heading" className="grow">
          {t(`sales.receipt.${outcome}`)}
        </Text>
        <SaleStatus status={status} />
      </Box>
      {status !== 'voided' && change > 0 && (
        <LargeAmount testID="change-given" label={t('sales.change')} amount={change} tone="good" />
      )}
    </Card>
  );
}

/** The least that the bars, the outcome and the paper's head take, and that one line does. */
const HEIGHTS = { aroundLines: 460, line: 52 };

/** Lies over the payment form. */
export function PaidSale({ sale, onlyInView }: { sale: Sale; onlyInView: boolean }): ReactElement {
  const room = useWindowDimensions().height - HEIGHTS.aroundLines;
  const linesInView = Math.max(0, Math.ceil(room / HEIGHTS.line));
  return (
    <Box className="absolute inset-0 bg-page">
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-narrow gap-4 self-center p-4"
      >
        <Outcome sale={sale} />
        <SaleRefunds sale={sale} />
        <SaleReceipt sale={sale} mostLines={onlyInView ? linesInView : undefined} />
        {!onlyInView && <SaleActions isNew sale={sale} />}
      </ScrollView>
    </Box>
  );
}
