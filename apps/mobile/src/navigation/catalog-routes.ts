import { BatchScreen } from '@/screens/detail/batch-screen';
import { BundleFormScreen } from '@/screens/detail/bundle-form-screen';
import { BundlesScreen } from '@/screens/detail/bundles-screen';
import { CategoriesScreen } from '@/screens/detail/categories-screen';
import { ProductDetailScreen } from '@/screens/detail/product-detail-screen';
import { ProductFormScreen } from '@/screens/detail/product-form-screen';
import { StockCountScreen } from '@/screens/detail/stock-count-screen';
import { StockHistoryScreen } from '@/screens/detail/stock-history-screen';
import { StockInScreen } from '@/screens/detail/stock-in-screen';
import { StockScreen } from '@/screens/detail/stock-screen';
import type { ShownMove } from '@/services/catalog/stock-history';
import type { RouteTable } from './types';

type MoveParams = { productId: string; corrected?: ShownMove };

export type CatalogParams = {
  ProductDetail: { productId: string };
  ProductForm: { productId?: string; barcode?: string } | undefined;
  Categories: undefined;
  Stock: undefined;
  StockIn: Partial<MoveParams> | undefined;
  StockCount: MoveParams;
  Batch: MoveParams;
  StockHistory: { productId: string };
  Bundles: undefined;
  BundleForm: { bundleId?: string } | undefined;
};

export const catalogRoutes: RouteTable<CatalogParams> = {
  ProductDetail: { screen: ProductDetailScreen },
  ProductForm: { screen: ProductFormScreen, permission: 'editCatalog' },
  Categories: { screen: CategoriesScreen, permission: 'editCatalog' },
  Stock: { screen: StockScreen },
  StockIn: { screen: StockInScreen, permission: 'moveStock' },
  StockCount: { screen: StockCountScreen, permission: 'moveStock' },
  Batch: { screen: BatchScreen, permission: 'moveStock' },
  StockHistory: { screen: StockHistoryScreen, permission: 'seeBooks' },
  Bundles: { screen: BundlesScreen },
  BundleForm: { screen: BundleFormScreen, permission: 'editCatalog' },
};
