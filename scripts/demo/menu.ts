// The demo café's catalogue, in rupiah.

export type Parts = Record<string, number>;

export interface MenuItem {
  name: string;
  category?: string;
  price?: number;
  unit?: string;
  /** What it usually costs to buy, for an item that is bought in. */
  cost?: number;
  /** The quantity that it is bought or baked in. */
  pack?: number;
  extraCost?: number;
  recipe?: Parts;
  bundle?: Parts;
  tiers?: { minQty: number; unitPrice: number }[];
  barcode?: string;
  /** What can be added to it. These are not sold by themselves. */
  addOns?: string[];
  /** How often it is ordered, against the others. */
  appeal?: number;
}

const ingredient = (name: string, unit: string, cost: number, pack: number): MenuItem => {
  return { name, unit, cost, pack, category: 'Bahan' };
};

function dish(category: string, extraCost: number) {
  return (name: string, price: number, appeal: number, recipe: Parts): MenuItem => {
    return { name, category, price, appeal, recipe, extraCost };
  };
}
const coffee = dish('Kopi', 1_200);
const drink = dish('Non-Kopi', 1_200);
const meal = dish('Makanan', 1_000);

/** An item comes after those that it is made of. One with a recipe and a pack is made ahead. */
export const MENU: MenuItem[] = [
  ingredient('Biji Kopi', 'kg', 210_000, 1),
  ingredient('Susu Segar', 'l', 19_000, 12),
  ingredient('Gula Aren', 'kg', 38_000, 1),
  ingredient('Daun Teh', 'kg', 120_000, 0.25),
  ingredient('Bubuk Cokelat', 'kg', 140_000, 0.5),
  ingredient('Beras', 'kg', 15_000, 5),
  ingredient('Telur', 'pcs', 2_000, 30),
  ingredient('Ayam Fillet', 'kg', 52_000, 1),
  ingredient('Pisang', 'kg', 18_000, 2),
  ingredient('Tepung Terigu', 'kg', 13_000, 5),
  ingredient('Mentega', 'kg', 95_000, 1),
  { name: 'Espresso Shot', category: 'Bahan', recipe: { 'Biji Kopi': 0.018 } },
  { name: 'Tambah Shot', price: 6_000, recipe: { 'Espresso Shot': 1 } },
  { name: 'Tambah Gula Aren', price: 2_000, recipe: { 'Gula Aren': 0.015 } },

  coffee('Es Kopi Susu Aren', 22_000, 26, {
    'Espresso Shot': 1,
    'Susu Segar': 0.15,
    'Gula Aren': 0.02,
  }),
  coffee('Americano', 18_000, 11, { 'Espresso Shot': 1 }),
  {
    ...coffee('Cappuccino', 25_000, 10, { 'Espresso Shot': 1, 'Susu Segar': 0.18 }),
    addOns: ['Tambah Shot', 'Tambah Gula Aren'],
  },
  coffee('Kopi Tubruk', 12_000, 7, { 'Biji Kopi': 0.014, 'Gula Aren': 0.01 }),
  drink('Es Teh Manis', 8_000, 13, { 'Daun Teh': 0.005, 'Gula Aren': 0.02 }),
  drink('Cokelat Panas', 23_000, 6, { 'Bubuk Cokelat': 0.03, 'Susu Segar': 0.2 }),
  meal('Nasi Goreng Ayam', 30_000, 9, { Beras: 0.15, Telur: 1, 'Ayam Fillet': 0.12 }),
  meal('Pisang Goreng', 15_000, 8, { Pisang: 0.2, 'Tepung Terigu': 0.05 }),
  {
    ...meal('Roti Mentega', 12_000, 9, { 'Tepung Terigu': 0.08, Mentega: 0.02, Telur: 0.5 }),
    pack: 12,
    tiers: [{ minQty: 6, unitPrice: 10_000 }],
  },

  {
    name: 'Air Mineral',
    category: 'Kemasan',
    price: 6_000,
    cost: 2_800,
    pack: 24,
    appeal: 6,
    barcode: '2000000000015',
  },
  {
    ...{ name: 'Keripik Singkong', category: 'Kemasan', price: 10_000, cost: 6_000, pack: 20 },
    ...{ appeal: 4, barcode: '2000000000022', tiers: [{ minQty: 5, unitPrice: 9_000 }] },
  },

  {
    name: 'Paket Sarapan',
    price: 30_000,
    appeal: 6,
    bundle: { 'Es Kopi Susu Aren': 1, 'Roti Mentega': 1 },
  },
  {
    name: 'Paket Makan Siang',
    price: 35_000,
    appeal: 5,
    bundle: { 'Nasi Goreng Ayam': 1, 'Es Teh Manis': 1 },
  },
];

/** Whatever is not named here comes from the wholesaler. Without `termDays` it is paid in cash. */
export const SUPPLIERS: { name: string; termDays?: number; sells?: string[] }[] = [
  { name: 'Sangrai Gayo', termDays: 14, sells: ['Biji Kopi', 'Daun Teh', 'Bubuk Cokelat'] },
  { name: 'Pasar Pagi', sells: ['Telur', 'Ayam Fillet', 'Pisang', 'Gula Aren'] },
  { name: 'Grosir Makmur', termDays: 7 },
];
