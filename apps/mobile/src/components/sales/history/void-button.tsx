import { monthOf, type Sale } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/form';
import { Banner, Button, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useCountedSince } from '@/hooks/sales/use-counted-since';
import { haptics } from '@/services/haptics';
import { submit } from '@/stores/outbox';
import { useReadOnly, useToday } from '@/stores/session';

function VoidWarnings({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { names, isChecking, couldNotCheck } = useCountedSince(sale);
  const day = format.dayOf(sale.createdAt);
  const when = { date: format.date(day), month: format.date(day, 'month') };
  const earlier = day < monthOf(today).from ? 'earlierMonth' : 'earlierDay';
  return (
    <>
      {day < today && <Banner tone="warn" message={t(`sales.void.${earlier}`, when)} />}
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
  const [isAsking, setAsking] = useState(false);

  async function voidSale(reason: string): Promise<void> {
    await submit('sale.void', { id: sale.id, reason }, { sales: [sale] });
    haptics.success();
    toast(t('sales.void.done', { number: sale.number }));
  }

  return (
    <>
      <Button
        variant="dangerTinted"
        icon="ban-outline"
        label={t('sales.void.open')}
        disabled={isReadOnly}
        onPress={() => setAsking(true)}
      />
      <ReasonDialog
        visible={isAsking}
        icon="ban-outline"
        title={t('sales.void.title', { number: sale.number })}
        message={t('sales.void.message', { total: format.money(sale.total) })}
        placeholder={t('sales.void.example')}
        confirmLabel={t('sales.void.confirm')}
        closeLabel={t('sales.void.keep')}
        onConfirm={voidSale}
        onClose={() => setAsking(false)}
      >
        <VoidWarnings sale={sale} />
      </ReasonDialog>
    </>
  );
}
