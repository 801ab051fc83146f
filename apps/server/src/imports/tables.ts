/** A business has one import at a time. */
export interface ImportRow {
  businessId: string;
  id: string;
  memberId: string;
  /** Of its counts, in the stock history. */
  reason: string;
  /** Null until every slice is stored. From then on the import is bound to be applied. */
  sliceCount: number | null;
}

export interface ImportTables {
  imports: ImportRow;
  /** What is still to be applied: core's `RowChanges` for a few rows each, as JSON. */
  importSlices: { businessId: string; position: number; changes: string };
}
