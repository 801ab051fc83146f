import { makeupOf, RuleError, type Version } from '@cashier/core';
import { keepPastPrices, type PriceEdit } from '../checks/past-prices';
import { findsById } from '../db/find-by-id';
import { bulkInsert, preparedIn } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import type { LedgerPass } from '../ledger/pass';
import type { ItemRow, ItemType } from './tables';

const findItems = findsById('items');

const writeItems = insertOrReplace(
  'items',
  ['id'],
  ['name', 'fields', 'costedFrom', 'updatedAt', 'changeSeq'],
);

const deleteVersions = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db.deleteFrom('itemVersions').where('businessId', '=', p.businessId).where('itemId', 'in', ids),
);
const insertVersions = bulkInsert('itemVersions');

/** The items of a run of saves, read together before it and written together after it. */
export class ItemEdits {
  private readonly rows = new Map<string, ItemRow>();
  private readonly versions = new Map<string, readonly Version[]>();
  private readonly priceEdits: PriceEdit[] = [];

  private constructor(
    private readonly pass: LedgerPass,
    private readonly stored: ReadonlyMap<string, ItemRow>,
  ) {}

  /** Until `save` has ended, only the pass's catalogue has what it puts. */
  static async of(
    pass: LedgerPass,
    ids: readonly string[],
    save: (edits: ItemEdits) => Promise<void>,
  ): Promise<void> {
    const rows = await findItems(pass.db, pass.businessId, ids);
    const edits = new ItemEdits(pass, new Map(rows.map((row) => [row.id, row])));
    await pass.catalog.load(edits.stored.keys());
    await save(edits);
    await edits.write();
  }

  /** The item that a save changes, or undefined for a new one. */
  current(kind: ItemType, id: string): ItemRow | undefined {
    const item = this.rows.get(id) ?? this.stored.get(id);
    if (item && item.kind !== kind) throw new RuleError('id_taken', 'id');
    return item;
  }

  /** With `versions`, those replace all that the item had. */
  put(row: ItemRow, versions?: readonly Version[]): void {
    const { id, kind, updatedAt, fields: after } = row;
    const before = this.current(kind, id)?.fields;
    if (before) this.priceEdits.push({ itemId: id, editedAt: updatedAt, before, after });
    this.rows.set(id, row);
    if (versions) this.versions.set(id, versions);
  }

  private async write(): Promise<void> {
    const { db, businessId } = this.pass;
    const revised = [...this.versions.keys()].filter((id) => this.stored.has(id));
    const versionRows = [...this.versions].flatMap(([itemId, versions]) =>
      versions.map(({ createdAt, arrival, makeup }) => {
        return { businessId, itemId, createdAt, arrival, makeup: JSON.stringify(makeupOf(makeup)) };
      }),
    );
    await deleteVersions(db, revised, { businessId });
    await insertVersions(db, versionRows);
    await keepPastPrices(this.pass.change, this.priceEdits);
    await writeItems(db, [...this.rows.values()]);
  }
}
