import { profitDoubt, type Report } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';

/** Says that a period's profit is too high, while too much of it was sold without a cost. */
export function ProfitDoubt({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const doubt = profitDoubt(report);
  if (!doubt) return null;
  return (
    <Banner
      testID="profit-doubt"
      tone="warn"
      title={t('checks.doubt.title')}
      message={t('checks.doubt.message', {
        amount: format.money(doubt.amount),
        percent: format.percent(doubt.percent),
      })}
      action={{ label: t('checks.costs.title'), onPress: () => navigation.navigate('FillCosts') }}
    />
  );
}
