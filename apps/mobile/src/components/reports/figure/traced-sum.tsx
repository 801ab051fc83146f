import { figureFor, signedAmount, SUM_PARTS, type SumFigure } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenFigure } from '@/components/reports/use-open-figure';
import { ListRow } from '@/components/ui';
import { useReport } from '@/hooks/reports/use-report';
import { TracedList } from './traced-list';
import type { TracedProps } from './traced-props';

export function TracedSum({
  figure: { term },
  period,
  amount,
}: TracedProps<SumFigure>): ReactElement {
  const { t } = useTranslation();
  const openFigure = useOpenFigure(period);
  const { fetched, error, refetch } = useReport(period);
  const items = fetched
    ? SUM_PARTS[term].map((id) => ({ id, part: signedAmount(fetched.report, id) }))
    : [];
  return (
    <TracedList
      term={term}
      period={period}
      amount={amount}
      records={{ items, error: fetched ? null : error, isPending: !fetched && !error, refetch }}
      partOf={({ part }) => part}
      renderRow={({ id }, part) => (
        <ListRow
          chevron
          title={t(`reports.names.${id}`)}
          value={part}
          onPress={() => openFigure(figureFor(id))}
        />
      )}
    />
  );
}
