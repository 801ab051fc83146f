import {
  BALANCE_SIDES,
  balanceSide,
  uncountedAccounts,
  type BalanceSheet,
  type LocalDate,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useBalance } from '@/hooks/reports/use-statements';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/session';
import { Awaited } from './awaited';
import { StatementRows } from './statement-rows';

interface UncountedBannerProps {
  balance: BalanceSheet;
  /** Closes the sheet that it is in. */
  onLeave?: () => void;
}

export function UncountedBanner({ balance, onLeave }: UncountedBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const placeName = usePlaceName();
  const names = uncountedAccounts(balance).map(placeName).join(', ');
  // A count holds from its own time on, so it cannot put an earlier day right.
  const isToday = balance.on === useToday();
  if (!names) return null;

  function openMoney(): void {
    onLeave?.();
    navigation.navigate('Money');
  }

  return (
    <Banner
      testID="uncounted"
      tone="warn"
      title={t('reports.balance.uncountedTitle')}
      message={t('reports.balance.uncounted', { names })}
      action={isToday ? { label: t('money.start.open'), onPress: openMoney } : undefined}
    />
  );
}

export function BalanceCard({ on }: { on: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useBalance(on);
  const balance = read.data;
  if (!balance) return <Awaited read={read} />;
  return (
    <Card
      testID="balance-sheet"
      title={t('reports.names.balanceSheet')}
      subtitle={t('reports.figure.on', { date: format.date(on) })}
      icon="scale-outline"
    >
      <UncountedBanner balance={balance} />
      {BALANCE_SIDES.map((side) => (
        <View key={side} className="pt-1">
          <Text variant="caption" weight="semibold" tone="primary">
            {t(`reports.balance.${side}`)}
          </Text>
          <StatementRows period={{ from: on, to: on }} lines={balanceSide(side, balance)} />
        </View>
      ))}
      <Text variant="small" tone="faint">
        {t('reports.balance.check')}
      </Text>
    </Card>
  );
}
