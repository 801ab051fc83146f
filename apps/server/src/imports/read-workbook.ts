import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { finished } from 'node:stream/promises';
import { LIMITS, RuleError, type SheetCell } from '@cashier/core';
import { fromBufferPromise } from 'yauzl';
import { Refusal } from '../http/refusal';

const READER_HEAP_MB = 1024;
const READER_TIMEOUT_MS = 120_000;

/** Prints each row as a line of JSON, after the number of its sheet. */
const SCRIPT = `
  const cellOf = (cell) =>
    typeof cell === 'number' ? cell : cell instanceof Date ? cell.toJSON() ?? '' : String(cell ?? '');
  require(process.argv[1])(process.stdin).then((sheets) =>
    sheets.forEach(({ data }, sheet) => {
      for (const row of data) process.stdout.write(JSON.stringify([sheet, row.map(cellOf)]) + '\\n');
    }));`;

/** A zip states its sizes, and the library fails an entry that unpacks to more than it stated. */
async function checkUnpackedSize(file: Buffer): Promise<void> {
  const zip = await fromBufferPromise(file);
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > LIMITS.importUnpackedBytes) throw new Refusal('import_too_large');
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

/** Parsing blocks its process for seconds, so it gets another, whose memory ends with it. */
async function readApart(file: Buffer): Promise<SheetCell[][][]> {
  const library = createRequire(import.meta.url).resolve('read-excel-file/node');
  const flags = [`--max-old-space-size=${READER_HEAP_MB}`, '--input-type=commonjs'];
  const reader = spawn(process.execPath, [...flags, '--eval', SCRIPT, library], {
    stdio: ['pipe', 'pipe', 'ignore'],
    timeout: READER_TIMEOUT_MS,
  });
  // If the process has died, its status says so.
  reader.stdin.on('error', () => undefined).end(file);
  const sheets = new Map<number, SheetCell[][]>();
  async function collect(): Promise<void> {
    for await (const line of createInterface({ input: reader.stdout })) {
      const [sheet, row] = JSON.parse(line) as [number, SheetCell[]];
      if (!sheets.get(sheet)?.push(row)) sheets.set(sheet, [row]);
    }
  }
  const [[status]] = await Promise.all([once(reader, 'close'), collect()]);
  if (status !== 0) throw new Error('The workbook was not read.');
  return [...sheets.values()];
}

export async function readWorkbook(file: Buffer): Promise<SheetCell[][][]> {
  try {
    await checkUnpackedSize(file);
    return await readApart(file);
  } catch (error) {
    throw error instanceof Refusal ? error : new RuleError('unreadable_sheet', 'file');
  }
}
