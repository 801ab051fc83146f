import { monthOf, type Period } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface StepperProps {
  title: string;
  labels: { back: string; forward: string };
  onStep: (by: 1 | -1) => void;
  isFirst?: boolean;
  isLast?: boolean;
}

export function Stepper({ title, labels, onStep, isFirst, isLast }: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={labels.back}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" weight="semibold" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={labels.forward}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

interface MonthStepperProps {
  month: Period;
  onChange: (month: Period) => void;
  isLast?: boolean;
}

export function MonthStepper({ month, onChange, isLast }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      title={useFormat().date(month.from, 'month')}
      labels={{ back: t('reports.period.previousMonth'), forward: t('reports.period.nextMonth') }}
      isLast={isLast}
      onStep={(by) => onChange(monthOf(month.from, by))}
    />
  );
}
