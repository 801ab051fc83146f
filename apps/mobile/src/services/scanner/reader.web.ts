import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's reader at our own copy of its WebAssembly, in place of a CDN's. */
export async function prepareBarcodeReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
}

const OVERRIDES = { locateFile: (): string => Asset.fromModule(readerWasm).uri };
