import { isProfit, type Period, type StatementLine } from '@cashier/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, FigureRow, type TextTone } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useOpenFigure } from './use-open-figure';

interface StatementRowsProps {
  period: Period;
  lines: readonly StatementLine[];
  /** The profits are too high, for want of costs. */
  isInDoubt?: boolean;
}

export function StatementRows({ period, lines, isInDoubt }: StatementRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(period);

  function toneOf({ term, amount }: StatementLine): TextTone {
    if (!isProfit(term) || amount === 0) return 'main';
    if (amount < 0) return 'bad';
    return isInDoubt ? 'warn' : 'good';
  }

  function noteOf({ term, margin }: StatementLine): string | undefined {
    if (isInDoubt && isProfit(term)) return t('checks.doubt.mark');
    return margin === null ? undefined : t('reports.margin', { percent: format.percent(margin) });
  }

  return (
    <View>
      {lines.map((line, index) => (
        <Fragment key={line.term}>
          {!line.isTotal && Boolean(lines[index - 1]?.parts.length) && (
            <View className="py-1.5">
              <Divider />
            </View>
          )}
          <View
            className={line.isTotal ? '-mx-2 my-0.5 rounded-sm bg-sunken px-2 py-1' : undefined}
          >
            <FigureRow
              testID={`line-${line.term}`}
              label={t(`reports.names.${line.term}`)}
              note={noteOf(line)}
              value={format.money(line.amount)}
              strong={line.isTotal}
              tone={toneOf(line)}
              onPress={() => openFigure(line.figure, line.period)}
            />
          </View>
          {/* The expenses have a card of their own. */}
          {line.term !== 'expenses' &&
            line.parts.map(({ names, amount, figure }) => (
              <View key={names.en} className="ml-1 border-l-2 border-line pl-3">
                <FigureRow
                  label={names[format.language]}
                  value={format.money(amount)}
                  tone="faint"
                  onPress={() => openFigure(figure)}
                />
              </View>
            ))}
        </Fragment>
      ))}
    </View>
  );
}
