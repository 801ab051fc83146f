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
import { Awaited } from './awaited';
import { StatementRows } from './statement-rows';

export function UncountedBanner({ balance }: { balance: BalanceSheet }): ReactElement | null {
  const { t } = useTranslation();
  const placeName = usePlaceName();
  const names = uncountedAccounts(balance).map(placeName).join(', ');
  return names ? (
    <Banner tone="neutral" message={t('reports.balance.uncounted', { names })} />
  ) : null;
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
      <UncountedBanner balance={balance} />
    </Card>
  );
}
