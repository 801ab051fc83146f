import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync, selectPrinterAsync, type PrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { usePrinter } from '@/stores/printer';
import { A4_MARGIN_MM, type Paper, type Printing } from './printing';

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

const shareHtmlAsPdf: Printing['shareHtmlAsPdf'] = async (page, fileName, paper = {}) => {
  const { uri } = await printToFileAsync({ html: page.source, ...pageSize(paper) });
  const name = fileName.replace(/\.pdf$/, '').replace(/[^\w-]+/g, '-');
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export const printing: Printing = {
  shareHtmlAsPdf,

  async printHtml(page, paper = {}) {
    const printerUrl = paper.paperWidthMm ? usePrinter.getState().printer?.url : undefined;
    try {
      await printAsync({ html: page.source, printerUrl, ...pageSize(paper) });
    } catch (error) {
      if (wasCancelled(error)) return 'printed';
      await shareHtmlAsPdf(page, paper.fileName ?? 'print', paper);
      return 'shared';
    }
    return 'printed';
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
