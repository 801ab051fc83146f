import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inCategoryOrder, swapWithNext } from '@/services/catalog/categories';
import { shopWithPhone } from './support/shop';

test('categories with equal places are moved, and a deleted one stays so when renamed', async () => {
  const { owner, phone } = await shopWithPhone();
  const [a, b, c] = ['A', 'B', 'C'].map((name) => ({ id: randomUUID(), name }));
  for (const category of [a, b, c]) await owner.apply('category.save', category);
  await phone.sync();
  const inOrder = () => inCategoryOrder(phone.records.categories.list());

  for (const moved of swapWithNext(inOrder(), 1)) await phone.app.submit('category.save', moved);
  await phone.app.submit('category.save', { ...a!, archived: true });
  expect(inOrder()).toMatchObject([c, b]);
  await phone.sync();
  await owner.apply('category.save', { ...a, name: 'D' });
  await phone.sync();
  expect(inOrder()).toMatchObject([c, b]);
});
