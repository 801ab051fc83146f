import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const WIDTH = 640;
const HEIGHT = 480;
const BAR_PIXELS = 4;

/** Writes a picture of an EAN-13 barcode as the video that Chromium's fake camera plays. */
export async function writeBarcodeVideo(file: string, code: string) {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer } });
  const { symbol } = await writeBarcode(code, { format: 'EAN13' });

  const brightness = Buffer.alloc(WIDTH * HEIGHT, 235);
  const left = (WIDTH - symbol.width * BAR_PIXELS) / 2;
  for (let y = 160; y < 320; y++) {
    for (let bar = 0; bar < symbol.width; bar++) {
      const start = y * WIDTH + left + bar * BAR_PIXELS;
      if (symbol.data[bar] === 0) brightness.fill(16, start, start + BAR_PIXELS);
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  writeFileSync(file, Buffer.concat([header, brightness, noColour]));
}
