import type { Money } from '@cashier/core';
import type { ReactElement, ReactNode } from 'react';
import { Box, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface LeadFigureProps {
  label: string;
  amount: Money;
  /** Badges and notes. */
  children?: ReactNode;
}

/** The amount that a screen opens on. */
export function LeadFigure({ label, amount, children }: LeadFigureProps): ReactElement {
  return (
    <Box className="gap-1">
      <Text variant="small" weight="medium" tone="second">
        {label}
      </Text>
      <Text tabular variant="display" tone={amount < 0 ? 'bad' : 'main'} testID="lead-figure">
        {useFormat().money(amount)}
      </Text>
      {children}
    </Box>
  );
}
