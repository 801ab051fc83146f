import { IMPORT_FIELDS, type ChosenColumns, type ImportField } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, RadioList, Sheet } from '@/components/ui';
import type { ColumnChoice } from '@/hooks/imports/use-import';

const NEEDED: readonly ImportField[] = ['name', 'price'];
const OFFERED = IMPORT_FIELDS.filter((field) => field !== 'id');

interface ColumnsCardProps extends ColumnChoice {
  onChange(columns: ChosenColumns): void;
}

export function ColumnsCard({ headings, columns, onChange }: ColumnsCardProps): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<ImportField>();
  const [showsAll, setShowsAll] = useState(false);
  const shown = OFFERED.filter((field) => showsAll || columns[field] || NEEDED.includes(field));

  function choose(field: ImportField, heading: string | null): void {
    // A column holds one thing, so the field that had it lets go.
    const taken = OFFERED.filter((other) => heading && columns[other] === heading);
    setAsked(undefined);
    onChange({ ...Object.fromEntries(taken.map((other) => [other, null])), [field]: heading });
  }

  return (
    <Card flush title={t('imports.columns.title')} subtitle={t('imports.columns.hint')}>
      {shown.map((field) => (
        <ListRow
          key={field}
          chevron
          title={t(`imports.fields.${field}`)}
          subtitle={
            columns[field] ??
            t(NEEDED.includes(field) ? 'imports.columns.needed' : 'imports.columns.none')
          }
          onPress={() => setAsked(field)}
        />
      ))}
      {shown.length < OFFERED.length && (
        <Button
          variant="plain"
          label={t('imports.columns.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {asked && (
        <Sheet visible title={t(`imports.fields.${asked}`)} onClose={() => setAsked(undefined)}>
          <RadioList<string | null>
            label={t('imports.columns.title')}
            value={columns[asked] ?? null}
            options={[
              ...[...new Set(headings)].map((heading) => ({ value: heading, label: heading })),
              ...(NEEDED.includes(asked)
                ? []
                : [{ value: null, label: t('imports.columns.none') }]),
            ]}
            onChange={(heading) => choose(asked, heading)}
          />
        </Sheet>
      )}
    </Card>
  );
}
