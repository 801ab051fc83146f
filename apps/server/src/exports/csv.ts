import { toMajorUnits, type Money } from '@cashier/core';
import { stringify, type Options } from 'csv-stringify/sync';

/** Marks an amount, so that it is written as a number even when it starts with a minus. */
export interface AmountCell {
  amount: Money;
}

export type CsvRow = (string | number | AmountCell)[];

export function amounts(...values: Money[]): AmountCell[] {
  return values.map((amount) => ({ amount }));
}

// A spreadsheet set to Indonesian splits at semicolons, so one can start a cell too.
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@＝＋－＠])/g;

/** The file in pieces, one for each page of rows. It opens with a mark that says it is UTF-8. */
export async function* csvFile(
  currency: string,
  header: readonly string[],
  pages: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>,
): AsyncGenerator<string> {
  const options: Options = {
    record_delimiter: 'windows',
    cast: {
      string: (text) => ({
        value: text.replace(/[\r\n]+/g, ' ').replace(FORMULA_AFTER_SEMICOLON, ";'"),
        escape_formulas: true,
      }),
      object: ({ amount }) => toMajorUnits(amount as Money, currency),
    },
  };
  yield stringify([header], { ...options, bom: true });
  for await (const rows of pages) yield stringify(rows, options);
}
