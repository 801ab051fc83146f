import type { ExportFile, Period } from '@cashier/core';
import { host } from '@/services/platform/host';
import { api } from './session';

export async function downloadExport(file: ExportFile, period: Period): Promise<void> {
  const name = file.replace('.', `-${period.from}-${period.to}.`);
  const mimeType = file.endsWith('.csv') ? 'text/csv' : 'text/plain';
  await host.offerFile(name, mimeType, await api.exportFile(file, period));
}
