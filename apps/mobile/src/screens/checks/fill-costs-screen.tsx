import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CostList } from '@/components/checks/cost-list';
import { SaveCosts } from '@/components/checks/save-costs';
import { createTypedCosts } from '@/components/checks/typed-costs';
import { Screen } from '@/components/layout';
import { LoadingState, SearchField } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import type { DetailProps } from '@/navigation/types';

export function FillCostsScreen({ route }: DetailProps<'FillCosts'>): ReactElement {
  const { t } = useTranslation();
  const [typed] = useState(createTypedCosts);
  const [search, setSearch] = useState('');
  const [isSaving, setSaving] = useState(false);
  const [savedIds, setSavedIds] = useState<readonly string[]>([]);
  const hasTyped = useStore(typed.store, (all) => Object.keys(all).length > 0);
  useDiscardGuard(hasTyped && !isSaving, () => false);

  return (
    <Screen
      title={t('checks.costs.title')}
      subtitle={t('checks.costs.subtitle')}
      search={
        <SearchField placeholder={t('reports.items.search')} value={search} onChange={setSearch} />
      }
      footer={
        hasTyped && (
          <SaveCosts
            typed={typed}
            onSaving={setSaving}
            onSaved={(id) => setSavedIds((ids) => [...ids, id])}
          />
        )
      }
    >
      {/* The list would be sorted and drawn again for each product that is saved. */}
      {isSaving ? (
        <LoadingState />
      ) : (
        <CostList {...{ typed, search, savedIds }} firstItemId={route.params?.itemId} />
      )}
    </Screen>
  );
}
