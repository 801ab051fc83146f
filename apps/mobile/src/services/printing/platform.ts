import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync, selectPrinterAsync, type PrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { usePrinter } from '@/stores/printer';
import type { Html } from './html';
import { A4_MARGIN_MM, type Paper, type Printing, type PrintOutcome } from './printing';

const POINTS_PER_MM = 72 / 25.4;
const A4_MM = { width: 210, height: 297 };
// iOS reports a dialog that the user closed as a failure.
const CANCELLED = ['ERR_PRINT_INCOMPLETE', 'ERR_PICKER_CANCELED'];

const wasCancelled = (error: unknown): boolean =>
  CANCELLED.includes((error as { code?: string }).code ?? '');

function pageSize({
  paperWidthMm,
  paperHeightMm,
}: Paper): Pick<PrintOptions, 'width' | 'height' | 'margins'> {
  // iOS takes margins from here, and Android from the page's own style.
  const margin = paperWidthMm ? 0 : A4_MARGIN_MM * POINTS_PER_MM;
  return {
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    width: Math.round((paperWidthMm ?? A4_MM.width) * POINTS_PER_MM),
    height: Math.round((paperHeightMm ?? A4_MM.height) * POINTS_PER_MM),
  };
}

async function pdfOf(page: Html, paper: Paper): Promise<string> {
  // Left out, Android's zoom follows the system's font size, and the receipt outgrows its paper.
  const { uri } = await printToFileAsync({ html: page.source, textZoom: 100, ...pageSize(paper) });
  return uri;
}

async function print(page: Html, paper: Paper): Promise<PrintOutcome> {
  if (Platform.OS === 'android') {
    // Given HTML, Android lays it out again for the dialog's paper. A PDF keeps the roll's width.
    await printAsync({ uri: await pdfOf(page, paper) });
    return 'unknown';
  }
  const printerUrl = paper.paperWidthMm ? usePrinter.getState().printer?.url : undefined;
  await printAsync({ html: page.source, printerUrl, ...pageSize(paper) });
  return 'printed';
}

const shareHtmlAsPdf: Printing['shareHtmlAsPdf'] = async (page, fileName, paper = {}) => {
  const uri = await pdfOf(page, paper);
  const name = fileName.replace(/\.pdf$/, '').replace(/[^\w-]+/g, '-');
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export const printing: Printing = {
  shareHtmlAsPdf,

  async printHtml(page, paper = {}) {
    try {
      return await print(page, paper);
    } catch (error) {
      if (wasCancelled(error)) return 'cancelled';
      await shareHtmlAsPdf(page, paper.fileName ?? 'print', paper);
      return 'shared';
    }
  },

  canChoosePrinter: Platform.OS === 'ios',

  async choosePrinter() {
    try {
      usePrinter.setState({ printer: await selectPrinterAsync() });
    } catch (error) {
      if (!wasCancelled(error)) throw error;
    }
  },
};
