import { BALANCE_SIDES, balanceSide, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useBalance } from '@/hooks/reports/use-statements';
import { Awaited } from './awaited';
import { StatementRows } from './statement-rows';
import { UncountedBanner } from './uncounted-banner';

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
