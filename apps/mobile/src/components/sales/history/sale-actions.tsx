import { hasRefundableLines, type Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { Box, Button } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useAppNavigation } from '@/navigation/hooks';
import { useCanWithApproval } from '@/stores/pins';
import { useCan, useReadOnly } from '@/stores/session';
import { VoidButton } from './void-button';

interface SaleActionsProps {
  sale: Sale;
  /** It has just been rung up, and offers only its void. */
  isNew?: boolean;
}

/** The ways to put a sale right. A cashier has them only where a manager's PIN can approve. */
export function SaleActions({ sale, isNew }: SaleActionsProps): ReactElement | null {
  const t = useQuickTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useReadOnly();
  const mayCorrect = useCan('recordMoney');
  if (!useCanWithApproval('voidSale') || sale.status === 'voided') return null;
  if (isNew) return <VoidButton sale={sale} />;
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
      {mayCorrect && (
        <Button
          variant="tinted"
          icon="swap-horizontal-outline"
          label={t('sales.correct.open')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('SalePayments', { sale })}
        />
      )}
      <VoidButton sale={sale} />
    </Box>
  );
}
