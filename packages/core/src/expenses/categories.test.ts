import { expect, it } from 'vitest';
import {
  expenseCategoryKey,
  expenseCategoryName,
  overlapsExtraCosts,
  soundsLikeStock,
} from './categories';

it('files a ready category as one in any language, case or spacing', () => {
  const spellings = ['Listrik dan air', ' LISTRIK  DAN AIR', 'electricity and water'];
  expect(new Set(spellings.map(expenseCategoryKey)).size).toBe(1);
  expect(expenseCategoryName('SEWA', 'en')).toBe('Rent');
  expect(expenseCategoryName('rent', 'id')).toBe('Sewa');
});

it("keeps the shop's own category as typed, and apart from the ready ones", () => {
  expect(expenseCategoryName('Sewa Mesin', 'en')).toBe('Sewa Mesin');
  expect(expenseCategoryKey('Sewa Mesin')).toBe(expenseCategoryKey('sewa mesin'));
  expect(expenseCategoryKey('Sewa Mesin')).not.toBe(expenseCategoryKey('Sewa'));
});

it('knows what may be counted twice', () => {
  const categories = [
    'Gaji',
    'Packaging',
    'Upah harian',
    'Belanja stok',
    'Bahan Baku',
    'Stoking',
    'Sewa',
  ];
  expect(categories.filter(overlapsExtraCosts)).toEqual(['Gaji', 'Packaging', 'Upah harian']);
  expect(categories.filter(soundsLikeStock)).toEqual(['Belanja stok', 'Bahan Baku']);
});
