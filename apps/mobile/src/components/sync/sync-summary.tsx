import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FigureRow, ProgressBanner, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { syncNow, useSync } from '@/stores/sync';
import { useNotedUnreadable } from '@/stores/sync-review';
import { STATE_LOOKS, syncStateOf } from './sync-state';

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useSync((all) => all);
  const state = syncStateOf(
    status,
    useNotedUnreadable(({ count }) => count),
  );
  const { icon, tone } = STATE_LOOKS[state];
  const [isSyncing, setSyncing] = useState(false);

  function sync(): void {
    setSyncing(true);
    void syncNow().finally(() => setSyncing(false));
  }

  return (
    <Card title={t(`sync.states.${state}.title`)} icon={icon} iconTone={tone}>
      <Text variant="small" tone="second">
        {t(`sync.states.${state}.message`)}
      </Text>
      {status.progress && (
        <ProgressBanner
          title={t('sync.progress', status.progress)}
          progress={status.progress.done / status.progress.total}
        />
      )}
      <FigureRow label={t('sync.waitingCount')} value={format.count(status.waiting)} />
      {status.lastSyncAt !== null && (
        <FigureRow label={t('sync.lastSync')} value={format.dateTime(status.lastSyncAt, 'short')} />
      )}
      {state === 'unreadable' ? (
        <Button
          variant="tinted"
          label={t('sync.understood')}
          onPress={() => useNotedUnreadable.setState({ count: status.unreadable })}
        />
      ) : (
        <Button
          variant="tinted"
          icon="sync"
          label={t('sync.syncNow')}
          busy={isSyncing}
          disabled={!status.online}
          onPress={sync}
        />
      )}
    </Card>
  );
}
