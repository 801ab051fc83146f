import type { Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { Box, Text, type TextTone } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

const LONG_AMOUNT = 16;

interface LargeAmountProps {
  label: string;
  amount: Money;
  tone?: TextTone;
  testID?: string;
}

/** A figure to be read across the counter. A long one takes a line of its own. */
export function LargeAmount({ label, amount, tone, testID }: LargeAmountProps): ReactElement {
  const text = useFormat().money(amount);
  return (
    <Box testID={testID} aria-live="polite" className="flex-row flex-wrap items-center gap-x-3">
      <Text weight="medium" tone={tone ?? 'second'}>
        {label}
      </Text>
      <Text
        tabular
        variant={text.length > LONG_AMOUNT ? 'title' : 'display'}
        tone={tone}
        maxFontSizeMultiplier={1.2}
        className="ml-auto"
      >
        {text}
      </Text>
    </Box>
  );
}
