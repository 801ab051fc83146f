import { hasRefundableLines, type Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useCan, useReadOnly } from '@/stores/session';
import { VoidButton } from './void-button';

/** The ways to put a sale right. Absent for a cashier, and once the sale is voided. */
export function SaleActions({ sale }: { sale: Sale }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useReadOnly();
  if (!useCan('voidSale') || sale.status === 'voided') return null;
  return (
    <Box className="gap-2">
      {hasRefundableLines(sale) && (
        <Button
          variant="tinted"
          icon="return-down-back-outline"
          label={t('sales.refund.open')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('Refund', { sale })}
        />
      )}
      <Button
        variant="tinted"
        icon="swap-horizontal-outline"
        label={t('sales.correct.open')}
        disabled={isReadOnly}
        onPress={() => navigation.navigate('SalePayments', { sale })}
      />
      <VoidButton sale={sale} />
    </Box>
  );
}
