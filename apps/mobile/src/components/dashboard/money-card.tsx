import { CONTACT_KINDS, fallingDue, placeKindOf, totalOf, type Debt } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Divider, FigureRow, ListRow, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAccounts, useHasCountedMoney } from '@/hooks/money/use-accounts';
import { useAppNavigation } from '@/navigation/hooks';
import { datedDebts, debtTotals } from '@/services/money/contacts';
import { useContacts } from '@/stores/records';
import { useToday } from '@/stores/session';

const MOST_DUE_SHOWN = 4;

function Balances(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  const total = totalOf(accounts, 'balance');
  return (
    <>
      <Pressable
        className="min-h-11 justify-center active:opacity-70"
        onPress={() => navigation.navigate('Money')}
      >
        <Text tabular variant="display" tone={total < 0 ? 'bad' : 'main'}>
          {format.money(total)}
        </Text>
      </Pressable>
      <View>
        <Divider />
        {accounts
          .filter(({ balance }) => balance !== 0)
          .map(({ id, label, balance, countedAt }) => (
            <FigureRow
              key={id}
              label={label}
              note={countedAt ? undefined : t('money.neverCounted')}
              value={format.money(balance)}
              tone={balance < 0 ? 'bad' : 'main'}
              onPress={() => navigation.navigate('MoneyAccount', { accountId: id })}
            />
          ))}
      </View>
    </>
  );
}

/** Until a first count the balances are all the takings ever, which is not what the shop has. */
function CountPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tinted"
      size="small"
      label={t('money.start.open')}
      onPress={() => navigation.navigate('Money')}
    />
  );
}

export function MoneyCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const hasCounted = useHasCountedMoney();
  const contacts = useContacts();
  const today = useToday();
  const debts = CONTACT_KINDS.map((kind) => ({
    kind,
    ...debtTotals(contacts, kind, today),
  })).filter(({ open }) => open > 0);
  return (
    <Card title={t('home.money.title')} icon="wallet-outline" iconTone="good" testID="home-money">
      {hasCounted ? <Balances /> : <CountPrompt />}
      {debts.length > 0 && (
        <View>
          <Divider />
          {debts.map(({ kind, open }) => (
            <FigureRow
              key={kind}
              label={t(`money.debts.${kind}.total`)}
              value={format.money(open)}
              onPress={() => navigation.navigate('Debts', { kind })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

function DueRow({ debt }: { debt: Debt & { dueDate: string } }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useAppNavigation();
  const { place, name, overdue, due, dueDate } = debt;
  const isToCollect = placeKindOf(place) === 'customer';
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
      onPress={() => navigation.navigate('Contact', { place })}
    />
  );
}

/** The debts, either way, that are overdue or fall due within a week. */
export function DueCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const due = fallingDue(datedDebts(useContacts(), today), today);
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
