import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { periodName } from '@/components/reports/period-name';
import { StatementsSection } from '@/components/reports/statements-section';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';

/** The statements of a shop whose Reports are still one page. */
export function StatementsScreen({ route }: DetailProps<'Statements'>): ReactElement {
  const { t } = useTranslation();
  const { period } = route.params;
  return (
    <ScrollScreen
      title={t('reports.sections.statementsTitle')}
      subtitle={periodName(period, useFormat())}
      width="content"
    >
      <StatementsSection period={period} />
    </ScrollScreen>
  );
}
