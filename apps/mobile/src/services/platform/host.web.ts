import { v4 } from 'uuid';
import type { Host } from '../ports';

const DOWNLOAD_START_MS = 60_000;

export const host: Host = {
  // Unlike `randomUUID`, this works on a shop's plain-HTTP address.
  newId: () => v4(),
  defaultServerAddress: window.location.origin,
  canSetServerAddress: false,
  async offerFile(name, mimeType, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => resolve(input.files?.[0]);
      input.click();
    }),
};
