import { itemKind, itsId, keepsMeaning, noRecord, noRecords } from '../changes/kind';
import { bundlePayload, categoryPayload, productPayload } from './payloads';

export const catalogKinds = {
  'category.save': itemKind(categoryPayload, {
    needs: 'editCatalog',
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
  'product.save': itemKind(productPayload, {
    needs: 'editCatalog',
    changes: itsId,
    refersTo: ({ categoryId, recipe = [], choices = [] }) => [
      categoryId,
      ...recipe.map((line) => line.ingredientId),
      ...choices.flatMap(({ productIds }) => productIds),
    ],
    undoes: noRecord,
    redefines: ({ unit, trackStock, recipe }) => (unit ?? trackStock ?? recipe) !== undefined,
    paid: false,
    posts: [],
  }),
  'bundle.save': itemKind(bundlePayload, {
    needs: 'editCatalog',
    changes: itsId,
    refersTo: ({ items = [] }) => items.map(({ productId }) => productId),
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
};
