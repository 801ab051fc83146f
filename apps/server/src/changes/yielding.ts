import { SINCE_THE_START, type ItemKind, type Payload } from '@cashier/core';
import type { Item, Push } from './push-context';
import { dropCheck } from '../checks/raise';
import { preparedIn } from '../db/prepared';

/** For a save that could make the record: the same, with all that the stand-in set undone. */
type Yields = { [Kind in ItemKind]?: (save: Payload<Kind>) => object | undefined };

const isWhole = ({ name, price }: { name?: string; price?: number }): boolean =>
  name !== undefined && price !== undefined;

const REAL_ITEM = { archived: false, costsFrom: SINCE_THE_START };

const YIELDS: Yields = {
  'product.save': (save) =>
    isWhole(save) ? { ...REAL_ITEM, trackStock: !save.recipe?.length, ...save } : undefined,
  'bundle.save': (save) => (isWhole(save) ? { ...REAL_ITEM, ...save } : undefined),
  'contact.save': (save) => (save.name ? { archived: false, ...save } : undefined),
  'account.save': (save) => (save.name ? { archived: false, ...save } : undefined),
};

const selectStandIns = preparedIn((db, ids: string[], { businessId }: { businessId: string }) =>
  db
    .selectFrom('standIns')
    .select('id')
    .where('businessId', '=', businessId)
    .where('id', 'in', ids),
);

/** The items, with each that brings the real record of a stand-in made to take its place whole. */
export async function overStandIns<Kind extends ItemKind>(
  { db, business }: Push,
  kind: Kind,
  items: Item<Kind>[],
): Promise<Item<Kind>[]> {
  const yieldTo = YIELDS[kind] as ((save: unknown) => Payload<Kind> | undefined) | undefined;
  if (!yieldTo) return items;
  const businessId = business.id;
  const idOf = ({ payload }: Item<Kind>): string => (payload as { id: string }).id;
  const saves = [...items];
  for (const { id } of await selectStandIns(db, items.map(idOf), { businessId })) {
    const real = items.find((item) => idOf(item) === id && yieldTo(item.payload));
    const payload = real && yieldTo(real.payload);
    if (!real || !payload) continue;
    saves[items.indexOf(real)] = { ...real, payload };
    await db
      .deleteFrom('standIns')
      .where((row) => row.and({ businessId, id }))
      .execute();
    // A cashier may add a customer, but not edit one.
    await db
      .deleteFrom('contacts')
      .where((row) => row.and({ businessId, id }))
      .execute();
    await dropCheck(db, businessId, { kind: 'standIn', key: id });
  }
  return saves;
}
