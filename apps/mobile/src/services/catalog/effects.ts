import {
  checkRecipes,
  NO_MONEY,
  NO_QUANTITY,
  RuleError,
  savedBundleFields,
  savedProductFields,
  shownCosts,
  type Product,
} from '@cashier/core';
import { averageFields } from '../stock/effects';
import { editTimes, retakeSales, revalued } from './corrections';
import { costSourcesOver } from './lookups';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';

function checkRecipeOf(saved: Product, draft: Draft): void {
  const withRecipes = draft.all('products').filter(({ recipe }) => recipe.length > 0);
  checkRecipes(
    [saved, ...withRecipes].map(({ id }) => id),
    (id) => (id === saved.id ? saved : draft.get('products', id)),
  );
}

/** Works out again each `avgCost` that follows the catalogue and not a moving average. */
export function deriveAverageCosts(draft: Draft): void {
  const shownCostOf = shownCosts(costSourcesOver((id) => draft.get('products', id)));
  for (const product of draft.all('products')) {
    const average = shownCostOf(product.id);
    if (average === (product.exactAvgCost ?? product.avgCost)) continue;
    draft.put('products', { ...product, ...averageFields(average) });
  }
}

export const catalogEffects: Effects<'category.save' | 'product.save' | 'bundle.save'> = {
  'category.save'({ payload: { id, name, sortOrder, archived }, businessId }, { draft }) {
    const current = draft.get('categories', id);
    const order = sortOrder ?? current?.sortOrder ?? 0;
    draft.put('categories', {
      id,
      businessId,
      name,
      sortOrder: order,
      archived: archived ?? current?.archived ?? false,
    });
  },

  'product.save'({ payload, businessId, createdAt }, { draft }) {
    const current = draft.get('products', payload.id);
    const costs = { purchaseCost: NO_MONEY, extraCostPerUnit: NO_MONEY };
    const fields = savedProductFields(current && { ...costs, ...current }, payload);
    const saved: Product = {
      hasMoves: false,
      hasReceived: false,
      wasSold: false,
      lastCount: null,
      ...current,
      ...fields,
      id: payload.id,
      businessId,
      updatedAt: createdAt,
      stockQty: fields.trackStock && current ? current.stockQty : NO_QUANTITY,
    };
    if (payload.recipe?.length) checkRecipeOf(saved, draft);
    const { costsFrom } = payload;
    saved.costsEditedAt = editTimes(current, saved, costsFrom ?? createdAt);
    draft.put('products', current ? revalued(draft, current, saved, costsFrom) : saved);
    const changesTakes = (payload.recipe ?? payload.trackStock) !== undefined;
    if (current && costsFrom && changesTakes) retakeSales(draft, current, costsFrom);
  },

  'bundle.save'({ payload, businessId, createdAt }, { draft }) {
    const current = draft.get('bundles', payload.id);
    const fields = savedBundleFields(current, payload);
    const unknown = fields.items.findIndex(({ productId }) => !draft.get('products', productId));
    if (unknown >= 0) throw new RuleError('unknown_product', `items.${unknown}.productId`);
    const { id, costsFrom } = payload;
    const saved = { wasSold: false, ...fields, id, businessId };
    const costsEditedAt = editTimes(current, saved, costsFrom ?? createdAt);
    draft.put('bundles', { ...saved, costsEditedAt });
    if (current && costsFrom) retakeSales(draft, current, costsFrom);
  },
};
