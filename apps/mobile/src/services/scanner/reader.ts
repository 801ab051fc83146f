/** A phone's camera has its own barcode reader. */
export async function prepareBarcodeReader(): Promise<void> {}
