export interface ChangeTables {
  acceptedItems: { businessId: string; id: string; changeSeq: number | null };
  /** The sealed copies of one push, as JSON, for a device whose reply was lost. */
  recentCopies: {
    businessId: string;
    changeSeq: number;
    expiresAt: number;
    copies: string;
  };
  /** The copies that devices have handed to a restored server. */
  returnedCopies: {
    businessId: string;
    id: string;
    /** The record that the item changes. */
    key: string;
    order: number;
    changeSeq: number;
    expiresAt: number;
    /** Null once it is applied. Until then, as JSON, the records whose arrival may let it in. */
    waitsFor: string | null;
    seal: string;
  };
  /** The records that were made up for a paid sale, and have not yet yielded to the real one. */
  standIns: { businessId: string; id: string };
  /** A random number for each change, which tells this history from the one before a restore. */
  changeMarks: { businessId: string; changeSeq: number; mark: number };
}
