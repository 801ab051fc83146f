import {
  cashAmount,
  cashStatement,
  profitToMoneyStatement,
  type CashFlow,
  type Report,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chart, useMeasuredWidth } from '@/components/charts/chart';
import { cashChart, FLOW_COLORS } from '@/components/charts/report-charts';
import { DifferencesCard } from '@/components/shifts/differences-card';
import { Card, Divider, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useBalance, useCashFlow } from '@/hooks/reports/use-statements';
import { useToday } from '@/stores/session';
import { Awaited } from './awaited';
import { CashiersCard } from './cashiers-card';
import { Columns } from './columns';
import { LegendRow } from './legend-row';
import { PaymentsCard } from './payments-card';
import { StatementRows } from './statement-rows';
import { UncountedBanner } from './uncounted-banner';
import { useOpenFigure } from './use-open-figure';

const CHART_HEIGHT = 170;

function InAndOutCard({ cash }: { cash: CashFlow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(cash);
  const [width, onLayout] = useMeasuredWidth();
  const chart = cashChart(cash, useToday(), { width, height: CHART_HEIGHT }, { t, format });
  const change = cashAmount(cash, { of: 'cash', term: 'moneyChange' });
  return (
    <Card testID="in-and-out" title={t('reports.money.title')} icon="swap-vertical" iconTone="good">
      <View>
        {(['moneyIn', 'moneyOut'] as const).map((term) => (
          <LegendRow
            key={term}
            color={FLOW_COLORS[term]}
            label={t(`reports.names.${term}`)}
            value={format.money(cashAmount(cash, { of: 'cash', term }))}
            onPress={() => openFigure({ of: 'cash', term })}
          />
        ))}
        <Divider />
        <FigureRow
          strong
          label={t('reports.names.moneyChange')}
          value={format.money(change)}
          tone={change < 0 ? 'bad' : 'good'}
          onPress={() => openFigure({ of: 'cash', term: 'moneyChange' })}
        />
      </View>
      {chart && (
        <View onLayout={onLayout}>
          <Chart drawing={chart} />
        </View>
      )}
    </Card>
  );
}

export function MoneySection({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const read = useCashFlow(report);
  const cash = read.data;
  const closing = useBalance(report.to, true).data;
  return (
    <Columns
      left={
        cash ? (
          <>
            <InAndOutCard cash={cash} />
            <Card
              testID="profit-to-money"
              title={t('reports.names.profitToMoney')}
              subtitle={t('reports.money.profitHint')}
              icon="help-buoy-outline"
              iconTone="accent"
            >
              <StatementRows period={cash} lines={profitToMoneyStatement(cash).lines} />
            </Card>
          </>
        ) : (
          <Awaited read={read} />
        )
      }
      right={
        <>
          {cash && (
            <Card
              testID="cash-flow"
              title={t('reports.names.cashFlow')}
              subtitle={t('reports.money.flowHint')}
              icon="git-compare-outline"
            >
              {closing && <UncountedBanner balance={closing} />}
              <StatementRows period={cash} lines={cashStatement(cash).lines} />
            </Card>
          )}
          {report.paymentBreakdown.length > 0 && <PaymentsCard report={report} />}
          {report.cashiers.length > 0 && <CashiersCard report={report} />}
          <DifferencesCard period={report} />
        </>
      }
    />
  );
}
