import { bucketDays, itemAmount, type ItemTerm, type Report } from '@cashier/core';
import type { ReactElement } from 'react';
import { bucketName } from '@/components/reports/period-name';
import { ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { TracedList } from './traced-list';

interface TracedDaysProps {
  term: ItemTerm;
  report: Report;
  refetch: () => Promise<unknown>;
}

/** A figure of too many sales to take in, as its days, weeks or months, which each open theirs. */
export function TracedDays({ term, report, refetch }: TracedDaysProps): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const items = bucketDays(report.days)
    .buckets.filter(({ sales, cogs }) => sales !== 0 || cogs !== 0)
    .map((bucket) => ({ ...bucket, id: bucket.from }))
    .reverse();
  return (
    <TracedList
      term={term}
      period={report}
      amount={report[term]}
      records={{ items, error: null, isPending: false, refetch }}
      partOf={(bucket) => itemAmount(bucket, term)}
      renderRow={({ from, to }, part) => (
        <ListRow
          chevron
          title={bucketName({ from, to }, format)}
          value={part}
          onPress={() =>
            navigation.push('Figure', { figure: { of: 'sales', term }, period: { from, to } })
          }
        />
      )}
    />
  );
}
