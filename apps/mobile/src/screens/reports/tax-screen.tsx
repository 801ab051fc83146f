import { figureFor, monthOf, sumFigures, yearOf, type Period, type TaxYear } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '@/components/layout';
import { Awaited } from '@/components/reports/awaited';
import { Columns } from '@/components/reports/columns';
import { FinalTaxCard } from '@/components/reports/final-tax-card';
import { Stepper } from '@/components/reports/stepper';
import { useOpenFigure } from '@/components/reports/use-open-figure';
import { Card, Divider, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useTaxYear } from '@/hooks/reports/use-statements';
import type { DetailProps } from '@/navigation/types';
import { useBusiness, useToday } from '@/stores/session';

const FIGURES = {
  turnover: figureFor('turnover'),
  tax: figureFor('tax'),
  taxPaid: { of: 'moneyMoves', term: 'taxPaid' },
} as const;

type TaxTerm = keyof typeof FIGURES;

function TaxRows({
  period,
  amounts,
  terms,
}: {
  period: Period;
  amounts: Pick<TaxYear, TaxTerm>;
  terms: readonly TaxTerm[];
}): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(period);
  return terms.map((term) => (
    <FigureRow
      key={term}
      label={t(`reports.names.${term}`)}
      value={format.money(amounts[term])}
      onPress={() => openFigure(FIGURES[term])}
    />
  ));
}

function YearCard({ year }: { year: TaxYear }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const period = yearOf(year.year);
  const openFigure = useOpenFigure(period);
  const hasSalesTax = year.tax !== 0 || year.taxPaid !== 0 || year.taxOwed !== 0;
  const earlier = sumFigures(year.taxOwed, -year.tax, year.taxPaid);
  const isOverpaid = year.taxOwed < 0;
  return (
    <Card
      testID="tax-year"
      title={t('reports.tax.wholeYear')}
      icon="receipt-outline"
      iconTone="warn"
    >
      <View>
        <TaxRows
          period={period}
          amounts={year}
          terms={hasSalesTax ? ['turnover', 'tax', 'taxPaid'] : ['turnover']}
        />
        {hasSalesTax && (
          <>
            {earlier !== 0 && (
              <View className="min-h-11 justify-center pr-6">
                <FigureRow label={t('reports.tax.earlier')} value={format.money(earlier)} />
              </View>
            )}
            <Divider />
            <FigureRow
              strong
              label={t(isOverpaid ? 'reports.tax.overpaid' : 'reports.names.taxOwed')}
              value={format.money(sumFigures(Math.abs(year.taxOwed)))}
              onPress={() =>
                openFigure(
                  isOverpaid
                    ? { of: 'balance', term: 'prepaid', place: 'tax' }
                    : { of: 'balance', term: 'taxOwed' },
                )
              }
            />
          </>
        )}
      </View>
    </Card>
  );
}

function ByMonthCard({ year }: { year: TaxYear }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isEstimated = useBusiness().finalTaxPct > 0;
  const months = year.months
    .filter(({ turnover, tax, taxPaid }) => turnover || tax || taxPaid)
    .reverse();
  return (
    <Card testID="tax-months" title={t('reports.timeline.month')} icon="calendar-outline">
      {months.length === 0 && (
        <Text variant="small" tone="second">
          {t('reports.tax.none')}
        </Text>
      )}
      {months.map((month) => {
        const period = monthOf(`${month.month}-01`);
        const terms = (['turnover', 'tax', 'taxPaid'] as const).filter((term) => month[term] !== 0);
        return (
          <View key={month.month}>
            <Divider />
            <Text weight="semibold" className="pt-3">
              {format.date(period.from, 'month')}
            </Text>
            <TaxRows period={period} amounts={month} terms={terms} />
            {isEstimated && (
              <View className="min-h-9 justify-center pr-6">
                <FigureRow
                  label={t('reports.tax.final.short')}
                  value={format.money(month.finalTax)}
                  tone="accent"
                />
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}

export function TaxScreen({ route }: DetailProps<'Tax'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [year, setYear] = useState(route.params.year);
  const read = useTaxYear(year);
  return (
    <ScrollScreen title={t('reports.tax.title')} width="content" onRefresh={read.refetch}>
      <Stepper
        title={String(year)}
        labels={{ back: t('reports.tax.previousYear'), forward: t('reports.tax.nextYear') }}
        isLast={yearOf(year).to >= today}
        onStep={(by) => setYear(year + by)}
      />
      {read.data ? (
        <Columns
          left={
            <>
              <YearCard year={read.data} />
              <FinalTaxCard year={read.data} />
            </>
          }
          right={<ByMonthCard year={read.data} />}
        />
      ) : (
        <Awaited read={read} />
      )}
    </ScrollScreen>
  );
}
