import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { MovedServerAdvice, RescueFromFileButton } from '@/components/sync/moved-server';
import { OthersItemsCard } from '@/components/sync/others-items';
import { ReviewActions } from '@/components/sync/review-actions';
import { SyncSummary } from '@/components/sync/sync-summary';
import { UnsentItemCard } from '@/components/sync/unsent-item-card';
import { List, SectionTitle } from '@/components/ui';
import { syncNow } from '@/stores/sync';
import { useReviewEntries } from '@/stores/sync-review';

export function SyncReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const entries = useReviewEntries();
  return (
    <Screen title={t('sync.title')} subtitle={t('sync.subtitle')}>
      <List
        items={entries}
        keyOf={({ item }) => item.id}
        renderItem={(entry) => <UnsentItemCard entry={entry} />}
        onRefresh={syncNow}
        header={
          <>
            <SyncSummary />
            <MovedServerAdvice />
            <RescueFromFileButton />
            <OthersItemsCard />
            <ReviewActions entries={entries} />
            {entries.length > 0 && <SectionTitle>{t('sync.unsent')}</SectionTitle>}
          </>
        }
      />
    </Screen>
  );
}
