import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Pressable, Text } from '@/components/ui';
import { TONES } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';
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
  const format = useFormat();
  const navigation = useAppNavigation();
  const isReviewing = useRoute().name === 'SyncReview';
  const noted = useNotedUnreadable(({ count }) => count);
  const state = useSync((status) => syncStateOf(status, noted));
  const waiting = useSync((status) => status.waiting);
  const isSlow = useHasLasted(state !== 'synced', QUIET_MS);
  if (isReviewing || state === 'synced' || (state === 'waiting' && !isSlow)) return null;

  const { icon, tone } = STATE_LOOKS[state];
  return (
    <Pressable
      testID="sync-badge"
      aria-label={t('sync.badge', { state: t(`sync.states.${state}.title`), waiting })}
      onPress={() => navigation.navigate('SyncReview')}
      className="h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full bg-card px-3 active:opacity-70"
    >
      <Icon name={icon} color={TONES[tone].ink} />
      {waiting > 0 && (
        <Text tabular variant="small" weight="bold" tone={tone}>
          {format.count(waiting)}
        </Text>
      )}
    </Pressable>
  );
}
