import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import {
  HEADER_SEARCH_ROWS,
  likeliestLayout,
  LIMITS,
  RuleError,
  type ChosenColumns,
} from '@cashier/core';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse, type Options } from 'csv-parse';

const SEPARATORS = [',', ';', '\t', '|'];
const PIECE_BYTES = 16 * 1024;
/** Room for a spreadsheet's empty rows, which count towards no limit. */
const MOST_LINES = LIMITS.importRows * 3;

const AS_PEOPLE_SAVE: Options = {
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

async function* inPieces(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
    await setImmediate();
  }
}

async function readRows(bytes: Buffer, options: Options): Promise<string[][]> {
  const rows: string[][] = [];
  try {
    for await (const row of Readable.from(inPieces(bytes)).pipe(
      parse({ ...AS_PEOPLE_SAVE, ...options }),
    )) {
      rows.push(row);
      if (rows.length > MOST_LINES && row.some(Boolean))
        throw new RuleError('too_many_rows', 'file');
      if (rows.length > MOST_LINES) rows.pop();
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new RuleError('unclosed_quote', 'file', { row: String(Number(error.records) + 1) });
  }
  return rows;
}

/** A CSV or TSV file, cut at whichever separator gives the likeliest headings. */
export async function readTextSheet(file: Buffer, chosen: ChosenColumns): Promise<string[][]> {
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new RuleError('unreadable_sheet', 'file');
  const bytes = Buffer.from(text);
  const head = bytes.subarray(0, 4 * PIECE_BYTES);
  const starts = await Promise.all(
    SEPARATORS.map((delimiter) =>
      readRows(head, { delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true }),
    ),
  );
  return readRows(bytes, { delimiter: SEPARATORS[likeliestLayout(starts, chosen)?.sheet ?? 0] });
}
