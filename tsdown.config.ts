import { defineConfig } from 'tsdown';

// The package is the server and core in one file. Libraries stay the root's `dependencies`.
export default defineConfig({
  entry: 'apps/server/src/main.ts',
  outDir: 'dist',
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  deps: { onlyBundle: [] },
});
