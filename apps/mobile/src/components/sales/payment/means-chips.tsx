import type { Means, PaymentMethod } from '@cashier/core';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/ui';
import { isSameMeans, useMeans } from './use-means';

export const PAID_NOW_METHODS = ['cash', 'ewallet', 'transfer', 'card'] as const;

interface MeansChipsProps {
  label: string;
  methods: readonly PaymentMethod[];
  value: Means;
  onChange: (means: Means) => void;
}

/** These methods, each with the accounts that offer it. With nothing to choose, it is absent. */
export function MeansChips({
  label,
  methods,
  value,
  onChange,
}: MeansChipsProps): ReactElement | null {
  const { of, nameOf } = useMeans();
  const offered = methods.flatMap((method) => of(method));
  if (offered.length < 2) return null;
  return (
    <ChipGroup label={label}>
      {offered.map((means, index) => (
        <Chip
          key={index}
          role="radio"
          label={nameOf(means)}
          selected={isSameMeans(means, value)}
          onPress={() => onChange(means)}
        />
      ))}
    </ChipGroup>
  );
}
