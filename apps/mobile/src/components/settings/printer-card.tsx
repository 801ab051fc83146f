import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FieldFrame, IconButton, SegmentedControl } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { canChoosePrinter, choosePrinter } from '@/services/printing';
import { PAPER_WIDTHS_MM, usePrinter } from '@/stores/printer';

export function PrinterCard(): ReactElement {
  const { t } = useTranslation();
  const { paperWidthMm, printer } = usePrinter();
  const { run } = useAction();
  const widths = PAPER_WIDTHS_MM.map((mm) => ({
    value: mm,
    label: t('people.settings.printer.width', { mm }),
  }));
  return (
    <Card
      icon="print-outline"
      iconTone="accent"
      title={t('people.settings.printer.title')}
      subtitle={printer?.name ?? t('people.settings.printer.asks')}
      action={
        printer && (
          <IconButton
            icon="close"
            label={t('people.settings.printer.forget')}
            onPress={() => usePrinter.setState({ printer: null })}
          />
        )
      }
    >
      <FieldFrame label={t('people.settings.printer.paper')}>
        <SegmentedControl
          label={t('people.settings.printer.paper')}
          options={widths}
          value={paperWidthMm}
          onChange={(mm) => usePrinter.setState({ paperWidthMm: mm })}
        />
      </FieldFrame>
      {canChoosePrinter && (
        <Button
          variant="outline"
          label={t('people.settings.printer.choose')}
          onPress={() => run(choosePrinter)}
        />
      )}
    </Card>
  );
}
