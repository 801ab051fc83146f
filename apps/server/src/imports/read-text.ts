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
const HEAD_BYTES = 64 * 1024;
/** A sale that arrives meanwhile waits for one piece. */
const PIECE_BYTES = 2048;
/** Room for a spreadsheet's empty rows, which count towards no limit. */
const MOST_LINES = LIMITS.importRows * 3;

const AS_PEOPLE_SAVE: Options = {
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const HEAD_ONLY: Options = { to: HEADER_SEARCH_ROWS + 1, skip_records_with_error: true };

async function* inPieces(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
    await setImmediate();
  }
}

/**
 * The parser makes an error of each row that is not as wide as its first, even where it lets that
 * pass, and a title would so triple its work. Hence an empty first row of the likely `width`.
 */
async function readRows(
  text: Buffer,
  delimiter: string,
  width: number,
  options?: Options,
): Promise<string[][]> {
  const bytes = Buffer.concat([Buffer.from(`${delimiter.repeat(width - 1)}\n`), text]);
  const rows: string[][] = [];
  try {
    for await (const row of Readable.from(inPieces(bytes)).pipe(
      parse({ ...AS_PEOPLE_SAVE, delimiter, from: 2, ...options }),
    )) {
      rows.push(row);
      if (rows.length > MOST_LINES && row.some(Boolean))
        throw new RuleError('too_many_rows', 'file');
      if (rows.length > MOST_LINES) rows.pop();
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new RuleError('unclosed_quote', 'file', { row: String(error.records) });
  }
  return rows;
}

/** A CSV or TSV file, cut at whichever separator gives the likeliest headings. */
export async function readTextSheet(file: Buffer, chosen: ChosenColumns): Promise<string[][]> {
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new RuleError('unreadable_sheet', 'file');
  const bytes = Buffer.from(text);
  const head = bytes.subarray(0, HEAD_BYTES);
  const starts: string[][][] = [];
  for (const separator of SEPARATORS) starts.push(await readRows(head, separator, 1, HEAD_ONLY));
  const layout = likeliestLayout(starts, chosen);
  return readRows(bytes, SEPARATORS[layout?.sheet ?? 0] ?? ',', layout?.headings.length ?? 1);
}
