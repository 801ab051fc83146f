import { dayTakings, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfitDoubt } from '@/components/checks/profit-doubt';
import { Banner, Card, Divider, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useReport } from '@/hooks/reports/use-report';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { useSales } from '@/stores/records';
import { useCan, useToday } from '@/stores/session';

function DoubtOfDay({ day }: { day: LocalDate }): ReactElement | undefined {
  const { fetched } = useReport({ from: day, to: day });
  return fetched && <ProfitDoubt report={fetched.report} />;
}

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const today = useToday();
  const seesBooks = useCan('seeBooks');
  const takings = dayTakings(useSales().filter((sale) => format.dayOf(sale.createdAt) === today));

  return (
    <Card title={t('home.today.title')} icon="sunny-outline" testID="today">
      <View>
        <Text tabular variant="display" testID="today-total">
          {format.money(takings.collected)}
        </Text>
        <Text variant="small" tone="faint">
          {t(takings.tax > 0 ? 'home.today.includes' : 'home.today.cash', {
            tax: format.money(takings.tax),
            cash: format.money(takings.cash),
          })}
        </Text>
      </View>
      <View>
        <Divider />
        <FigureRow
          label={t('home.today.count')}
          value={format.count(takings.count)}
          onPress={() =>
            navigation.navigate('Transactions', { filter: { from: today, to: today } })
          }
        />
        {seesBooks && (
          <FigureRow
            label={t('home.today.grossProfit')}
            value={format.money(takings.grossProfit)}
            tone={takings.grossProfit < 0 ? 'bad' : 'good'}
            onPress={() => openTab('Reports', { period: { kind: 'today' } })}
          />
        )}
      </View>
      {seesBooks && takings.count > 0 && <DoubtOfDay day={today} />}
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
