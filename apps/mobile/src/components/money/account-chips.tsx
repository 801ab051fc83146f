import type { Place } from '@cashier/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, FieldFrame } from '@/components/ui';
import { useAccounts } from '@/hooks/money/use-accounts';

interface AccountChipsProps {
  label: string;
  value: Place;
  onChange: (place: Place) => void;
  /** The owner's own pocket is offered too. */
  withOwner?: boolean;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** More chips of the same choice. */
  children?: ReactNode;
}

export function AccountChips({
  value,
  onChange,
  withOwner,
  children,
  ...frame
}: AccountChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    ...useAccounts()
      .filter(({ id, archived }) => !archived || id === value)
      .map(({ id, label }) => ({ id, label })),
    ...(withOwner ? [{ id: 'owner', label: t('money.paidFrom.owner') }] : []),
  ];
  return (
    <FieldFrame {...frame}>
      <ChipGroup label={frame.label}>
        {options.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        {children}
      </ChipGroup>
    </FieldFrame>
  );
}
