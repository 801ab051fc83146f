import { purgeTimeOf } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, toast } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { useFormat } from '@/hooks/language/use-format';
import { cancelDeletion, useBusiness, useCan } from '@/stores/session';

/** On every screen while the business waits for its purge. */
export function DeletionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { deletionRequestedAt } = useBusiness();
  const isOwner = useCan('manageBusiness');
  const { run, busy } = useAction();
  if (!deletionRequestedAt) return null;

  async function cancel(): Promise<void> {
    await cancelDeletion();
    toast(t('deletion.banner.cancelled'));
  }

  const date = format.date(format.dayOf(purgeTimeOf(deletionRequestedAt)));
  return (
    <Banner
      tone="bad"
      icon="lock-closed"
      className="mt-3"
      title={t('deletion.banner.title', { date })}
      message={isOwner ? undefined : t('deletion.banner.staff')}
      action={
        isOwner
          ? {
              label: t('deletion.banner.cancel'),
              variant: 'outline',
              className: 'mt-1 self-start',
              busy,
              onPress: () => run(cancel),
            }
          : undefined
      }
    />
  );
}
