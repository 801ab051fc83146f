export type CatalogParams = {
  ProductDetail: { productId: string };
  ProductForm: { productId?: string; barcode?: string } | undefined;
  Categories: undefined;
  Bundles: undefined;
  BundleForm: { bundleId?: string } | undefined;
};
