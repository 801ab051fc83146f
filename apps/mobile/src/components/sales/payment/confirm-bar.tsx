import { addMoney, negateMoney, paidBy, type Money, type Tender } from '@cashier/core';
import { useRef, useState, type ReactElement } from 'react';
import { Banner, Box, Button, Text, type TextTone } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { describeError } from '@/language/describe-error';
import { haptics } from '@/services/haptics';
import { LargeAmount } from '../large-amount';
import type { Paying } from './use-tender';

interface Result {
  label: `sales.${'change' | 'payment.short' | 'credit.willOwe' | 'credit.depositLeft'}`;
  amount: Money;
  tone: TextTone;
}

/** The figure to tell the customer: their change, or what they will owe in all. */
function resultOf({ rest, outcome, customer }: Paying): Result | undefined {
  if (outcome && customer && rest.method === 'credit') {
    const owes = addMoney(customer.owes, paidBy('credit', outcome.payments));
    if (owes > 0) return { label: 'sales.credit.willOwe', amount: owes, tone: 'warn' };
    return { label: 'sales.credit.depositLeft', amount: negateMoney(owes), tone: 'good' };
  }
  if (!outcome || rest.method !== 'cash') return undefined;
  const { change } = outcome;
  if (change >= 0) return { label: 'sales.change', amount: change, tone: 'good' };
  return { label: 'sales.payment.short', amount: negateMoney(change), tone: 'bad' };
}

interface ConfirmBarProps {
  paying: Paying;
  /** It is called once, unless it rejects. */
  onConfirm: (tender: Tender) => Promise<void>;
}

export function ConfirmBar({ paying, onConfirm }: ConfirmBarProps): ReactElement {
  const t = useQuickTranslation();
  const format = useFormat();
  const isShort = useIsShort();
  const isUnderWay = useRef(false);
  const [failure, setFailure] = useState<string>();
  const { outcome } = paying;
  const result = resultOf(paying);

  function confirm(): void {
    if (isUnderWay.current || !outcome) return;
    isUnderWay.current = true;
    onConfirm(outcome.tender).then(haptics.success, (error: unknown) => {
      isUnderWay.current = false;
      haptics.error();
      setFailure(describeError(error, t));
    });
  }

  return (
    <Box className="gap-2 md:w-[420px] md:self-end">
      {failure && <Banner tone="bad" title={t('sales.payment.failed')} message={failure} />}
      {result && !isShort && (
        <LargeAmount testID="change-due" {...result} label={t(result.label)} />
      )}
      <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {result && isShort && (
          <Box testID="change-due" aria-live="polite" className="min-w-24">
            <Text variant="caption" tone={result.tone}>
              {t(result.label)}
            </Text>
            <Text tabular variant="title" tone={result.tone}>
              {format.money(result.amount)}
            </Text>
          </Box>
        )}
        <Button
          size="large"
          variant="good"
          icon={isShort ? undefined : 'checkmark-circle'}
          label={t('sales.payment.confirm')}
          disabled={!outcome || outcome.change < 0}
          onPress={confirm}
          className="grow"
        />
      </Box>
    </Box>
  );
}
