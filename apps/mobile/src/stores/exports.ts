import {
  mediaTypeOf,
  WORKBOOK_TYPE,
  type ExportFile,
  type ExportQuery,
  type Language,
} from '@cashier/core';
import { host } from '@/services/platform/host';
import { api } from './session';

export async function downloadExport(file: ExportFile, query: ExportQuery): Promise<void> {
  const name = file.replace('.', `-${query.from}-${query.to}.`);
  await host.offerFile(name, mediaTypeOf(file), await api.exportFile(file, query));
}

export async function downloadProducts(language: Language): Promise<void> {
  await host.offerFile('products.xlsx', WORKBOOK_TYPE, await api.exportProducts(language));
}
