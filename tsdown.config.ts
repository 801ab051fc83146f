import { defineConfig } from 'tsdown';

// The package is the server and core in one file. Libraries stay the root's `dependencies`.
export default defineConfig({
  entry: {
    main: 'apps/server/src/main.ts',
    'thread-main': 'apps/server/src/db/thread-main.js',
  },
  outDir: 'dist',
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  deps: { onlyBundle: [] },
});
