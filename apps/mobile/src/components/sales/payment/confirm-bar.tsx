import {
  negateMoney,
  settle,
  type Bill,
  type Money,
  type PaymentMethod,
  type Sale,
} from '@cashier/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { describeError } from '@/language/describe-error';
import { haptics } from '@/services/haptics';
import { payBill } from '@/stores/cart';
import { LargeAmount } from '../large-amount';

interface ConfirmBarProps {
  bill: Bill;
  method: PaymentMethod;
  /** Undefined while what was typed cannot be read. */
  cash: Money | undefined;
  onPaid: (sale: Sale) => void;
}

export function ConfirmBar({ bill, method, cash, onPaid }: ConfirmBarProps): ReactElement {
  const { t } = useTranslation();
  const isUnderWay = useRef(false);
  const [failure, setFailure] = useState<string>();
  const tender = { rest: { method }, cash };
  const change = method === 'cash' && cash === undefined ? undefined : settle(bill, tender).change;

  function confirm(): void {
    if (isUnderWay.current || change === undefined) return;
    isUnderWay.current = true;
    payBill(bill, tender).then(
      (sale) => {
        haptics.success();
        onPaid(sale);
      },
      (error: unknown) => {
        isUnderWay.current = false;
        haptics.error();
        setFailure(describeError(error, t));
      },
    );
  }

  return (
    <>
      {failure && <Banner tone="bad" title={t('sales.payment.failed')} message={failure} />}
      {method === 'cash' && change !== undefined && (
        <LargeAmount
          testID="change-due"
          label={t(change < 0 ? 'sales.payment.short' : 'sales.change')}
          amount={change < 0 ? negateMoney(change) : change}
          tone={change < 0 ? 'bad' : 'good'}
        />
      )}
      <Button
        size="large"
        variant="good"
        icon="checkmark-circle"
        label={t('sales.payment.confirm')}
        disabled={change === undefined || change < 0}
        onPress={confirm}
      />
    </>
  );
}
