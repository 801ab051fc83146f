import { shiftDate, type DayTakings, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, SectionTitle, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useToday } from '@/stores/session';

interface DayHeadingProps {
  day: LocalDate;
  takings?: DayTakings;
  /** For a day that has not been read whole. */
  onAskTotal?: () => void;
}

export function DayHeading({ day, takings, onAskTotal }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const names = { [today]: t('common.today'), [shiftDate(today, -1)]: t('common.yesterday') };
  return (
    <Box
      testID="day-heading"
      className="flex-row flex-wrap items-center justify-between gap-x-2 pb-2 pt-1"
    >
      <SectionTitle>
        {names[day] ??
          format.date(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'medium')}
      </SectionTitle>
      {takings && (
        <Text tabular variant="small" weight="semibold" className="px-1">
          {format.money(takings.collected)}
        </Text>
      )}
      {onAskTotal && (
        <Button
          variant="plain"
          size="small"
          label={t('sales.history.dayTotal')}
          onPress={onAskTotal}
        />
      )}
    </Box>
  );
}
