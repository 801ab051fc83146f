import { negateQuantity, type StockRecordKind } from '@cashier/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Card, Dialog, RadioList, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { StockEntryPlan } from '@/hooks/stock/use-stock-entry';
import { firstFew } from '@/language/first-few';
import { StockChanges } from './stock-changes';

const MOST_NAMED = 3;

const GOODS: Partial<Record<StockRecordKind, 'out' | 'batch'>> = {
  'stock.out': 'out',
  'stock.produce': 'batch',
};

function shortList(names: readonly string[]): string {
  return firstFew([...new Set(names)], MOST_NAMED).join(', ');
}

interface Question {
  title: string;
  facts: string;
  answers: ReactNode;
}

interface QuestionsProps {
  kind: StockRecordKind;
  plan: StockEntryPlan;
}

/** What must be known to put a record in its place. Most records raise neither question. */
function useQuestions({ kind, plan: { order, missing } }: QuestionsProps): Question[] {
  const { t } = useTranslation();
  const format = useFormat();
  const questions: Question[] = [];
  if (order) {
    const isSurplus = order.asDated === 'after';
    const title = t('stock.order.title');
    const facts = t(isSurplus ? 'stock.order.surplus' : 'stock.order.counted', {
      names: shortList(order.counts.map(({ name }) => name)),
      when: format.dateTime(order.counts.at(isSurplus ? 0 : -1)?.at ?? '', 'short'),
    });
    const goods = t(`stock.order.first.${GOODS[kind] ?? 'delivery'}`);
    const options = [
      { value: 'before', label: goods, note: t('stock.order.beforeNote') },
      { value: 'after', label: t('stock.order.count'), note: t('stock.order.afterNote') },
    ] as const;
    const answers = (
      <RadioList label={title} value={order.answer} onChange={order.setAnswer} options={options} />
    );
    questions.push({ title, facts, answers });
  }
  if (missing) {
    const title = t('stock.missing.title');
    const amounts = missing.products.map(
      ({ name, stockQty, unit }) => `${name} (${format.quantity(negateQuantity(stockQty), unit)})`,
    );
    const options = [
      { value: true, label: t('stock.missing.yes'), note: t('stock.missing.yesNote') },
      { value: false, label: t('stock.missing.no'), note: t('stock.missing.noNote') },
    ];
    const answers = (
      <RadioList
        label={title}
        value={missing.answer}
        onChange={missing.setAnswer}
        options={options}
      />
    );
    questions.push({
      title,
      facts: t('stock.missing.sold', { goods: shortList(amounts) }),
      answers,
    });
  }
  return questions;
}

export function EntryQuestions(props: QuestionsProps): ReactElement {
  return (
    <>
      {useQuestions(props).map(({ title, facts, answers }) => (
        <Card
          key={title}
          icon="help-outline"
          iconTone="warn"
          edge="warn"
          title={title}
          subtitle={facts}
        >
          {answers}
        </Card>
      ))}
    </>
  );
}

/** For questions that were passed over: on a phone they stand below the edge of the screen. */
export function EntryQuestionsDialog({
  onAnswer,
  ...props
}: QuestionsProps & { onAnswer: (saves: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const [first, second] = useQuestions(props);
  const { results } = props.plan;
  return (
    <Dialog
      visible
      tone="warn"
      icon="help-outline"
      title={first?.title ?? t('stock.result.qty')}
      message={first?.facts}
      action={{ label: t('stock.saveSo'), onPress: () => onAnswer(true) }}
      closeLabel={t('common.discard.cancel')}
      onClose={() => onAnswer(false)}
    >
      {first?.answers}
      {second && (
        <Box className="gap-2">
          <Text weight="semibold">{second.title}</Text>
          <Text variant="small" tone="second">
            {second.facts}
          </Text>
          {second.answers}
        </Box>
      )}
      {results && <StockChanges results={results} most={MOST_NAMED} />}
    </Dialog>
  );
}
