import { totalOf, type PaidPart } from '@cashier/core';
import { confirm } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';

/** Asks before the screen is left with parts of a payment entered. */
export function PartsGuard({ parts }: { parts: readonly PaidPart[] }): null {
  const amount = useFormat().money(totalOf(parts, 'amount'));
  useDiscardGuard(
    true,
    () => false,
    (t) =>
      confirm({
        tone: 'warn',
        title: t('sales.split.leave.title'),
        message: t('sales.split.leave.message', { amount }),
        confirmLabel: t('sales.split.leave.confirm'),
        cancelLabel: t('sales.split.leave.cancel'),
      }),
  );
  return null;
}
