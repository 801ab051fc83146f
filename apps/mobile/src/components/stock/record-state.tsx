import type { StockRecord } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';

/** Who cancelled or corrected a record and why, or that it is itself a correction. */
export function RecordState({ record }: { record: StockRecord }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const memberName = useMemberName();
  const { cancelledAt, cancelledBy, cancelReason, replacedBy, payload } = record;
  if (cancelledAt) {
    const facts = { who: memberName(cancelledBy ?? ''), when: format.dateTime(cancelledAt) };
    return (
      <Banner
        tone="warn"
        icon="arrow-undo-outline"
        title={t(replacedBy ? 'stock.history.correctedBy' : 'stock.history.cancelledBy', facts)}
        message={cancelReason ?? undefined}
      />
    );
  }
  if (!payload.replaces) return null;
  const reason = typeof payload.correctionReason === 'string' ? payload.correctionReason : '';
  return <Banner icon="create-outline" title={t('stock.history.corrects')} message={reason} />;
}
