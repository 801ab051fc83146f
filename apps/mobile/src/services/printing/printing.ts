import type { Html } from './html';

export const A4_MARGIN_MM = 15;

/** Without a width the paper is A4; with one it is a receipt roll. */
export interface Paper {
  paperWidthMm?: number;
  /** How long the receipt is. A browser measures that itself. */
  paperHeightMm?: number;
}

export interface Printing {
  /** Answers `shared` when no printer took the page, and it was offered as a PDF instead. */
  printHtml(page: Html, paper?: Paper & { fileName?: string }): Promise<'printed' | 'shared'>;
  shareHtmlAsPdf(page: Html, fileName: string, paper?: Paper): Promise<void>;
  /** Only iOS lets an app remember a printer; elsewhere the print dialog asks each time. */
  canChoosePrinter: boolean;
  choosePrinter(): Promise<void>;
}
