import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScrollScreen title={t('common.tabs.More')} />;
}
