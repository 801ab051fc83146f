import { mediaTypeOf, type ExportFile, type ExportQuery } from '@cashier/core';
import { host } from '@/services/platform/host';
import { api } from './session';

export async function downloadExport(file: ExportFile, query: ExportQuery): Promise<void> {
  const name = file.replace('.', `-${query.from}-${query.to}.`);
  await host.offerFile(name, mediaTypeOf(file), await api.exportFile(file, query));
}
