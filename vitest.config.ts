import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

// The app's screens run under Jest (`*.test.tsx`); everything else runs here.
const TESTS = ['{packages,apps}/*/src/**/*.test.ts', 'integration/**/*.test.ts'];
/** These replace modules or globals, so each needs a process of its own. */
const MOCKING = [
  'apps/mobile/src/**/*.test.ts',
  'apps/server/src/backup/kept-copies.test.ts',
  'integration/phone/**/*.test.ts',
  'integration/sync/simulation/*.test.ts',
];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    // The default leaves one core idle, which on a small machine is half of it.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      { extends: true, test: { name: 'apart', include: MOCKING } },
      {
        extends: true,
        // Loading the server takes longer than most of these files' tests.
        test: {
          name: 'shared',
          include: TESTS,
          exclude: [...defaultExclude, ...MOCKING],
          isolate: false,
        },
      },
    ],
  },
});
