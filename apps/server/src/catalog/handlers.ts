import type { Handlers } from '../changes/push-context';
import { saveBundle } from './save-bundle';
import { saveCategory } from './save-category';
import { saveProducts } from './save-product';

export const catalogHandlers = {
  'category.save': { applyOne: saveCategory },
  'product.save': { applyRun: saveProducts },
  'bundle.save': { applyOne: saveBundle },
} satisfies Handlers;
