import {
  figureFor,
  HEADLINE_TERMS,
  isProfit,
  profitDoubt,
  trendPercent,
  type Report,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useMeasuredWidth } from '@/components/charts/chart';
import { Badge, Card, FigureRow, Icon, Text, TintedIcon, type IconName } from '@/components/ui';
import { TONES, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';
import { previousName } from './period-name';
import { useOpenFigure } from './use-open-figure';

type Headline = (typeof HEADLINE_TERMS)[number];

const LOOKS: Record<Headline, { icon: IconName; tone: Tone }> = {
  sales: { icon: 'cash-outline', tone: 'primary' },
  grossProfit: { icon: 'trending-up', tone: 'good' },
  expenses: { icon: 'wallet-outline', tone: 'warn' },
  netProfit: { icon: 'ribbon-outline', tone: 'accent' },
};

const GAP = 12;
const TILE_PADDING = 24;
/** The longest name needs these widths in its usual and in smaller type. */
const TILE_WIDTHS = { roomy: 150, least: 134 };
const DIGIT_WIDTH = 0.6;
const AMOUNT_SIZES = { least: 15, most: 24 };

/** As many tiles to a row as leaves the longest amount whole and readable. */
function fitTiles(
  width: number,
  letters: number,
  fontScale: number,
): { tileWidth: number; fontSize: number } {
  const fit = (perRow: number): { tileWidth: number; fontSize: number } => {
    const tileWidth = Math.floor((width - GAP * (perRow - 1)) / perRow);
    const fontSize = Math.floor((tileWidth - TILE_PADDING) / (letters * fontScale * DIGIT_WIDTH));
    return { tileWidth, fontSize: Math.min(AMOUNT_SIZES.most, fontSize) };
  };
  const rows = width >= 700 ? [4, 2] : [2];
  return (
    rows
      .map(fit)
      .find(
        ({ tileWidth, fontSize }) =>
          fontSize >= AMOUNT_SIZES.least && tileWidth >= TILE_WIDTHS.least * fontScale,
      ) ?? fit(1)
  );
}

function Trend({ report, term }: { report: Report; term: Headline }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = trendPercent(report[term], report.previous[term]);
  if (!percent) {
    return (
      <Text variant="caption" tone="faint">
        {t(percent === 0 ? 'reports.trend.same' : 'reports.trend.none')}
      </Text>
    );
  }
  const isBetter = percent > 0 === (term !== 'expenses');
  const tone = isBetter ? 'good' : 'bad';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={percent > 0 ? 'arrow-up' : 'arrow-down'} size={14} color={TONES[tone].ink} />
      <Text tabular variant="caption" weight="semibold" tone={tone} className="shrink">
        {t(percent > 0 ? 'reports.trend.up' : 'reports.trend.down', {
          percent: format.percent(Math.abs(percent)),
        })}
      </Text>
    </View>
  );
}

export function HeadlineFigures({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(report);
  const [width, onLayout] = useMeasuredWidth();
  const letters = Math.max(...HEADLINE_TERMS.map((term) => format.money(report[term]).length));
  const { fontScale } = useWindowDimensions();
  const { tileWidth, fontSize } = fitTiles(width, letters, fontScale);

  return (
    <View className="gap-2" onLayout={onLayout}>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {HEADLINE_TERMS.map((term) => (
          <View key={term} style={{ width: tileWidth }}>
            <Card
              flush
              className="grow gap-1 p-3"
              testID={`headline-${term}`}
              onPress={() => openFigure(figureFor(term))}
            >
              <View className="flex-row items-center gap-2 pb-1">
                <TintedIcon round size={32} name={LOOKS[term].icon} tone={LOOKS[term].tone} />
                <Text
                  variant={tileWidth < TILE_WIDTHS.roomy * fontScale ? 'caption' : 'small'}
                  weight="medium"
                  tone="second"
                  className="flex-1"
                >
                  {t(`reports.names.${term}`)}
                </Text>
              </View>
              <Text
                tabular
                variant="title"
                tone={report[term] < 0 ? 'bad' : 'main'}
                fontSize={fontSize}
              >
                {format.money(report[term])}
              </Text>
              {isProfit(term) && profitDoubt(report) ? (
                <Badge tone="warn" icon="warning" label={t('checks.doubt.mark')} />
              ) : (
                <Trend report={report} term={term} />
              )}
            </Card>
          </View>
        ))}
      </View>
      {report.profit !== report.netProfit && (
        <Card flush className="mt-1 px-3 py-1" testID="headline-profit">
          <FigureRow
            strong
            label={t('reports.names.profit')}
            note={t(profitDoubt(report) ? 'checks.doubt.mark' : 'reports.profit.finalHint')}
            value={format.money(report.profit)}
            tone={report.profit < 0 ? 'bad' : 'main'}
            onPress={() => openFigure(figureFor('profit'))}
          />
        </Card>
      )}
      <Text variant="caption" weight="regular" tone="faint" className="px-1">
        {t('reports.trend.against', { period: previousName(report, { t, format }) })}
      </Text>
    </View>
  );
}
