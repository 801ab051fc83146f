import { dayTakings, profitDoubt, reportedTakings } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfitDoubt } from '@/components/checks/profit-doubt';
import { useUnsentBookCount } from '@/components/reports/unsynced-banners';
import { Banner, Card, Divider, FigureRow, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useReport } from '@/hooks/reports/use-report';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { useSales } from '@/stores/records';
import { useCan, useToday } from '@/stores/session';
import { useHasShifts } from '@/stores/shifts';

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const today = useToday();
  const seesBooks = useCan('seeBooks');
  // The cash taken is most of what a drawer should hold.
  const countsBlind = useHasShifts() && !seesBooks;
  const isToday = ({ createdAt }: { createdAt: string }): boolean =>
    format.dayOf(createdAt) === today;
  const sales = useSales();
  const held = dayTakings(
    sales.filter(isToday),
    sales.flatMap(({ refunds }) => refunds).filter(isToday),
  );
  const { fetched, isOutOfDate } = useReport(
    { from: today, to: today },
    { enabled: seesBooks, quiet: true },
  );
  const isAllSent = useUnsentBookCount() === 0;
  const isReported = isAllSent && !isOutOfDate && fetched?.report.count === held.count;
  const takings = isReported ? reportedTakings(fetched.report) : held;
  const isInDoubt = fetched && profitDoubt(fetched.report);
  const openSales = () =>
    navigation.navigate('Transactions', { filter: { from: today, to: today } });
  const openReport = () => openTab('Reports', { period: { kind: 'today' } });

  return (
    <Card title={t('home.today.title')} icon="sunny-outline" testID="today">
      <Pressable
        className="min-h-11 justify-center active:opacity-70"
        onPress={seesBooks ? openReport : openSales}
      >
        <Text tabular variant="display" testID="today-total">
          {format.money(takings.collected)}
        </Text>
        {!countsBlind && (takings.collected !== 0 || takings.cash !== 0) && (
          <Text variant="small" tone="faint">
            {t(takings.tax > 0 ? 'home.today.includes' : 'home.today.cash', {
              tax: format.money(takings.tax),
              cash: format.money(takings.cash),
            })}
          </Text>
        )}
      </Pressable>
      <View>
        <Divider />
        <FigureRow
          label={t('home.today.count')}
          value={format.count(takings.count)}
          onPress={openSales}
        />
        {seesBooks && (
          <FigureRow
            label={t('home.today.grossProfit')}
            value={format.money(takings.grossProfit)}
            tone={takings.grossProfit < 0 ? 'bad' : isInDoubt ? 'warn' : 'good'}
            onPress={openReport}
          />
        )}
      </View>
      {fetched && <ProfitDoubt report={fetched.report} />}
      {takings.unsentCount > 0 && (
        <Banner
          tone="warn"
          icon="cloud-upload-outline"
          title={t('home.today.unsent', { count: takings.unsentCount })}
          message={seesBooks ? t('home.today.profitLeavesOut') : undefined}
        />
      )}
    </Card>
  );
}
