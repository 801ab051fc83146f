import type { Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { SEND_LOOKS } from '@/components/sync/send-badge';
import { Badge } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useSendState } from '@/stores/overlay';

export const STATUS_LOOKS = {
  pending_sync: { tone: 'warn', icon: 'cloud-upload-outline' },
  completed: { tone: 'good', icon: 'checkmark' },
  voided: { tone: 'bad', icon: 'ban-outline' },
} as const;

/** A sale that the server has refused says so, in place of waiting. */
export function SaleStatus({ id, status }: Pick<Sale, 'status'> & { id?: string }): ReactElement {
  const t = useQuickTranslation();
  const isRefused = useSendState(id) === 'refused' && status === 'pending_sync';
  if (isRefused) return <Badge label={t('sync.record.refused')} {...SEND_LOOKS.refused} />;
  return <Badge label={t(`sales.status.${status}`)} {...STATUS_LOOKS[status]} />;
}
