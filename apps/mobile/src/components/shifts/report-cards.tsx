import { standingCount, type ShiftReport } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Box,
  Card,
  Divider,
  FigureRow,
  ListRow,
  RowGroup,
  Text,
  type TextTone,
} from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import {
  drawerLines,
  outcomeLines,
  takingsLines,
  type ShiftLine,
} from '@/services/shifts/report-lines';
import { FloatRow } from './float-row';
import { ShiftActions } from './shift-actions';
import { differenceTone } from './shift-row';

interface LinesProps {
  shiftId: string;
  lines: ShiftLine[];
  totalTone?: TextTone;
}

function Lines({ shiftId, lines, totalTone }: LinesProps): ReactElement {
  const navigation = useAppNavigation();
  function opener({ sales, term }: ShiftLine): (() => void) | undefined {
    if (sales) return () => navigation.push('Transactions', { filter: { ...sales, shiftId } });
    return term && (() => navigation.push('ShiftEntries', { shiftId, term }));
  }
  return (
    <Box>
      {lines.map((line) => (
        <Box key={line.label} className={opener(line) ? undefined : 'min-h-9 justify-center pr-6'}>
          <FigureRow
            label={line.label}
            value={line.value}
            strong={line.isTotal}
            tone={line.isTotal ? totalTone : undefined}
            onPress={opener(line)}
          />
        </Box>
      ))}
    </Box>
  );
}

export function ReportCards({ report }: { report: ShiftReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const words = { t, format };
  const { shift } = report;
  const { id, counts, difference = null } = shift;
  const tone = difference === null ? undefined : differenceTone(difference);
  return (
    <>
      <Card
        testID="shift-drawer"
        title={t('shifts.report.drawer')}
        icon="cash-outline"
        iconTone="good"
      >
        <Box>
          <FloatRow shift={shift} />
          <Lines shiftId={id} lines={drawerLines(report, words)} />
        </Box>
        <Divider />
        <Lines shiftId={id} lines={outcomeLines(report, words)} totalTone={tone} />
        {Boolean(difference) && (
          <Text variant="small" tone="faint">
            {t('shifts.report.advice')}
          </Text>
        )}
        <ShiftActions shift={shift} />
      </Card>
      <Card testID="shift-takings" title={t('shifts.report.takings')} icon="receipt-outline">
        <Lines shiftId={id} lines={takingsLines(report, words)} />
      </Card>
      {counts.length > 0 && (
        <RowGroup title={t('shifts.report.counts')}>
          {counts.map((count, index) => (
            <ListRow
              key={index}
              title={nameOf(count.memberId)}
              subtitle={format.dateTime(count.at, 'short')}
              value={format.money(count.counted)}
              valueTone={count === standingCount(shift) ? 'main' : 'faint'}
            >
              {count.note ? <Text variant="small">{count.note}</Text> : null}
            </ListRow>
          ))}
        </RowGroup>
      )}
    </>
  );
}
