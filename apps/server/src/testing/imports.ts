import type { ImportResult, Product } from '@cashier/core';
import { bodyOf, type Client, type Reply } from './client';

export function importForm(
  file: string | Uint8Array,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([typeof file === 'string' ? file : new Uint8Array(file)]), 'list');
  return form;
}

export function sendList(
  client: Client,
  file: string | Uint8Array,
  fields: Record<string, string> = { apply: 'true' },
): Promise<Reply> {
  return client.request('POST', '/imports/products', importForm(file, fields));
}

export async function imported(...request: Parameters<typeof sendList>): Promise<ImportResult> {
  return bodyOf(await sendList(...request));
}

/** By name, then price. */
export async function productsOf(client: Client): Promise<Product[]> {
  const { products } = await client.pull();
  return products.sort((a, b) => a.name.localeCompare(b.name) || a.price - b.price);
}

/** A grocery's list as Excel saves it in Indonesia, with a cost on two rows of three. */
export function groceryList(rows: number, markup = 1.25): string {
  const rupiah = (amount: number): string => `Rp ${Math.round(amount).toLocaleString('id')}`;
  const lines = Array.from({ length: rows }, (_, index) => {
    const cost = 1000 + (index % 400) * 100;
    const about = [`B${index}`, `Barang ${index}`, 8_990_000_000_000 + index, `Rak ${index % 30}`];
    return [...about, index % 3 ? rupiah(cost) : '', rupiah(cost * markup), 1 + (index % 50)].join(
      ';',
    );
  });
  return [
    'Daftar barang',
    '',
    'Kode;Nama Barang;Barcode;Kategori;Harga Beli;Harga Jual;Stok',
    ...lines,
  ].join('\r\n');
}
