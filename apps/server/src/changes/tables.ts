export interface ChangeTables {
  acceptedItems: { businessId: string; id: string };
  /** A random number for each change, which tells this history from the one before a restore. */
  changeMarks: { businessId: string; changeSeq: number; mark: number };
}
