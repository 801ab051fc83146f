import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountButton } from '@/components/ui';
import { useHasLasted } from '@/hooks/ui/use-has-lasted';
import { useAppNavigation } from '@/navigation/hooks';
import { useSync } from '@/stores/sync';
import { useNotedUnreadable } from '@/stores/sync-review';
import { STATE_LOOKS, syncStateOf } from './sync-state';

/** A sale is usually sent well within this, and the badge should not blink for each one. */
const QUIET_MS = 2000;

/** Absent while all is well. It leads to the review screen. */
export function SyncBadge(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isReviewing = useRoute().name === 'SyncReview';
  const noted = useNotedUnreadable(({ count }) => count);
  const state = useSync((status) => syncStateOf(status, noted));
  const waiting = useSync((status) => status.waiting);
  const isSlow = useHasLasted(state !== 'synced', QUIET_MS);
  if (isReviewing || state === 'synced' || (state === 'waiting' && !isSlow)) return null;

  return (
    <CountButton
      {...STATE_LOOKS[state]}
      testID="sync-badge"
      count={waiting}
      label={t('sync.badge', { state: t(`sync.states.${state}.title`), waiting })}
      onPress={() => navigation.navigate('SyncReview')}
    />
  );
}
