export type Sign = 1 | -1;

/** Rows that are added up by a key, exactly at any size. */
export class Summed<Fields, Amount extends string> {
  private readonly byKey = new Map<string, { fields: Fields; sums: Record<Amount, bigint> }>();

  constructor(private readonly amounts: readonly Amount[]) {}

  add(key: string, fields: Fields, amounts: Record<Amount, number | bigint>, sign: Sign): void {
    let row = this.byKey.get(key);
    if (!row) this.byKey.set(key, (row = { fields, sums: {} as Record<Amount, bigint> }));
    for (const name of this.amounts) {
      const amount = BigInt(amounts[name]);
      row.sums[name] = (row.sums[name] ?? 0n) + (sign > 0 ? amount : -amount);
    }
  }

  /** Those that are not all zero. */
  rows(): (Fields & Record<Amount, bigint>)[] {
    return this.rowsWhere((sums) => this.amounts.some((name) => sums[name] !== 0n));
  }

  allRows(): (Fields & Record<Amount, bigint>)[] {
    return this.rowsWhere(() => true);
  }

  private rowsWhere(isWanted: (sums: Record<Amount, bigint>) => boolean) {
    return [...this.byKey.values()]
      .filter(({ sums }) => isWanted(sums))
      .map(({ fields, sums }) => Object.assign({}, fields, sums));
  }
}
