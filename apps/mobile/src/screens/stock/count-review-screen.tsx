import { totalOf, type Quantity } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { signedQuantity } from '@/components/stock/move-label';
import { Button, Card, confirm, FigureRow, List, ListRow, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useStockBook } from '@/hooks/stock/use-stock-book';
import { useAction } from '@/hooks/ui/use-action';
import type { DetailProps } from '@/navigation/types';
import { differencesOf, type Difference } from '@/services/stock/sheet-differences';
import { useCountSheet } from '@/stores/count-sheet';
import { submit } from '@/stores/outbox';
import { useReadOnly } from '@/stores/session';

const clearSheet = (): void => useCountSheet.setState({ lines: {} });

const PARTS = {
  missing: ({ change }: Difference) => change < 0,
  surplus: ({ change, isOpening }: Difference) => change > 0 && !isOpening,
  opening: ({ isOpening }: Difference) => isOpening,
};

function Summary({ differences }: { differences: Difference[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const agreeing = differences.filter(({ change }) => change === 0).length;
  return (
    <Card>
      {(['missing', 'surplus', 'opening'] as const).map((part) => {
        const lines = differences.filter(PARTS[part]);
        if (lines.length === 0 && part !== 'missing') return null;
        return (
          <FigureRow
            key={part}
            strong
            testID={`count-${part}`}
            label={t(`stock.sheet.${part}`)}
            note={t('catalog.count', { count: lines.length })}
            tone={part === 'missing' && lines.length > 0 ? 'bad' : undefined}
            value={format.money(totalOf(lines, 'value'))}
          />
        );
      })}
      <FigureRow
        label={t('stock.sheet.agreeing')}
        value={t('catalog.count', { count: agreeing })}
      />
      <Text variant="small" tone="faint">
        {t('stock.sheet.onlyCounted')}
      </Text>
    </Card>
  );
}

function DifferenceRow({ product, recorded, countedQty, change, value }: Difference): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card flush>
      <ListRow
        title={product.name}
        subtitle={t('stock.sheet.line', {
          recorded: format.quantity(recorded),
          counted: format.quantity(countedQty as Quantity),
        })}
        value={format.money(value)}
        valueTone={change < 0 ? 'bad' : change === 0 ? 'faint' : undefined}
        trailing={
          <Text variant="small" tone="faint">
            {signedQuantity(change, product.unit, format)}
          </Text>
        }
      />
    </Card>
  );
}

export function CountReviewScreen({ navigation }: DetailProps<'CountReview'>): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const book = useStockBook();
  const lines = useCountSheet((sheet) => sheet.lines);
  /** Held still while it is saved, since each line that goes in changes the stock. */
  const [saving, setSaving] = useState<{ all: Difference[]; done: number }>();
  const differences = saving?.all ?? differencesOf(book, lines);
  const isReadOnly = useReadOnly();

  async function saveLines(all: Difference[]): Promise<void> {
    const reason = t('stock.sheet.title');
    for (const [done, { recordId: id, product, countedQty, at, outcome }] of all.entries()) {
      setSaving({ all, done });
      const count = { productId: product.id, countedQty, countedAt: new Date(at).toISOString() };
      await submit('stock.adjust', { id, ...count, reason, outcome });
    }
    clearSheet();
    toast(t('stock.saved'));
    navigation.popTo('Stock');
  }

  function save(): Promise<void> {
    return saveLines(differences).catch((error: unknown) => {
      setSaving(undefined);
      throw error;
    });
  }

  async function discard(): Promise<void> {
    const question = {
      title: t('stock.sheet.discardAsk'),
      confirmLabel: t('common.discard.confirm'),
    };
    if (!(await confirm({ tone: 'bad', ...question }))) return;
    clearSheet();
    navigation.goBack();
  }

  const progress = saving && { done: saving.done, total: saving.all.length };
  return (
    <Screen
      title={t('stock.sheet.differences')}
      subtitle={t('stock.sheet.title')}
      footer={
        <Button
          label={progress ? t('stock.sheet.saving', progress) : t('stock.sheet.save')}
          busy={busy}
          disabled={isReadOnly}
          onPress={() => run(save)}
        />
      }
    >
      <List
        items={differences}
        keyOf={({ recordId }) => recordId}
        renderItem={(difference) => <DifferenceRow {...difference} />}
        header={<Summary differences={differences} />}
        footer={
          <Button
            variant="quiet"
            icon="trash-outline"
            label={t('stock.sheet.discard')}
            disabled={busy}
            onPress={discard}
          />
        }
      />
    </Screen>
  );
}
