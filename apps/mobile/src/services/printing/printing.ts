import type { Html } from './html';

export const A4_MARGIN_MM = 15;

/** Without a width the paper is A4; with one it is a receipt roll. */
export interface Paper {
  paperWidthMm?: number;
  /** How long the receipt is. A browser measures that itself. */
  paperHeightMm?: number;
}

/**
 * `shared`: no printer took the page, and it was offered as a PDF instead. `unknown`: the system's
 * dialog has the page, and does not say what becomes of it.
 */
export type PrintOutcome = 'printed' | 'cancelled' | 'shared' | 'unknown';

export interface Printing {
  printHtml(page: Html, paper?: Paper & { fileName?: string }): Promise<PrintOutcome>;
  shareHtmlAsPdf(page: Html, fileName: string, paper?: Paper): Promise<void>;
  /** Only iOS lets an app remember a printer; elsewhere the print dialog asks each time. */
  canChoosePrinter: boolean;
  choosePrinter(): Promise<void>;
}
