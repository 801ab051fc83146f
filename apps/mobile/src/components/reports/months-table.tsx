import {
  figureFor,
  isProfit,
  profitTerms,
  signedAmount,
  sumFigures,
  type Money,
  type MonthFigures,
  type Period,
  type ProfitTerm,
} from '@cashier/core';
import { clsx } from 'clsx';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card, Pressable, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { useOpenFigure } from './use-open-figure';

const ROW_HEIGHT = 48;
/** Any larger, and the names would leave no room for a month. */
const NAMES_MOST_SCALE = 1.3;

interface MonthColumn {
  heading: string;
  period: Period;
  isSum: boolean;
  amountOf(term: ProfitTerm): Money;
}

const isTotal = (term: ProfitTerm): boolean => term === 'sales' || isProfit(term);

/** The names stay in place while the months scroll, the latest first. */
export function MonthsTable({
  months,
  span,
}: {
  months: readonly MonthFigures[];
  span: Period;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(span);
  // The names and the figures are separate columns, so their rows must be told one height.
  const { fontScale } = useWindowDimensions();
  const row = { height: ROW_HEIGHT * fontScale };
  const isWide = useIsWide();
  const names = { width: (isWide ? 176 : 96) * Math.min(fontScale, NAMES_MOST_SCALE) };
  const all = profitTerms(months);
  const terms = all.slice(all.indexOf('sales'));
  const each = [...months].reverse().map((month): MonthColumn => ({
    heading: format.date(month.from, 'mediumMonth'),
    period: month,
    isSum: false,
    amountOf: (term) => signedAmount(month, term),
  }));
  const sum: MonthColumn = {
    heading: t('reports.names.total'),
    period: span,
    isSum: true,
    amountOf: (term) => sumFigures(...months.map((month) => signedAmount(month, term))),
  };
  // A phone has room for two columns, and those should be months.
  const columns = isWide ? [sum, ...each] : [...each, sum];
  const rowLook = (term: ProfitTerm): string =>
    clsx('justify-center border-t border-line/70', isTotal(term) && 'bg-sunken');

  return (
    <Card flush testID="months" className="flex-row">
      <View style={names} className="border-r border-line">
        <View style={row} className="justify-center pl-2.5">
          <Text variant="caption" tone="faint">
            {format.currency}
          </Text>
        </View>
        {terms.map((term) => (
          <View key={term} style={row} className={clsx(rowLook(term), 'pl-2.5 pr-1')}>
            <Text
              variant={isWide ? 'small' : 'caption'}
              weight={isTotal(term) ? 'semibold' : 'regular'}
              numberOfLines={2}
              maxFontSizeMultiplier={NAMES_MOST_SCALE}
            >
              {t(`reports.names.${term}`)}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        {columns.map(({ heading, period, isSum, amountOf }) => (
          <View
            key={heading}
            className={clsx('min-w-20 grow', isSum && 'border-line max-md:border-l md:border-r')}
          >
            <View style={row} className="justify-center px-2.5">
              <Text
                variant="small"
                weight="semibold"
                tone={isSum ? 'primary' : 'second'}
                className="text-right"
              >
                {heading}
              </Text>
            </View>
            {terms.map((term) => (
              <View key={term} style={row} className={rowLook(term)}>
                <Pressable
                  aria-label={`${t(`reports.names.${term}`)}, ${heading}: ${format.money(amountOf(term))}`}
                  className="grow justify-center px-2.5 active:opacity-70"
                  onPress={() => openFigure(figureFor(term), period)}
                >
                  <Text
                    tabular
                    variant="small"
                    weight={isTotal(term) ? 'semibold' : 'regular'}
                    tone={isProfit(term) && amountOf(term) < 0 ? 'bad' : 'main'}
                    className="text-right"
                  >
                    {format.amount(amountOf(term))}
                  </Text>
                </Pressable>
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}
