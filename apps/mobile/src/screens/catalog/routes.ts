import type { RouteTable } from '@/navigation/types';
import { BundleFormScreen } from './bundle-form-screen';
import { BundlesScreen } from './bundles-screen';
import { CategoriesScreen } from './categories-screen';
import type { CatalogParams } from './params';
import { ProductDetailScreen } from './product-detail-screen';
import { ProductFormScreen } from './product-form-screen';

export const catalogRoutes: RouteTable<CatalogParams> = {
  ProductDetail: { screen: ProductDetailScreen },
  ProductForm: { screen: ProductFormScreen, permission: 'editCatalog' },
  Categories: { screen: CategoriesScreen, permission: 'editCatalog' },
  Bundles: { screen: BundlesScreen },
  BundleForm: { screen: BundleFormScreen, permission: 'editCatalog' },
};
