import { ProductFormScreen } from '@/screens/detail/product-form-screen';
import { StockScreen } from '@/screens/detail/stock-screen';
import { StockInScreen } from '@/screens/detail/stock-in-screen';
import { StockHistoryScreen } from '@/screens/detail/stock-history-screen';
import { BundlesScreen } from '@/screens/detail/bundles-screen';
import { BundleFormScreen } from '@/screens/detail/bundle-form-screen';
import type { RouteTable } from './types';

export type CatalogParams = {
  ProductForm: { productId?: string; barcode?: string } | undefined;
  Stock: undefined;
  StockIn: { productId?: string } | undefined;
  StockHistory: { productId: string };
  Bundles: undefined;
  BundleForm: { bundleId?: string } | undefined;
};

export const catalogRoutes: RouteTable<CatalogParams> = {
  ProductForm: { screen: ProductFormScreen, permission: 'editCatalog' },
  Stock: { screen: StockScreen },
  StockIn: { screen: StockInScreen, permission: 'moveStock' },
  StockHistory: { screen: StockHistoryScreen, permission: 'seeBooks' },
  Bundles: { screen: BundlesScreen },
  BundleForm: { screen: BundleFormScreen, permission: 'editCatalog' },
};
