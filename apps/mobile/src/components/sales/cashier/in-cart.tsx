import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';

/** How much of an item the cart holds. */
export function InCart({ qty, className }: { qty: string; className?: string }): ReactElement {
  return (
    <Text
      tabular
      variant="small"
      weight="bold"
      tone="onFill"
      maxFontSizeMultiplier={1.1}
      className={clsx(
        'min-w-7 rounded-full bg-primary-ink px-2 py-1 text-center native:overflow-hidden',
        className,
      )}
    >
      {qty}
    </Text>
  );
}
