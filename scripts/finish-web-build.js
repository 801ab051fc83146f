import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP } from './checkout.js';

const BUILD = path.join(APP, 'dist');
const COMPRESSIBLE = /^(_expo|assets).*\.(js|css|ttf|wasm)$/;

const { warnings } = await generateSW({
  globDirectory: BUILD,
  swDest: path.join(BUILD, 'service-worker.js'),
  globPatterns: ['index.html', '_expo/**/*.{js,css}', 'assets/**/*.{png,ttf,woff2}'],
  // React Navigation's header is never shown. Workbox's own list would pass over the fonts, which
  // lie in a folder named after node_modules.
  globIgnores: ['**/@react-navigation/**'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  // These names hold a hash, so the browser's own cache can supply what the page has just loaded.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  // The barcode reader is large, and only a till that uses the camera needs it.
  runtimeCaching: [
    {
      urlPattern: /\.wasm$/,
      handler: 'CacheFirst',
      options: { cacheName: 'barcode-reader', expiration: { maxEntries: 1 } },
    },
  ],
  // A new release takes over the stored files at once. An open page runs on until it is reloaded.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

/** The server sends these in place of the file, and they are smaller than it has time to make. */
const COMPRESSORS = {
  /** @param {Buffer} bytes */
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_LGWIN]: 24 } }),
  /** @param {Buffer} bytes */
  gz: (bytes) => promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
};

const files = readdirSync(BUILD, { recursive: true, encoding: 'utf8' })
  .filter((name) => COMPRESSIBLE.test(name))
  .map((name) => path.join(BUILD, name));
await Promise.all(
  files.flatMap((file) =>
    Object.entries(COMPRESSORS).map(async ([ending, compress]) =>
      writeFileSync(`${file}.${ending}`, await compress(readFileSync(file))),
    ),
  ),
);
