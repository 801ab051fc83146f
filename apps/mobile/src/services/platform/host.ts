import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Host } from '../ports';

export const host: Host = {
  newId: () => randomUUID(),
  defaultServerAddress: (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, ''),
  canSetServerAddress: true,
  async offerFile(name, mimeType, bytes) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  pickFile: async () => (await File.pickFileAsync()).result ?? undefined,
};
