import type { Handlers } from '../changes/push-context';
import { saveBundle } from './save-bundle';
import { saveCategory } from './save-category';
import { saveProduct } from './save-product';

export const catalogHandlers = {
  'category.save': { applyOne: saveCategory },
  'product.save': { applyOne: saveProduct },
  'bundle.save': { applyOne: saveBundle },
} satisfies Handlers;
