import type { Bill } from '@cashier/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useReadOnly } from '@/stores/session';

interface PayButtonProps {
  bill: Bill;
  onPay: () => void;
  className?: string;
}

export function PayButton({ bill, onPay, className }: PayButtonProps): ReactElement {
  const t = useQuickTranslation();
  const isReadOnly = useReadOnly();
  return (
    <Button
      size="large"
      label={t('sales.pay')}
      disabled={bill.lines.length === 0 || bill.isTooLarge || isReadOnly}
      onPress={onPay}
      className={className}
    />
  );
}
