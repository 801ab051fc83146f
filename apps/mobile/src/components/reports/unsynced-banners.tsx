import { ITEM_KINDS, silentDevices, type ItemKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import type { FetchedReport } from '@/stores/reports';
import { useUnsentCount } from '@/stores/sync';

const BOOK_KINDS = (Object.keys(ITEM_KINDS) as ItemKind[]).filter(
  (kind) => ITEM_KINDS[kind].posts.length > 0,
);

export const useUnsentBookCount = (): number => useUnsentCount(BOOK_KINDS);

/** What the report may lack: this device's unsent records, and other devices' sales. */
export function UnsyncedBanners({ fetched }: { fetched: FetchedReport | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const unsent = useUnsentBookCount();
  const silent = fetched ? silentDevices(fetched.report, fetched.readAt) : [];
  return (
    <>
      {unsent > 0 && (
        <Banner
          tone="warn"
          icon="cloud-upload-outline"
          title={t('reports.unsynced.unsentTitle')}
          message={t('reports.unsynced.unsent', { count: unsent })}
          action={{
            label: t('reports.unsynced.review'),
            onPress: () => navigation.navigate('SyncReview'),
          }}
        />
      )}
      {silent.length > 0 && (
        <Banner
          tone="neutral"
          icon="phone-portrait-outline"
          title={t('reports.unsynced.silentTitle', { count: silent.length })}
          message={[
            ...silent.map(({ prefix, lastSyncAt }) =>
              t('reports.unsynced.silent', { prefix, time: format.dateTime(lastSyncAt, 'short') }),
            ),
            t('reports.unsynced.silentAdvice'),
          ].join(' ')}
        />
      )}
    </>
  );
}
