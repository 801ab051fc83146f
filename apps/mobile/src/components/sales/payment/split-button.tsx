import { leftToPay, type Money } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { SplitSheet } from './split-sheet';
import type { Paying } from './use-tender';

/** In the header. */
export function SplitButton({ paying, total }: { paying: Paying; total: Money }): ReactElement {
  const t = useQuickTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant="onGradient"
        label={t('sales.split.open')}
        aria-label={t('sales.split.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SplitSheet
          paying={paying}
          left={leftToPay(total, paying.parts)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
