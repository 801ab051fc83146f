import {
  headingsByField,
  planImport,
  readProductList,
  requireLayout,
  RuleError,
  type ImportOptions,
  type ImportResult,
  type Membership,
  type SheetRows,
} from '@cashier/core';
import { fileTypeFromBuffer } from 'file-type';
import { v7 as orderedId } from 'uuid';
import { readBooks } from '../books/read-books';
import type { Services } from '../http/services';
import { finishImport } from './apply';
import { loadCatalog } from './known-catalog';
import { readTextSheet } from './read-text';
import { readWorkbook } from './read-workbook';
import { claimImport, stageImport } from './stage';
import { givingWay } from './stepwise';

export interface ImportRequest extends ImportOptions {
  file: Buffer;
  apply: boolean;
  /** For the stock history. */
  reason: string;
}

async function readList({ file, columns = {}, decimalMark }: ImportRequest, currency: string) {
  const type = await fileTypeFromBuffer(file).catch(() => undefined);
  const isWorkbook = type !== undefined && /^(xls[xm]|xlt[xm]|zip)$/.test(type.ext);
  if (type && /^(cfb|ods|pdf|docx|xml|png|jpg)$/.test(type.ext))
    throw new RuleError('unreadable_sheet', 'file');
  const sheets: SheetRows[] = isWorkbook
    ? await readWorkbook(file)
    : [await readTextSheet(file, columns)];
  const layout = requireLayout(sheets, columns);
  const reading = { currency, decimalMark, isDelimited: !isWorkbook };
  return {
    layout,
    list: await givingWay(readProductList(sheets[layout.sheet] ?? [], layout, reading)),
  };
}

/** In a function of its own, so that the file's rows are freed before the long part begins. */
async function prepareImport(
  services: Services,
  { business, member }: Membership,
  request: ImportRequest,
  signal: AbortSignal,
): Promise<ImportResult> {
  const { database } = services;
  const { layout, list } = await readList(request, business.currency);
  const claim = {
    businessId: business.id,
    id: orderedId(),
    memberId: member.id,
    reason: request.reason,
  };
  await finishImport(services, business.id, signal);
  // Before the catalogue is read, so that two imports at once cannot both add the same product.
  if (request.apply) await claimImport(database, claim);
  const catalog = await readBooks(database, business.id, (db) => loadCatalog(db, business.id));
  // Random ids would each land on another page of every index, and all those must be written.
  const { changes, outcome } = await givingWay(planImport(list, catalog, orderedId));
  if (request.apply) await stageImport(database, claim, changes);
  return {
    columns: headingsByField(layout),
    headings: layout.headings.filter(Boolean),
    ...outcome,
  };
}

export async function importProducts(
  services: Services,
  membership: Membership,
  request: ImportRequest,
  signal: AbortSignal,
): Promise<ImportResult> {
  const result = await prepareImport(services, membership, request, signal);
  if (request.apply) await finishImport(services, membership.business.id, signal);
  return result;
}
