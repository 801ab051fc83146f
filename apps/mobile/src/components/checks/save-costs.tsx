import {
  addMoney,
  averageOf,
  checkIdOf,
  costedQty,
  marginAtCost,
  parseMoney,
  setPriceOf,
  SINCE_THE_START,
  type Charges,
  type Money,
  type Product,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, confirm, toast } from '@/components/ui';
import { useCostCheck, type CheckedCost } from '@/hooks/catalog/use-cost-check';
import { useFormat } from '@/hooks/language/use-format';
import { useAction } from '@/hooks/ui/use-action';
import { setMarks } from '@/stores/checks';
import { submit } from '@/stores/outbox';
import { useBusiness } from '@/stores/session';
import type { TypedCosts } from './typed-costs';

const ODD_COSTS_NAMED = 5;

interface Cost {
  product: Product;
  cost: Money;
}

/** A cost of nothing says that it is free. */
function saveCost({ product, cost }: Cost): Promise<void> {
  const { id } = product;
  if (cost === 0) return setMarks([checkIdOf('noCost', id)], 'free');
  return submit('product.save', {
    id,
    purchaseCost: cost,
    perQty: costedQty(product),
    costsFrom: SINCE_THE_START,
  });
}

/** One that is above its price has a question of its own. */
function toCheck({ product, cost }: Cost, charges: Charges): CheckedCost[] {
  if ((marginAtCost(product, cost, charges)?.profit ?? 0) < 0) return [];
  const { name, unit } = product;
  return [{ name, unit, cost: averageOf(cost, costedQty(product)), price: setPriceOf(product) }];
}

interface SaveCostsProps {
  typed: TypedCosts;
  onSaving: (isSaving: boolean) => void;
  onSaved: (productId: string) => void;
}

export function SaveCosts({ typed, onSaving, onSaved }: SaveCostsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const checkCosts = useCostCheck();
  const saving = useAction();
  const count = useStore(typed.store, (all) => Object.keys(all).length);

  function confirmOdd(costs: readonly Cost[]): Promise<boolean> | boolean {
    const lines = costs.flatMap(({ product, cost }) => {
      const margin = marginAtCost(product, cost, business);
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

  async function saveEach(costs: readonly Cost[]): Promise<void> {
    for (const cost of costs) {
      await saveCost(cost);
      typed.type(cost.product, '');
      onSaved(cost.product.id);
    }
  }

  async function save(): Promise<void> {
    const costs: Cost[] = [];
    for (const { product, text } of Object.values(typed.store.getState())) {
      const read = parseMoney(text, format.currency, format.language);
      if (!read.ok) {
        typed.inputs.get(product.id)?.focus();
        return toast(t('checks.costs.unreadable', { name: product.name }), 'bad');
      }
      costs.push({ product, cost: read.value });
    }
    if (
      !(await confirmOdd(costs)) ||
      !(await checkCosts(costs.flatMap((cost) => toCheck(cost, business))))
    )
      return;
    onSaving(true);
    await saveEach(costs).finally(() => onSaving(false));
    toast(t('checks.costs.saved', { count: costs.length }));
  }

  return (
    <Button
      label={t('checks.costs.save', { count })}
      busy={saving.busy}
      onPress={() => saving.run(save)}
    />
  );
}
