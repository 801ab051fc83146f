import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { canBeRescued, type ReviewEntry } from '@/services/sync/status';
import { useMe } from '@/stores/session';
import { retryAll } from '@/stores/sync-review';
import { askToRescue } from './review-dialogs';

/** What can be done for several stuck items at once. */
export function ReviewActions({
  entries,
}: {
  entries: readonly ReviewEntry[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useMe();
  const [isRetrying, setRetrying] = useState(false);
  const offersRetry = isRetrying || entries.filter(({ item }) => item.refused).length > 1;
  const stranded = entries.filter((entry) => canBeRescued(entry, role));
  if (!offersRetry && stranded.length < 2) return null;

  function tryAgain(): void {
    setRetrying(true);
    void retryAll().finally(() => setRetrying(false));
  }

  return (
    <View className="gap-2">
      {offersRetry && (
        <Button
          variant="tinted"
          icon="refresh"
          label={t('sync.retryAll')}
          busy={isRetrying}
          onPress={tryAgain}
        />
      )}
      {stranded.length > 1 && (
        <Button
          icon="help-buoy-outline"
          label={t('sync.rescue.all')}
          onPress={() =>
            void askToRescue(
              stranded.map(({ item }) => item.id),
              t,
            )
          }
        />
      )}
    </View>
  );
}
