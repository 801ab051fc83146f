import { negateMoney, NO_MONEY, totalOf } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { accountIcon } from '@/components/money/account-icon';
import { ActButtons } from '@/components/money/act-buttons';
import { CountedNote } from '@/components/money/counted-note';
import { DebtTotals } from '@/components/money/debt-totals';
import { LeadFigure } from '@/components/money/lead-figure';
import { StartQuestions } from '@/components/money/start/start-questions';
import { Columns } from '@/components/reports/columns';
import { Banner, Card, Divider, ListRow, RowGroup } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useFormat } from '@/hooks/language/use-format';
import { useAccounts } from '@/hooks/money/use-accounts';
import type { DetailProps } from '@/navigation/types';
import { useMoneyHabits } from '@/stores/money-habits';
import { useBalances } from '@/stores/records';

const EVERYDAY_ACTS = [
  'count',
  'transfer',
  'putIn',
  'takeHome',
  'expense',
  'income',
  'borrow',
  'repay',
] as const;

export function MoneyScreen({ navigation }: DetailProps<'Money'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useAccounts();
  const taxOwed = negateMoney(useBalances().find(({ id }) => id === 'tax')?.balance ?? NO_MONEY);
  const mayRecord = useMayWrite('recordMoney');
  const mayAdd = useMayWrite('editMoneyAccounts');
  const canStart = mayRecord && accounts.every(({ countedAt }) => countedAt === null);
  const [isAsking, setAsking] = useState(
    () => canStart && !useMoneyHabits.getState().hasSkippedStart,
  );

  function endQuestions(): void {
    useMoneyHabits.setState({ hasSkippedStart: true });
    setAsking(false);
  }
  if (isAsking) return <StartQuestions onDone={endQuestions} />;

  const overview = (
    <>
      <Card>
        <LeadFigure label={t('money.total')} amount={totalOf(accounts, 'balance')} />
        {canStart && (
          <Banner
            tone="warn"
            message={t('money.start.missing')}
            action={{ label: t('money.start.open'), onPress: () => setAsking(true) }}
          />
        )}
        <Divider />
        <ActButtons acts={EVERYDAY_ACTS} />
      </Card>
      <RowGroup title={t('money.accounts')}>
        {[...accounts]
          .sort((a, b) => Number(a.archived) - Number(b.archived))
          .map((account) => (
            <ListRow
              key={account.id}
              icon={accountIcon(account)}
              tone={account.archived ? 'neutral' : 'primary'}
              title={account.label}
              value={format.money(account.balance)}
              valueTone={account.balance < 0 ? 'bad' : 'main'}
              onPress={() => navigation.navigate('MoneyAccount', { accountId: account.id })}
            >
              <CountedNote account={account} />
            </ListRow>
          ))}
        {mayAdd && (
          <ListRow
            icon="add"
            tone="neutral"
            title={t('money.account.add')}
            onPress={() => navigation.navigate('MoneyAccountForm')}
          />
        )}
      </RowGroup>
    </>
  );
  const rest = (
    <>
      <DebtTotals />
      <RowGroup>
        {taxOwed !== 0 && (
          <ListRow
            icon="document-text-outline"
            tone="warn"
            title={t('money.taxOwed')}
            subtitle={mayRecord ? t('money.acts.payTax.button') : undefined}
            value={format.money(taxOwed)}
            onPress={
              mayRecord ? () => navigation.navigate('MoneyMove', { act: 'payTax' }) : undefined
            }
          />
        )}
        <ListRow
          icon="time-outline"
          tone="accent"
          title={t('money.history.title')}
          subtitle={t('money.history.help')}
          onPress={() => navigation.navigate('MoneyHistory')}
        />
      </RowGroup>
    </>
  );
  return (
    <ScrollScreen title={t('money.title')} width="content">
      <Columns left={overview} right={rest} />
    </ScrollScreen>
  );
}
