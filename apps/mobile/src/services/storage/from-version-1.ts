// What release 0.1.0 stored, and how each kind of value becomes version 2. The figures here are
// written out and no rule is imported, since a later change of a rule must not change these steps.

type Fields = Record<string, unknown>;
type Upgrade = (stored: Fields) => Fields;

/** The version rises all the same, so that 0.1.0 leaves alone what it would misread. */
export const unchanged: Upgrade = (stored) => stored;

/** Enough to show a cached row until the next pull brings the server's own. */
const ROWS = {
  businesses: (row) => ({
    ...row,
    taxIncluded: false,
    servicePct: 0,
    cashStep: 0,
    scaleLabel: '',
    useShifts: false,
    discountLimitPct: null,
    photoKey: null,
    address: '',
    phone: '',
    finalTaxPct: 0,
    finalTaxThreshold: 500_000_000,
  }),

  members: unchanged,

  categories: (row) => ({ ...row, archived: false }),

  products: (row) => ({
    ...row,
    openPrice: false,
    favourite: false,
    packs: [],
    choices: [],
    perQty: 1,
    wasSold: true,
  }),

  bundles: (row) => ({ ...row, wasSold: true }),

  sales: (row) => ({
    ...row,
    lines: (row.lines as Fields[]).map((line) => {
      return { ...line, unit: null, unitSize: null, parentId: null, note: null };
    }),
    servicePct: 0,
    service: 0,
    taxIncluded: false,
    rounding: 0,
    payments: [{ method: row.paymentMethod, amount: row.total, accountId: null, fee: 0 }],
    customerId: null,
    dueDate: null,
    refunds: [],
  }),

  expenses: ({ leftOut, ...row }) => ({
    ...row,
    amount: Number(row.amount) + Number(leftOut),
    leftOut: 0,
    covers: leftOut ? 'extra' : null,
    paidFrom: 'owner',
    dueDate: null,
    months: null,
    equipment: false,
    endedOn: null,
  }),

  attendance: (row) => ({ ...row, marked: row.clockIn === null }),
} satisfies Record<string, Upgrade>;

export const rowsFromVersion1 =
  (table: string) =>
  (rows: Fields[]): Fields[] =>
    rows.map(ROWS[table as keyof typeof ROWS]);

/** Without a cursor the next pull brings everything, with the new tables and fields. */
export const cacheHeadFromVersion1: Upgrade = (head) => ({ ...head, cursor: null });
