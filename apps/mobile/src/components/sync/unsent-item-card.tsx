import { can, type Role } from '@cashier/core';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { describeFailure } from '@/language/describe-error';
import { FLAG_AFTER_ATTEMPTS, isFlagged, waitsForRetry } from '@/services/outbox/item';
import { canBeRescued, isStuck, type ReviewEntry } from '@/services/sync/status';
import { useMember } from '@/stores/records';
import { useMe } from '@/stores/session';
import { retry } from '@/stores/sync-review';
import { figureOf, iconOf, titleOf } from './describe-item';
import { askToDiscard, askToRescue } from './review-dialogs';

/** What happens next, or what someone has to do. */
function adviceOn(entry: ReviewEntry, name: string, role: Role, t: TFunction): string {
  const { item, waitsFor, needsSignIn } = entry;
  const canRescue = canBeRescued(entry, role);
  if (needsSignIn)
    return t(`sync.advice.${canRescue ? 'signInOrRescue' : 'needsSignIn'}`, { name });
  if (waitsFor) return t('sync.advice.waitsFor', { item: titleOf(waitsFor, t) });
  if (!waitsForRetry(item)) return t('sync.advice.keepsTrying');
  if (canRescue) return t('sync.advice.retryOrRescue');
  return t(can(role, 'reviewOutboxes') ? 'sync.advice.retryOrDiscard' : 'sync.advice.retryOrAsk');
}

export function UnsentItemCard({ entry }: { entry: ReviewEntry }): ReactElement {
  const { item, waitsFor, needsSignIn } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe();
  const name =
    (useMember(item.memberId) ?? item.seller)?.displayName || t('business.formerEmployee');
  const [isRetrying, setRetrying] = useState(false);
  const title = titleOf(item, t);
  const isHeld = needsSignIn || waitsFor !== undefined;
  const tone = isFlagged(item) ? 'bad' : isStuck(entry) ? 'warn' : undefined;

  function tryAgain(): void {
    setRetrying(true);
    void retry(item.id).finally(() => setRetrying(false));
  }

  return (
    <Card flush edge={tone} testID="unsent-item">
      <ListRow
        icon={iconOf(item)}
        tone={tone}
        title={title}
        subtitle={`${format.dateTime(item.createdAt, 'short')} · ${name}`}
      >
        {figureOf(item, format) ? (
          <Text tabular variant="small" weight="semibold">
            {figureOf(item, format)}
          </Text>
        ) : null}
      </ListRow>
      {isStuck(entry) && (
        <View className="gap-2 px-4 pb-4">
          {item.lastError && (
            <>
              <Badge
                tone={tone}
                label={
                  isFlagged(item)
                    ? t('sync.flagged')
                    : t('sync.attempt', { made: item.attempts, most: FLAG_AFTER_ATTEMPTS })
                }
              />
              <Text variant="small" weight="medium">
                {describeFailure(item.lastError, t)}
              </Text>
            </>
          )}
          <Text variant="small" tone="second">
            {adviceOn(entry, name, role, t)}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {!isHeld && (
              <Button
                size="small"
                variant="tinted"
                icon="refresh"
                label={t('common.retry')}
                busy={isRetrying}
                onPress={tryAgain}
              />
            )}
            {canBeRescued(entry, role) && (
              <Button
                size="small"
                icon="help-buoy-outline"
                label={t('sync.rescue.action')}
                onPress={() => void askToRescue([item.id], t)}
              />
            )}
            {can(role, 'reviewOutboxes') && (
              <Button
                size="small"
                variant="dangerTinted"
                icon="trash-outline"
                label={t('sync.discard.action')}
                onPress={() => void askToDiscard(item, t)}
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}
