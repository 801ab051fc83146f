import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, confirm, ListRow, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { describeError, describeFailure } from '@/language/describe-error';
import { FLAG_AFTER_ATTEMPTS, isFlagged, waitsForRetry } from '@/services/outbox/item';
import type { ReviewEntry } from '@/services/sync/status';
import { useMember } from '@/stores/records';
import { useCan } from '@/stores/session';
import { discard, retry } from '@/stores/sync';
import { figureOf, iconOf, titleOf } from './describe-item';

/** What happens next, or what someone has to do. */
function adviceOn(entry: ReviewEntry, name: string, canDiscard: boolean, t: TFunction): string {
  const { item, waitsFor, needsSignIn } = entry;
  if (needsSignIn) return t('sync.advice.needsSignIn', { name });
  if (waitsFor) return t('sync.advice.waitsFor', { item: titleOf(waitsFor, t) });
  if (!waitsForRetry(item)) return t('sync.advice.keepsTrying');
  return t(canDiscard ? 'sync.advice.retryOrDiscard' : 'sync.advice.retryOrAsk');
}

export function UnsentItemCard({ entry }: { entry: ReviewEntry }): ReactElement {
  const { item, waitsFor, needsSignIn } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const canDiscard = useCan('reviewOutboxes');
  const name = useMember(item.memberId)?.displayName || t('sync.formerEmployee');
  const [isRetrying, setRetrying] = useState(false);
  const title = titleOf(item, t);
  const isHeld = needsSignIn || waitsFor !== undefined;
  const isStuck = isHeld || item.lastError !== null;
  const tone = isFlagged(item) ? 'bad' : isStuck ? 'warn' : undefined;

  function tryAgain(): void {
    setRetrying(true);
    void retry(item.id).finally(() => setRetrying(false));
  }

  async function askToDiscard(): Promise<void> {
    const isSure = await confirm({
      title: t('sync.discard.title', { item: title }),
      message: t(item.kind === 'sale.create' ? 'sync.discard.sale' : 'sync.discard.change'),
      confirmLabel: t('sync.discard.confirm'),
      icon: 'trash-outline',
      tone: 'bad',
    });
    if (!isSure) return;
    await discard(item.id).then(
      () => toast(t('sync.discard.done')),
      (error: unknown) => toast(describeError(error, t), 'bad'),
    );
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
      {isStuck && (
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
            {adviceOn(entry, name, canDiscard, t)}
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
            {canDiscard && (
              <Button
                size="small"
                variant="dangerTinted"
                icon="trash-outline"
                label={t('sync.discard.action')}
                onPress={() => void askToDiscard()}
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}
