import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, LoadingState } from '@/components/ui';
import type { ImportState } from '@/hooks/imports/use-import';
import { describeFailure } from '@/language/describe-error';
import { ColumnsCard } from './columns-card';
import { DecimalMarkCard } from './decimal-mark-card';
import { NotesCards } from './notes-card';
import { OutcomeCard, SampleCard } from './outcome-card';

/** What the file would do, or the question that it raises. */
export function ImportReview({
  isReading,
  preview,
  failure,
  choice,
  options,
  reread,
}: ImportState): ReactElement {
  const { t } = useTranslation();
  if (isReading) return <LoadingState />;
  const problem = failure && describeFailure(failure, t);
  const asksMark = failure?.code === 'decimal_mark_needed';
  const retry = failure?.field ? undefined : { label: t('common.retry'), onPress: () => reread() };
  return (
    <>
      {problem && !asksMark && <Banner tone="bad" message={problem} action={retry} />}
      {(asksMark || options.decimalMark) && (
        <DecimalMarkCard
          question={asksMark ? problem : undefined}
          value={options.decimalMark}
          onChange={(decimalMark) => reread({ decimalMark })}
        />
      )}
      {preview && (
        <>
          <OutcomeCard title={t('imports.preview')} outcome={preview} />
          <SampleCard sample={preview.sample} />
          <NotesCards notes={preview.notes} />
        </>
      )}
      {choice && (
        <ColumnsCard
          {...choice}
          onChange={(columns) => reread({ columns: { ...options.columns, ...columns } })}
        />
      )}
    </>
  );
}
