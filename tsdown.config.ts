import { defineConfig } from 'tsdown';

// The package is the server and core in one file. Libraries stay the root's `dependencies`.
export default defineConfig({
  entry: {
    main: 'apps/server/src/main.ts',
    'checkpoint-thread': 'apps/server/src/db/checkpoint-thread.js',
  },
  outDir: 'dist',
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  deps: { onlyBundle: [] },
});
