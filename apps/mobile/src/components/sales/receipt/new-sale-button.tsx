import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useIsSettled } from '@/hooks/ui/use-is-settled';

export function NewSaleButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isSettled = useIsSettled();
  return (
    <Button
      size="large"
      icon="add"
      label={t('sales.receipt.newSale')}
      disabled={!isSettled}
      onPress={onPress}
    />
  );
}
