import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FieldFrame, IconButton, SegmentedControl, toast } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { useFormat } from '@/hooks/language/use-format';
import { canChoosePrinter, choosePrinter } from '@/services/printing';
import { printSampleReceipt } from '@/services/sales/receipt/print-receipt';
import { PAPER_WIDTHS_MM, usePrinter } from '@/stores/printer';
import { useBusiness, useMe } from '@/stores/session';

export function PrinterCard(): ReactElement {
  const { t } = useTranslation();
  const { paperWidthMm, printer } = usePrinter();
  const format = useFormat();
  const business = useBusiness();
  const cashier = useMe().displayName;
  const { run } = useAction();
  const widths = PAPER_WIDTHS_MM.map((mm) => ({
    value: mm,
    label: t('settings.printer.width', { mm }),
  }));

  async function printSample(): Promise<void> {
    const outcome = await printSampleReceipt({ business, cashier, format, t }).catch(
      () => 'failed' as const,
    );
    if (outcome === 'shared' || outcome === 'failed')
      toast(t(`settings.printer.${outcome}`), 'warn');
  }

  return (
    <Card
      icon="print-outline"
      iconTone="accent"
      title={t('settings.printer.title')}
      subtitle={printer?.name ?? t('settings.printer.asks')}
      action={
        printer && (
          <IconButton
            icon="close"
            label={t('settings.printer.forget')}
            onPress={() => usePrinter.setState({ printer: null })}
          />
        )
      }
    >
      <FieldFrame label={t('settings.printer.paper')}>
        <SegmentedControl
          label={t('settings.printer.paper')}
          options={widths}
          value={paperWidthMm}
          onChange={(mm) => usePrinter.setState({ paperWidthMm: mm })}
        />
      </FieldFrame>
      {canChoosePrinter && (
        <Button
          variant="outline"
          label={t('settings.printer.choose')}
          onPress={() => run(choosePrinter)}
        />
      )}
      <Button
        variant="tinted"
        icon="print-outline"
        label={t('settings.printer.test')}
        onPress={() => run(printSample)}
      />
    </Card>
  );
}
