import type { ListedPosting, Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryAbout } from '@/components/money/use-entry-about';
import { ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useOpenTab } from '@/navigation/hooks';

export function PostingRow({
  posting,
  part,
}: {
  posting: ListedPosting;
  part: Money;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openTab = useOpenTab();
  const about = useEntryAbout();
  const { kind, recordId, at } = posting;
  const period = { from: recordId, to: recordId };
  const openDay = (): void => openTab('Reports', { period: { kind: 'custom', period } });
  const { title, note, open } =
    kind === 'day' ? { title: t('reports.posting.day'), note: '', open: openDay } : about(posting);
  return (
    <ListRow
      chevron={Boolean(open)}
      title={title}
      subtitle={[format.date(format.dayOf(at)), note].filter(Boolean).join(' · ')}
      value={format.money(part)}
      onPress={open}
    />
  );
}
