import { fallingDue, placeKindOf, type BalanceSheet, type Debt } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenFigure } from '@/components/reports/use-open-figure';
import { Badge, Card, Divider, FigureRow, ListRow, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useBalance, useDebtsOn } from '@/hooks/reports/use-statements';
import { useToday } from '@/stores/session';

const MOST_DUE_SHOWN = 4;
const DEBT_LINES = ['receivables', 'payables', 'loans'] as const;
const LINE_OF = { customer: 'receivables', supplier: 'payables', lender: 'loans' } as const;

function Balances({ balance }: { balance: BalanceSheet }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const placeName = usePlaceName();
  const openFigure = useOpenFigure({ from: balance.on, to: balance.on });
  const debts = DEBT_LINES.filter((term) => balance[term] !== 0);
  return (
    <Card title={t('home.money.title')} icon="wallet-outline" iconTone="good" testID="home-money">
      <Pressable
        className="min-h-11 justify-center active:opacity-70"
        onPress={() => openFigure({ of: 'balance', term: 'money' })}
      >
        <Text tabular variant="display" tone={balance.money < 0 ? 'bad' : 'main'}>
          {format.money(balance.money)}
        </Text>
      </Pressable>
      <View>
        <Divider />
        {balance.accounts
          .filter((account) => account.balance !== 0)
          .map(({ id, balance: held, countedAt }) => (
            <FigureRow
              key={id}
              label={placeName(id)}
              note={countedAt ? undefined : t('home.money.neverCounted')}
              value={format.money(held)}
              tone={held < 0 ? 'bad' : 'main'}
              onPress={() => openFigure({ of: 'balance', term: 'money', place: id })}
            />
          ))}
        {debts.length > 0 && <Divider />}
        {debts.map((term) => (
          <FigureRow
            key={term}
            label={t(`reports.names.${term}`)}
            value={format.money(balance[term])}
            onPress={() => openFigure({ of: 'balance', term })}
          />
        ))}
      </View>
    </Card>
  );
}

export function MoneyCard(): ReactElement | undefined {
  const { data } = useBalance(useToday());
  return data && <Balances balance={data} />;
}

function DueRow({ debt }: { debt: Debt & { dueDate: string } }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openFigure = useOpenFigure({ from: today, to: today });
  const { place, name, overdue, due, dueDate } = debt;
  const term = LINE_OF[placeKindOf(place) as keyof typeof LINE_OF];
  const isToCollect = term === 'receivables';
  const isLate = dueDate < today;
  const when =
    dueDate === today
      ? t('home.due.today')
      : t(isLate ? 'home.due.late' : 'home.due.on', { date: format.date(dueDate, 'short') });
  return (
    <ListRow
      title={name}
      subtitle={t(isToCollect ? 'home.due.collect' : 'home.due.pay')}
      value={format.money(isLate ? overdue : due)}
      trailing={<Badge tone={isLate ? 'bad' : 'warn'} label={when} />}
      onPress={() => openFigure({ of: 'balance', term, place })}
    />
  );
}

/** The debts, either way, that are overdue or fall due within a week. */
export function DueCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const due = fallingDue(useDebtsOn(today).data ?? [], today);
  if (due.length === 0) return null;
  const more = due.length - MOST_DUE_SHOWN;
  return (
    <Card flush title={t('home.due.title')} icon="alarm-outline" iconTone="warn" testID="home-due">
      {due.slice(0, MOST_DUE_SHOWN).map((debt) => (
        <DueRow key={debt.place} debt={debt} />
      ))}
      {more > 0 && (
        <Text variant="small" tone="faint" className="px-4 pb-4">
          {t('home.due.more', { count: more })}
        </Text>
      )}
    </Card>
  );
}
