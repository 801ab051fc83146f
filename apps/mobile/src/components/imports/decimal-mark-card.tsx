import type { DecimalMark } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RadioList } from '@/components/ui';

interface DecimalMarkCardProps {
  /** The cell that reads both ways, while no answer has been given. */
  question: string | undefined;
  value: DecimalMark | undefined;
  onChange(mark: DecimalMark): void;
}

export function DecimalMarkCard({ question, value, onChange }: DecimalMarkCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t('imports.mark.title');
  return (
    <Card title={title} subtitle={question}>
      <RadioList<DecimalMark | undefined>
        label={title}
        value={value}
        options={[
          { value: ',', label: t('imports.mark.comma'), note: t('imports.mark.commaNote') },
          { value: '.', label: t('imports.mark.dot'), note: t('imports.mark.dotNote') },
        ]}
        onChange={(mark) => mark && onChange(mark)}
      />
    </Card>
  );
}
