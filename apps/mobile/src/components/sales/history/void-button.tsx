import { hasRefundableLines, monthOf, standingRefunds, type Sale } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/form';
import { Banner, Button, Dialog, DialogAnswers, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useCountedSince } from '@/hooks/sales/use-counted-since';
import { useAppNavigation } from '@/navigation/hooks';
import { haptics } from '@/services/haptics';
import { submit } from '@/stores/outbox';
import { approvalIfNeeded } from '@/stores/pins';
import { useShift } from '@/stores/records';
import { useReadOnly, useToday } from '@/stores/session';

function VoidWarnings({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { names, isChecking, couldNotCheck } = useCountedSince(sale);
  const isInClosedShift = Boolean(useShift(sale.shiftId)?.closedAt);
  const day = format.dayOf(sale.createdAt);
  const when = { date: format.date(day), month: format.date(day, 'month') };
  const earlier = day < monthOf(today).from ? 'earlierMonth' : 'earlierDay';
  return (
    <>
      {day < today && <Banner tone="warn" message={t(`sales.void.${earlier}`, when)} />}
      {isInClosedShift && <Banner tone="warn" message={t('shifts.voidWarning')} />}
      {standingRefunds(sale).length > 0 && (
        <Banner tone="warn" message={t('sales.void.withRefunds')} />
      )}
      {names.length > 0 && (
        <Banner tone="warn" message={t('sales.void.counted', { names: names.join(', ') })} />
      )}
      {isChecking && <Banner tone="neutral" message={t('sales.void.checking')} />}
      {couldNotCheck && <Banner tone="neutral" message={t('sales.void.unchecked')} />}
    </>
  );
}

export function VoidButton({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isReadOnly = useReadOnly();
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState<'money' | 'reason'>();
  // Its takings have been counted, so money that goes back now belongs to today.
  const isInClosedShift = Boolean(useShift(sale.shiftId)?.closedAt);
  const isPast = format.dayOf(sale.createdAt) < useToday() || isInClosedShift;

  async function voidSale(reason: string): Promise<void> {
    const { id, number } = sale;
    const asked = t('pins.approve.void', { number, amount: format.money(sale.total) });
    const approval = await approvalIfNeeded({ kind: 'sale.void', id }, asked);
    await submit('sale.void', { id, reason, approval }, { sales: [sale] });
    haptics.success();
    toast(t('sales.void.done', { number }));
  }

  return (
    <>
      <Button
        variant="dangerTinted"
        icon="ban-outline"
        label={t('sales.void.open')}
        disabled={isReadOnly}
        onPress={() => setAsking(isPast && hasRefundableLines(sale) ? 'money' : 'reason')}
      />
      <Dialog
        visible={asking === 'money'}
        icon="cash-outline"
        title={t('sales.void.money.title')}
        message={t('sales.void.money.message')}
        onClose={() => setAsking(undefined)}
      >
        <DialogAnswers>
          <Button
            label={t('sales.void.money.yes')}
            onPress={() => {
              setAsking(undefined);
              navigation.navigate('Refund', { sale, isWhole: true });
            }}
          />
          <Button
            variant="dangerTinted"
            label={t('sales.void.money.no')}
            onPress={() => setAsking('reason')}
          />
        </DialogAnswers>
      </Dialog>
      <ReasonDialog
        visible={asking === 'reason'}
        icon="ban-outline"
        title={t('sales.void.title', { number: sale.number })}
        message={t('sales.void.message', { total: format.money(sale.total) })}
        placeholder={t('sales.void.example')}
        confirmLabel={t('sales.void.confirm')}
        closeLabel={t('sales.void.keep')}
        onConfirm={voidSale}
        onClose={() => setAsking(undefined)}
      >
        <VoidWarnings sale={sale} />
      </ReasonDialog>
    </>
  );
}
