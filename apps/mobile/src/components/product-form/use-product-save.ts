import {
  COST_FIELDS,
  doubtAboutProductPast,
  NO_MONEY,
  previewOf,
  setPriceOf,
  valueAt,
  withItsQuantity,
  type Average,
  type Product,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePastQuestion } from '@/components/catalog/past-question';
import { confirm } from '@/components/ui';
import { useCostCheck } from '@/hooks/catalog/use-cost-check';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { productPatch, type ProductValues } from '@/services/catalog/edits';
import { stockOf } from '@/services/stock/history';
import { attachPhoto, newId, submit } from '@/stores/outbox';
import { records } from '@/stores/records';
import { useBusiness } from '@/stores/session';
import { catalogCostOf, makeupOfDraft } from './draft';
import { saveFreeMark } from './free-service';
import { saveOptions } from './save-options';
import { useUnitChange } from './use-unit-change';

/** Asks what a save must ask, and then makes it. It answers false if the user went back. */
type Save = (values: ProductValues) => Promise<boolean>;

/** `opened` is what the form began with. The element is the dialog of a question, while open. */
export function useProductSave(
  id: string,
  saved: Product | undefined,
  opened: ProductValues | undefined,
): [ReactElement | undefined, Save] {
  const { t } = useTranslation();
  const { type } = useBusiness();
  const costText = useCostText();
  const checkCosts = useCostCheck();
  const readingsIn = useUnitChange(saved);
  const [dialog, askAboutPast] = usePastQuestion();

  const costOf = (values: ProductValues | undefined): Average =>
    (values && previewOf(() => catalogCostOf(id, makeupOfDraft(values), records.products.get))) ??
    NO_MONEY;

  function mayRenameUnit(unit: string | undefined): Promise<boolean> | true {
    const message = unit && readingsIn(unit);
    if (!message) return true;
    const title = t('catalog.unitChange.ask', { old: saved?.unit });
    return confirm({ tone: 'warn', title, message, confirmLabel: t('catalog.unitChange.confirm') });
  }

  async function save(values: ProductValues): Promise<boolean> {
    const patch = productPatch(opened, values);
    const { unit } = values;
    if (!(await mayRenameUnit(patch.unit))) return false;

    const [before, cost] = [costOf(opened), costOf(values)];
    const average = saved?.trackStock && saved.hasReceived ? stockOf(saved).average : undefined;
    const isRecosted = cost !== before && COST_FIELDS.some((field) => field in patch);
    const doubt = saved && doubtAboutProductPast(saved, patch);
    const price = setPriceOf(values);
    const packs = (patch.packs ?? []).flatMap((pack) =>
      pack.price
        ? {
            name: pack.name,
            unit: pack.name,
            price: pack.price,
            cost: valueAt(average ?? cost, pack.unitSize),
          }
        : [],
    );
    // The question about the past shows the old cost beside the new, so it is not asked twice.
    const usual = doubt ? undefined : average || before;
    const own = isRecosted ? { cost, usual } : 'price' in patch && { cost: average ?? cost };
    if (!(await checkCosts([...(own ? [{ ...own, unit, price }] : []), ...packs]))) return false;

    const change = { before: costText.short(before, unit), after: costText.short(cost, unit) };
    const past = doubt
      ? await askAboutPast({
          ...doubt,
          change: isRecosted ? t('catalog.past.change', change) : undefined,
        })
      : {};
    if (!past) return false;

    await saveOptions(opened, values);
    if (Object.keys(patch).length > 0) {
      await submit('product.save', {
        id,
        ...patch,
        ...(past.costsFrom && { ...past, ...withItsQuantity(patch, makeupOfDraft(values)) }),
        ...(saved && patch.unit && { unitWasWrong: true }),
      });
    }
    await saveFreeMark(id, type, opened, values);
    if (values.trackStock && values.openingQty && !saved?.hasMoves) {
      const count = { countedQty: values.openingQty, reason: t('stock.moves.opening') };
      await submit('stock.adjust', { id: newId(), productId: id, ...count });
    }
    if (values.photo) await attachPhoto({ type: 'product', id }, values.photo);
    return true;
  }

  return [dialog, save];
}
