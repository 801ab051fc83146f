import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';

export function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScrollScreen title={t('common.appName')} />;
}
