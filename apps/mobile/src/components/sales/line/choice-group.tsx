import { withToggled, type OpenChoice } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, FieldFrame } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface ChoiceGroupProps {
  choice: OpenChoice;
  picked: readonly string[];
  onChange: (picked: string[]) => void;
}

export function ChoiceGroup({ choice, picked, onChange }: ChoiceGroupProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, min, max, options } = choice;
  const isOneOf = min === 1 && max === 1;
  const hasLimit = max > 1 && max < options.length;
  return (
    <FieldFrame
      label={hasLimit ? t('sales.line.upTo', { name, max }) : name}
      error={picked.length < min ? t('sales.line.atLeast', { min }) : undefined}
      className="gap-0"
    >
      <ChipGroup label={name} role={isOneOf ? 'radiogroup' : 'group'}>
        {options.map((option) => (
          <Chip
            key={option.id}
            role={isOneOf ? 'radio' : 'button'}
            label={option.name}
            note={option.price > 0 ? `+${format.amount(option.price)}` : undefined}
            selected={picked.includes(option.id)}
            onPress={() => onChange(withToggled(choice, picked, option.id))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
