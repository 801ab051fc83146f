import type { ImportResult } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportReview } from '@/components/imports/import-review';
import { NotesCards } from '@/components/imports/notes-card';
import { OutcomeCard } from '@/components/imports/outcome-card';
import { ScrollScreen } from '@/components/layout';
import { Banner, Button, Card, EmptyState, ListRow, ProgressBanner } from '@/components/ui';
import { useImport } from '@/hooks/imports/use-import';
import { useLanguage } from '@/hooks/language/use-language';
import { useAction } from '@/hooks/ui/use-action';
import { useAppNavigation } from '@/navigation/hooks';
import { downloadProducts } from '@/stores/exports';

function Start({ onPick }: { onPick: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { run, busy } = useAction();
  return (
    <>
      <Card>
        <EmptyState
          compact
          icon="document-text-outline"
          title={t('imports.start.title')}
          message={t('imports.start.message')}
          action={{ label: t('imports.start.pick'), icon: 'folder-open-outline', onPress: onPick }}
        />
      </Card>
      <Card title={t('imports.edit.title')} subtitle={t('imports.edit.message')}>
        <Button
          variant="tinted"
          icon="download-outline"
          label={t('imports.edit.download')}
          busy={busy}
          onPress={() => run(() => downloadProducts(language))}
        />
      </Card>
    </>
  );
}

function Done({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <OutcomeCard title={t('imports.done.title')} outcome={result} />
      {result.withoutCost > 0 && (
        <Banner
          tone="warn"
          message={t('imports.done.withoutCost', { count: result.withoutCost })}
          action={{
            label: t('imports.done.fillCosts'),
            onPress: () => navigation.navigate('FillCosts'),
          }}
        />
      )}
      <NotesCards notes={result.notes} />
    </>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { run } = useAction();
  const storing = useAction();
  const state = useImport();
  const { file, preview, progress, result } = state;
  const count = preview ? preview.created + preview.updated : 0;
  const pick = (): void => run(state.pick);

  function body(): ReactElement {
    if (!file) return <Start onPick={pick} />;
    if (result) return <Done result={result} />;
    if (progress !== undefined) {
      return (
        <ProgressBanner
          title={t('imports.storing.title')}
          message={t('imports.storing.message')}
          progress={progress}
        />
      );
    }
    return (
      <>
        <Card flush>
          <ListRow
            icon="document-text-outline"
            title={file.name}
            subtitle={t('imports.another')}
            onPress={pick}
          />
        </Card>
        <ImportReview {...state} />
      </>
    );
  }

  const footer = result ? (
    <Button
      label={t('imports.done.sell')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Cashier' })}
    />
  ) : (
    count > 0 && (
      <Button
        label={t('imports.apply', { count })}
        busy={storing.busy}
        onPress={() => storing.run(state.apply)}
      />
    )
  );
  return (
    <ScrollScreen title={t('imports.title')} footer={footer}>
      {body()}
    </ScrollScreen>
  );
}
