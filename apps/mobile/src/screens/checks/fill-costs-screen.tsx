import {
  addMoney,
  checkIdOf,
  costedQty,
  marginAtCost,
  missingCosts,
  parseMoney,
  searchKey,
  SINCE_THE_START,
  type Money,
  type Parsed,
  type Product,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { CostRow } from '@/components/checks/cost-row';
import { Screen } from '@/components/layout';
import {
  Banner,
  Button,
  confirm,
  EmptyState,
  List,
  SearchField,
  Text,
  toast,
} from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useChecksOf, useIsFree } from '@/hooks/checks/use-checks';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import type { DetailProps } from '@/navigation/types';
import { setMarks } from '@/stores/checks';
import { submit } from '@/stores/outbox';
import { useBundles, useProducts } from '@/stores/records';

const ODD_COSTS_NAMED = 5;

export function FillCostsScreen({ route }: DetailProps<'FillCosts'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const mayEdit = useMayWrite('editCatalog');
  const isFree = useIsFree();
  const saving = useAction();
  const marking = useAction();
  const [search, setSearch] = useState('');
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [savedIds, setSavedIds] = useState<readonly string[]>([]);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const sold = useChecksOf('noCost');
  const all = missingCosts(
    { products: useProducts(), bundles: useBundles() },
    sold.items.map(({ facts }) => facts),
    route.params?.itemId,
  ).filter(({ product }) => !savedIds.includes(product.id));
  const wanted = searchKey(search);
  const rows = all.filter(({ product }) => searchKey(product.name).includes(wanted));

  const costOf = ({ id }: Product): Parsed<Money> | undefined =>
    texts[id]?.trim() ? parseMoney(texts[id], format.currency, format.language) : undefined;
  const typed = all.flatMap(({ product }) => {
    const cost = costOf(product);
    return cost ? [{ product, cost: cost.ok ? cost.value : undefined }] : [];
  });
  useDiscardGuard(typed.length > 0, () => false);

  function focusAfter(index: number): void {
    const next = rows.slice(index + 1).find(({ product }) => inputs.get(product.id));
    if (next) inputs.get(next.product.id)?.focus();
    else Keyboard.dismiss();
  }

  function confirmOddCosts(): Promise<boolean> | boolean {
    const lines = typed.flatMap(({ product, cost }) => {
      const margin = cost && marginAtCost(product, cost);
      if (!margin || margin.profit >= 0) return [];
      const price = format.money(addMoney(cost, margin.profit));
      return t('checks.costs.odd.line', { name: product.name, cost: format.money(cost), price });
    });
    if (lines.length === 0) return true;
    return confirm({
      tone: 'warn',
      title: t('checks.costs.odd.title', { count: lines.length }),
      message: lines.slice(0, ODD_COSTS_NAMED).join('\n'),
      confirmLabel: t('checks.costs.odd.confirm'),
      cancelLabel: t('checks.costs.odd.cancel'),
    });
  }

  async function save(): Promise<void> {
    const unreadable = typed.find(({ cost }) => cost === undefined)?.product;
    if (unreadable) {
      inputs.get(unreadable.id)?.focus();
      return toast(t('checks.costs.unreadable', { name: unreadable.name }), 'bad');
    }
    if (!(await confirmOddCosts())) return;
    for (const { product, cost } of typed) {
      if (cost)
        await submit('product.save', {
          id: product.id,
          purchaseCost: cost,
          perQty: costedQty(product),
          costsFrom: SINCE_THE_START,
        });
      else await setMarks([checkIdOf('noCost', product.id)], 'free');
      setSavedIds((ids) => [...ids, product.id]);
    }
    toast(t('checks.costs.saved', { count: typed.length }));
  }

  const saveButton = typed.length > 0 && (
    <Button
      label={t('checks.costs.save', { count: typed.length })}
      busy={saving.busy}
      onPress={() => saving.run(save)}
    />
  );
  const advice = mayEdit ? (
    <Text variant="small" tone="second">
      {t('checks.costs.advice')}
    </Text>
  ) : (
    <Banner message={t('checks.costs.askOwner')} />
  );
  return (
    <Screen
      title={t('checks.costs.title')}
      subtitle={t('checks.costs.subtitle')}
      search={
        <SearchField placeholder={t('reports.items.search')} value={search} onChange={setSearch} />
      }
      footer={saveButton}
    >
      <List
        hasInputs
        items={sold.isPending ? [] : rows}
        keyOf={({ product }) => product.id}
        header={rows.length > 0 && advice}
        renderItem={({ product, sales }, index) => (
          <CostRow
            {...{ product, sales, mayEdit }}
            text={texts[product.id] ?? ''}
            cost={costOf(product)}
            isFree={isFree(product.id)}
            inputRef={(input) => void inputs.set(product.id, input)}
            onChange={(text) => setTexts((others) => ({ ...others, [product.id]: text }))}
            onNext={() => focusAfter(index)}
            onFree={(free) =>
              marking.run(() => setMarks([checkIdOf('noCost', product.id)], free ? 'free' : null))
            }
          />
        )}
        empty={
          all.length > 0 ? (
            <EmptyState icon="search-outline" title={t('checks.costs.noMatch')} />
          ) : (
            <EmptyState icon="checkmark-done-outline" tone="good" title={t('checks.costs.none')} />
          )
        }
        loading={sold.isPending}
      />
    </Screen>
  );
}
