import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { currencyDigits, toMajorUnits, type Cell } from '@cashier/core';
import type { CellValue, Worksheet } from 'exceljs';

export interface SheetRow {
  cells: (Cell | null)[];
  isBold?: boolean;
}

export interface Sheet {
  name: string;
  /** The rows at the top, which stay in sight. */
  head: SheetRow[];
  /** In characters. */
  widths: number[];
  pages: AsyncIterable<SheetRow[]> | Iterable<SheetRow[]>;
}

/** A spreadsheet holds 1,048,576 rows, so a longer list goes on in another sheet. */
const ROWS_IN_A_SHEET = 1_000_000;
/** A sale that arrives meanwhile waits for no more than these. */
const ROWS_AT_A_TIME = 50;

/** Loading it holds the process for a good part of a second, which only a server need spend. */
export const loadWorkbookLibrary = () => import('exceljs');

function valueOf(cell: Cell | null, currency: string): CellValue {
  if (!cell || cell.value === null || cell.value === '') return null;
  if (cell.kind === 'money') return Number(toMajorUnits(cell.value, currency));
  return cell.kind === 'date' ? new Date(cell.value) : cell.value;
}

/** Text is always written as text, so none of it can become a formula. */
async function writeSheets(
  output: PassThrough,
  currency: string,
  sheets: AsyncIterable<Sheet>,
): Promise<void> {
  const { default: excel } = await loadWorkbookLibrary();
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  const decimals = '0'.repeat(currencyDigits(currency));
  const moneyFormat = `#,##0${decimals && '.'}${decimals}`;
  // The library remembers a style by its object, so each is made once.
  const styles = [false, true].map((bold) => {
    const styleOf = (numFmt?: string) => ({ numFmt, font: { name: 'Calibri', size: 11, bold } });
    return { money: styleOf(moneyFormat), date: styleOf('yyyy-mm-dd'), other: styleOf() };
  });

  function write(sheet: Worksheet, { cells, isBold = false }: SheetRow): void {
    const row = sheet.addRow([]);
    cells.forEach((cell, index) => {
      const value = valueOf(cell, currency);
      if (value === null) return;
      const kind = cell?.kind === 'money' || cell?.kind === 'date' ? cell.kind : 'other';
      Object.assign(row.getCell(index + 1), { value, style: styles[Number(isBold)]?.[kind] });
    });
    row.commit();
  }

  function begin({ name, head, widths }: Sheet, part: number): Worksheet {
    const views = [{ state: 'frozen' as const, ySplit: head.length }];
    const sheet = workbook.addWorksheet(part > 1 ? `${name} ${part}` : name, { views });
    sheet.columns = widths.map((width) => ({ width }));
    for (const row of head) write(sheet, row);
    return sheet;
  }

  const hasLeft = new AbortController();
  output.on('close', () => hasLeft.abort());
  for await (const described of sheets) {
    let sheet = begin(described, 1);
    let written = 0;
    for await (const rows of described.pages) {
      for (const row of rows) {
        if (written > 0 && written % ROWS_IN_A_SHEET === 0) {
          sheet.commit();
          sheet = begin(described, written / ROWS_IN_A_SHEET + 1);
        }
        write(sheet, row);
        if (++written % ROWS_AT_A_TIME === 0) await setImmediate();
      }
      await setImmediate(undefined, hasLeft);
      if (output.writableNeedDrain) await once(output, 'drain', hasLeft);
    }
    sheet.commit();
  }
  await workbook.commit();
}

/** A workbook of any length, written as fast as it is read. */
export function workbookFile(currency: string, sheets: AsyncIterable<Sheet>): Readable {
  const output = new PassThrough();
  writeSheets(output, currency, sheets).catch((error: Error) => output.destroy(error));
  return output;
}
