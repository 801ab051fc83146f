/** What each item sold in one day or one month. Both are cut in UTC, so no time zone changes them. */
export interface ItemBlockRow {
  businessId: string;
  span: 'day' | 'month';
  start: number;
  /** 64-bit floats: for each item its number, and then its `ITEM_AMOUNTS`. */
  sums: Uint8Array;
}

export interface ItemTotalTables {
  itemBlocks: ItemBlockRow;
  /** The ids that the blocks' numbers stand for, with spaces between. It only grows. */
  itemNumbers: { businessId: string; ids: string };
  /** A UTC day whose lines have changed since it was summed. Its month's block is out of date too. */
  openItemDays: {
    businessId: string;
    start: number;
    /** Set while nothing has changed but these costs. */
    corrections: string | null;
  };
}
