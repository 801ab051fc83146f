import type { Category } from '@cashier/core';

/** Without those that were deleted, whose products count as having none. */
export function inCategoryOrder(categories: readonly Category[]): Category[] {
  return categories
    .filter(({ archived }) => !archived)
    .sort((a, b) => a.sortOrder - b.sortOrder || a.name.localeCompare(b.name));
}

/** The saves that swap the category at `index` with the next. Equal places are numbered anew. */
export function swapWithNext(
  inOrder: readonly Category[],
  index: number,
): Pick<Category, 'id' | 'name' | 'sortOrder'>[] {
  const pair = inOrder.slice(index, index + 2).reverse();
  return [...inOrder.slice(0, index), ...pair, ...inOrder.slice(index + 2)].flatMap(
    ({ id, name, sortOrder }, position) =>
      sortOrder === position + 1 ? [] : { id, name, sortOrder: position + 1 },
  );
}
