import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { isPaid } from '@/services/outbox/item';
import { canSetServerAddress, useCan } from '@/stores/session';
import { useSync } from '@/stores/sync';
import { rescueFromFile, saveSalesFile, useReviewEntries } from '@/stores/sync-review';
import { tellOfRescue } from './review-dialogs';

/** A phone can be given the new address. A browser's sales stay with the old one, but for a file. */
export function MovedServerAdvice(): ReactElement | null {
  const { t } = useTranslation();
  const saving = useAction();
  const isUnreachable = useSync(
    ({ online, reachable, outdated }) => online && !reachable && !outdated,
  );
  const hasSales = useReviewEntries().some(({ item }) => isPaid(item));
  if (!isUnreachable) return null;
  if (canSetServerAddress) return <Banner tone="neutral" message={t('sync.moved.phone')} />;
  if (!hasSales) return null;
  const action = { label: t('sync.moved.save'), onPress: () => saving.run(saveSalesFile) };
  return <Banner tone="neutral" message={t('sync.moved.browser')} action={action} />;
}

export function RescueFromFileButton(): ReactElement | null {
  const { t } = useTranslation();
  const rescuing = useAction();
  const mayRescue = useCan('reviewOutboxes');
  const isIdle = useSync(({ online, reachable, waiting }) => online && reachable && waiting === 0);
  if (!mayRescue || !(isIdle || rescuing.busy)) return null;

  async function rescue(): Promise<void> {
    const outcome = await rescueFromFile();
    if (outcome) tellOfRescue(outcome, t);
  }

  return (
    <Button
      variant="quiet"
      size="small"
      icon="document-outline"
      label={t('sync.moved.rescue')}
      busy={rescuing.busy}
      onPress={() => rescuing.run(rescue)}
    />
  );
}
