import { negateQuantity, type StockRecordKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RadioList } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { StockEntryPlan } from '@/hooks/stock/use-stock-entry';

const MOST_NAMED = 3;

function shortList(names: readonly string[]): string {
  const distinct = [...new Set(names)];
  return distinct.slice(0, MOST_NAMED).join(', ') + (distinct.length > MOST_NAMED ? ', …' : '');
}

const LOOK = { icon: 'help-outline', iconTone: 'warn', edge: 'warn' } as const;

interface QuestionsProps {
  kind: StockRecordKind;
  plan: StockEntryPlan;
}

function OrderQuestion({ kind, plan: { order } }: QuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!order) return null;
  const { counts, asDated, answer, setAnswer } = order;
  const facts = {
    names: shortList(counts.map(({ name }) => name)),
    when: format.dateTime(counts.at(asDated === 'before' ? -1 : 0)?.at ?? '', 'short'),
  };
  const title = t('stock.order.title');
  return (
    <Card
      {...LOOK}
      title={title}
      subtitle={t(asDated === 'before' ? 'stock.order.counted' : 'stock.order.surplus', facts)}
    >
      <RadioList<typeof answer>
        label={title}
        value={answer}
        onChange={setAnswer}
        options={[
          {
            value: 'before',
            label: t(
              `stock.order.first.${kind === 'stock.out' ? 'out' : kind === 'stock.produce' ? 'batch' : 'delivery'}`,
            ),
            note: t('stock.order.beforeNote'),
          },
          { value: 'after', label: t('stock.order.count'), note: t('stock.order.afterNote') },
        ]}
      />
    </Card>
  );
}

function MissingQuestion({ plan: { missing } }: QuestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!missing) return null;
  const amounts = missing.products.map(
    ({ name, stockQty, unit }) => `${format.quantity(negateQuantity(stockQty), unit)} ${name}`,
  );
  const title = t('stock.missing.title');
  return (
    <Card {...LOOK} title={title} subtitle={t('stock.missing.sold', { goods: shortList(amounts) })}>
      <RadioList
        label={title}
        value={missing.answer}
        onChange={missing.setAnswer}
        options={[
          { value: true, label: t('stock.missing.yes'), note: t('stock.missing.yesNote') },
          { value: false, label: t('stock.missing.no'), note: t('stock.missing.noNote') },
        ]}
      />
    </Card>
  );
}

/** What must be known to put a record in its place. Most records raise neither question. */
export function EntryQuestions(props: QuestionsProps): ReactElement {
  return (
    <>
      <OrderQuestion {...props} />
      <MissingQuestion {...props} />
    </>
  );
}
