import { silentDevices, type ItemKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Reading } from '@/stores/reports';
import { useUnsentCount } from '@/stores/sync';

const BOOK_KINDS: readonly ItemKind[] = [
  'sale.create',
  'sale.void',
  'stock.in',
  'stock.adjust',
  'stock.produce',
  'stock.cancel',
  'expense.save',
  'expense.delete',
];

export const useUnsentBookCount = (): number => useUnsentCount(BOOK_KINDS);

/** What the report may lack: this device's unsent records, and other devices' sales. */
export function Gaps({ reading }: { reading: Reading | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const unsent = useUnsentBookCount();
  const silent = reading ? silentDevices(reading.report, reading.readAt) : [];
  return (
    <>
      {unsent > 0 && (
        <Banner
          tone="warn"
          icon="cloud-upload-outline"
          title={t('reports.gaps.unsentTitle')}
          message={t('reports.gaps.unsent', { count: unsent })}
          action={{
            label: t('reports.gaps.review'),
            onPress: () => navigation.navigate('SyncReview'),
          }}
        />
      )}
      {silent.length > 0 && (
        <Banner
          tone="neutral"
          icon="phone-portrait-outline"
          title={t('reports.gaps.silentTitle', { count: silent.length })}
          message={[
            ...silent.map(({ prefix, lastSyncAt }) =>
              t('reports.gaps.silent', { prefix, time: format.dateTime(lastSyncAt, 'short') }),
            ),
            t('reports.gaps.silentAdvice'),
          ].join(' ')}
        />
      )}
    </>
  );
}
