import { toMajorUnits, toMoney, type Cell, type Money } from '@cashier/core';
import { stringify, type Options } from 'csv-stringify/sync';

/** A bigint is an amount: it is written in major units, and its minus is not taken for a formula. */
export type CsvRow = (string | number | bigint)[];

export function amounts(...values: Money[]): bigint[] {
  return values.map(BigInt);
}

export function csvRowOf(cells: readonly Cell[]): CsvRow {
  return cells.map(({ kind, value }) => (kind === 'money' ? BigInt(value) : (value ?? '')));
}

// A spreadsheet set to Indonesian splits at semicolons, so one can start a cell too.
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@＝＋－＠])/g;

function asOneCell(text: string): string {
  if (!/[\r\n;]/.test(text)) return text;
  return text.replace(/[\r\n]+/g, ' ').replace(FORMULA_AFTER_SEMICOLON, ";'");
}

/** The file in pieces, one for each page of rows. It opens with a mark that says it is UTF-8. */
export async function* csvFile(
  currency: string,
  header: readonly string[],
  pages: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>,
): AsyncGenerator<string> {
  const options: Options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      string: asOneCell,
      bigint: (amount) => toMajorUnits(toMoney(amount), currency),
    },
  };
  yield stringify([header], { ...options, bom: true });
  for await (const rows of pages) yield stringify(rows, options);
}
