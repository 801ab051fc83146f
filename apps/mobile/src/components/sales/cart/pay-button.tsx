import type { Bill } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useReadOnly } from '@/stores/session';

interface PayButtonProps {
  bill: Bill;
  onPay: () => void;
  className?: string;
}

export function PayButton({ bill, onPay, className }: PayButtonProps): ReactElement {
  const { t } = useTranslation();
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
