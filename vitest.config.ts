import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// The app's screens run under Jest (`*.test.tsx`); everything else runs here.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{packages,apps}/*/src/**/*.test.ts', 'integration/**/*.test.ts'],
    // The default leaves one core idle, which on a small machine is half of it.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
