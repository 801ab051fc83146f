import { uncountedAccounts, type BalanceSheet } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/session';

interface UncountedBannerProps {
  balance: BalanceSheet;
  /** Closes the sheet that it is in. */
  onLeave?: () => void;
}

export function UncountedBanner({ balance, onLeave }: UncountedBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const placeName = usePlaceName();
  const names = uncountedAccounts(balance).map(placeName).join(', ');
  // A count holds from its own time on, so it cannot put an earlier day right.
  const isToday = balance.on === useToday();
  if (!names) return null;

  function openMoney(): void {
    onLeave?.();
    navigation.navigate('Money');
  }

  return (
    <Banner
      testID="uncounted"
      tone="warn"
      title={t('reports.balance.uncountedTitle')}
      message={t('reports.balance.uncounted', { names })}
      action={isToday ? { label: t('money.start.open'), onPress: openMoney } : undefined}
    />
  );
}
