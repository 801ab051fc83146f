import { RuleError } from '../input/problems';
import { IMPORT_FIELDS, type ChosenColumns, type ImportField } from './schemas';

/** A workbook's numbers come as numbers. All else is text, and an empty cell is ''. */
export type SheetCell = string | number;
export type SheetRows = readonly (readonly SheetCell[])[];

/** A title or instructions may stand above the headings. */
export const HEADER_SEARCH_ROWS = 50;

/** For each field, the likeliest heading first. */
const HEADINGS: Record<ImportField, RegExp[]> = {
  name: [
    /^(nama (barang|produk|item|menu|obat|layanan|jasa)|(items?|products?) name|name|nama)$/,
    /^(barang|produk|items?|products?|menu|obat|layanan|jasa|title)$/,
    /^(description|deskripsi|uraian)( barang| produk)?$/,
  ],
  variant: [/^(nama )?(varian|variasi)$|^(variant|variation)( name)?$|^option 1 value$/],
  price: [
    /^(harga jual|hrg jual|h jual|jual|(selling|sale|sell|retail|basic|default) price)$/,
    /^(harga|hrg|price)$/,
    /^(harga|hrg) (jual|ecer(an)?|satuan)\b|^unit price$/,
  ],
  purchaseCost: [
    /^((harga|hrg|h) (beli|modal|pokok|dasar|kulak(an)?)|modal|beli|hpp|kulakan)$/,
    /^((purchase|unit|buying) )?cost( (price|amount|per item))?$|^(purchase|buying|buy) price$/,
    /^harga (beli|modal|pokok)\b/,
  ],
  stockQty: [
    /^((sisa|jumlah|jml) )?sto(c?k)( (awal|akhir|sekarang|saat ini|barang|qty|on hand))?$|^(in|opening|current) stock$/,
    /^(qty|quantity|jumlah|jml|kuantitas|on hand|persediaan)$/,
  ],
  unit: [/^(satuan|sat|unit|uom)( barang)?$/],
  category: [/^(kategori|category)( barang| produk| name)?$/, /^(kelompok|golongan|jenis|group)$/],
  sku: [/^(sku|kode( (barang|produk|item|sku|obat))?|((item|product) )?code|plu)$/],
  barcode: [/^(kode )?(bar ?code|barkode)$|^(ean|upc|gtin|kode batang)$/],
  lowStockAt: [
    /^(low stock( at| alert)?|stock alert|min(imum)? sto(c?k)|stok (min(imum|imal)?|menipis))$/,
  ],
  trackStock: [/^(track (stock|inventory)|(lacak|pantau|kelola) stok)$/],
  sellable: [/^(available for sale|for sale|sellable|dijual)$/],
  id: [/^id$/],
};

const FURTHER_VARIANT = /^option [23] value$/;

/** `Harga Jual (Rp)`, `harga_jual_edit` and `HargaJual` are all `harga jual`. */
function headingKey(cell: SheetCell | undefined): string {
  return String(cell ?? '')
    .slice(0, 200)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]|_edit\s*$|\brp\b/g, ' ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export interface Layout {
  /** Which of the sheets, and which of its rows has the headings, from 0. */
  sheet: number;
  headerRow: number;
  headings: string[];
  columns: Partial<Record<ImportField, number>>;
  /** A second and third option, such as the colour beside the size. */
  furtherVariants: number[];
}

function layoutAt(
  sheet: number,
  headerRow: number,
  cells: readonly SheetCell[],
  chosen: ChosenColumns,
): Layout {
  const headings = cells.map((cell) => String(cell).replace(/\s+/g, ' ').trim());
  const keys = headings.map(headingKey);
  const columns: Layout['columns'] = {};
  for (const field of IMPORT_FIELDS) {
    const wanted = chosen[field]?.trim().toLowerCase();
    const index = wanted ? headings.findIndex((each) => each.toLowerCase() === wanted) : -1;
    if (index >= 0) columns[field] = index;
  }
  for (const field of IMPORT_FIELDS.filter((each) => chosen[each] === undefined)) {
    const taken = Object.values(columns);
    const found = HEADINGS[field].map((pattern) =>
      keys.findIndex((key, index) => !taken.includes(index) && pattern.test(key)),
    );
    const index = found.find((each) => each >= 0);
    if (index !== undefined) columns[field] = index;
  }
  const furtherVariants = keys.flatMap((key, index) => (FURTHER_VARIANT.test(key) ? [index] : []));
  return { sheet, headerRow, headings, columns, furtherVariants };
}

const isUsable = ({ columns }: Layout): boolean =>
  columns.name !== undefined && columns.price !== undefined;

/** Known headings count most, then any that are words. */
function likeliness(layout: Layout): number {
  const words = layout.headings.filter((heading) => /\p{L}/u.test(heading)).length;
  return Number(isUsable(layout)) * 1e6 + Object.keys(layout.columns).length * 1e3 + words;
}

/** The row most like a product list's headings, in any of the sheets. A tie goes to the longer sheet. */
export function likeliestLayout(
  sheets: readonly SheetRows[],
  chosen: ChosenColumns,
): Layout | undefined {
  const lengthOf = ({ sheet }: Layout): number => sheets[sheet]?.length ?? 0;
  return sheets
    .flatMap((rows, sheet) =>
      rows.slice(0, HEADER_SEARCH_ROWS).map((cells, row) => layoutAt(sheet, row, cells, chosen)),
    )
    .filter(({ headings }) => headings.some(Boolean))
    .sort((a, b) => likeliness(b) - likeliness(a) || lengthOf(b) - lengthOf(a))[0];
}

export function headingsByField({
  columns,
  headings,
}: Layout): Partial<Record<ImportField, string>> {
  return Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [field, headings[index]]),
  );
}

export function requireLayout(sheets: readonly SheetRows[], chosen: ChosenColumns): Layout {
  const layout = likeliestLayout(sheets, chosen);
  if (!layout) throw new RuleError('empty_sheet', 'file');
  const lacksChosen = IMPORT_FIELDS.some((field) => chosen[field] && !(field in layout.columns));
  if (isUsable(layout) && !lacksChosen) return layout;
  throw new RuleError('columns_not_found', 'columns', {
    headings: JSON.stringify(layout.headings.filter(Boolean)),
    columns: JSON.stringify(headingsByField(layout)),
  });
}
