import type { Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';

export const STATUS_LOOKS = {
  pending_sync: { tone: 'warn', icon: 'cloud-upload-outline' },
  completed: { tone: 'good', icon: 'checkmark' },
  voided: { tone: 'bad', icon: 'ban-outline' },
} as const;

export function SaleStatus({ status }: Pick<Sale, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`sales.status.${status}`)} {...STATUS_LOOKS[status]} />;
}
