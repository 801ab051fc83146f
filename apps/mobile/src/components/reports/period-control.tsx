import { monthOf, weekEnding, type LocalDate, type Period } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DatesDialog } from '@/components/form/dates-dialog';
import { Button, SegmentedControl } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useToday } from '@/stores/session';
import { MonthStepper } from './stepper';

const KINDS = ['today', 'week', 'month', 'custom'] as const;

/** Today and the week have no dates of their own, so that they move on at midnight. */
export type PeriodChoice =
  { kind: 'today' | 'week' } | { kind: 'month' | 'custom'; period: Period };

export function periodOf(choice: PeriodChoice, today: LocalDate): Period {
  if ('period' in choice) return choice.period;
  return choice.kind === 'week' ? weekEnding(today) : { from: today, to: today };
}

interface PeriodControlProps {
  choice: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodControl({ choice, onChange }: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const period = periodOf(choice, today);

  function choose(kind: PeriodChoice['kind']): void {
    if (kind === 'custom') setPicking(true);
    else onChange(kind === 'month' ? { kind, period: monthOf(today) } : { kind });
  }

  return (
    <View className="gap-1 md:flex-row md:items-center md:gap-4">
      <SegmentedControl
        className="md:flex-1"
        label={t('reports.period.label')}
        options={KINDS.map((value) => ({ value, label: t(`reports.period.${value}`) }))}
        value={choice.kind}
        onChange={choose}
      />
      <View className="md:flex-1">
        {choice.kind === 'month' && (
          <MonthStepper
            month={period}
            isLast={period.to >= today}
            onChange={(month) => onChange({ kind: 'month', period: month })}
          />
        )}
        {choice.kind === 'custom' && (
          <Button
            variant="plain"
            size="small"
            icon="calendar-outline"
            label={format.period(period)}
            onPress={() => setPicking(true)}
          />
        )}
      </View>
      {isPicking && (
        <DatesDialog
          period={period}
          onClose={() => setPicking(false)}
          onChoose={(dates) => {
            setPicking(false);
            onChange({ kind: 'custom', period: dates });
          }}
        />
      )}
    </View>
  );
}
