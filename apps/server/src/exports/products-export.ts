import {
  compareText,
  COST_PLACES,
  currencyDigits,
  listedCostOf,
  type Business,
  type Cell,
  type ImportField,
  type KnownProduct,
  type Language,
  type Quantity,
} from '@cashier/core';
import type { Database } from '../db/database';
import { loadCatalog } from '../imports/known-catalog';
import type { Sheet, SheetRow } from './xlsx';

interface ProductColumn extends Record<Language, string> {
  width: number;
  cellOf(product: KnownProduct): Cell | null;
}

const PAGE_ROWS = 200;

const text = (value: string | null | undefined): Cell => ({ kind: 'text', value: value ?? '' });
const figure = (value: number): Cell => ({ kind: 'quantity', value: value as Quantity });
const flag = (value: boolean): Cell => text(value ? 'Y' : 'N');

/** The headings are ones that the import knows. */
function productColumns(
  currency: string,
  categories: ReadonlyMap<string, string>,
): Record<Exclude<ImportField, 'variant'>, ProductColumn> {
  const costPlaces = currencyDigits(currency) + COST_PLACES;
  const column = (en: string, id: string, width: number, cellOf: ProductColumn['cellOf']) => ({
    en,
    id,
    width,
    cellOf,
  });
  return {
    name: column('Name', 'Nama barang', 40, ({ name }) => text(name)),
    price: column('Price', 'Harga jual', 14, ({ price }) => ({ kind: 'money', value: price })),
    purchaseCost: column('Cost', 'Harga beli', 14, (product) =>
      product.purchaseCost === 0 || product.recipe.length > 0
        ? null
        : figure(Number(`${listedCostOf(product)}e-${costPlaces}`)),
    ),
    stockQty: column('Stock', 'Stok', 10, ({ trackStock, stockQty }) =>
      trackStock && stockQty >= 0 ? figure(stockQty) : null,
    ),
    unit: column('Unit', 'Satuan', 10, ({ unit }) => text(unit)),
    category: column('Category', 'Kategori', 20, ({ categoryId }) =>
      text(categories.get(categoryId ?? '')),
    ),
    sku: column('SKU', 'SKU', 14, ({ sku }) => text(sku)),
    barcode: column('Barcode', 'Barcode', 16, ({ barcode }) => text(barcode)),
    lowStockAt: column('Low stock', 'Stok minimum', 14, ({ lowStockAt }) => figure(lowStockAt)),
    trackStock: column('Track stock', 'Lacak stok', 12, ({ trackStock }) => flag(trackStock)),
    sellable: column('For sale', 'Dijual', 10, ({ sellable }) => flag(sellable)),
    id: column('ID', 'ID', 38, ({ id }) => text(id)),
  };
}

/** The catalogue as the import reads it. The id finds a product whose name has been changed. */
export async function* productSheets(
  database: Database,
  business: Business,
  language: Language,
): AsyncGenerator<Sheet> {
  const { products, categories } = await database.read((db) => loadCatalog(db, business.id));
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  const columns = Object.values(productColumns(business.currency, names));
  const listed = products
    .filter(({ archived }) => !archived)
    .sort((a, b) => compareText(a.name, b.name));
  function* pages(): Generator<SheetRow[]> {
    for (let start = 0; start < listed.length; start += PAGE_ROWS) {
      yield listed
        .slice(start, start + PAGE_ROWS)
        .map((product) => ({ cells: columns.map(({ cellOf }) => cellOf(product)) }));
    }
  }
  yield {
    name: language === 'id' ? 'Produk' : 'Products',
    head: [{ cells: columns.map((column) => text(column[language])), isBold: true }],
    widths: columns.map(({ width }) => width),
    pages: pages(),
  };
}
