import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { useSendState } from '@/stores/overlay';

export const SEND_LOOKS = {
  unsent: { tone: 'warn', icon: 'cloud-upload-outline' },
  refused: { tone: 'bad', icon: 'alert-circle-outline' },
} as const;

/** Absent once the server has all of this device's changes to the record. */
export function SendBadge({ of }: { of: string }): ReactElement | null {
  const { t } = useTranslation();
  const state = useSendState(of);
  return state ? <Badge label={t(`sync.record.${state}`)} {...SEND_LOOKS[state]} /> : null;
}
