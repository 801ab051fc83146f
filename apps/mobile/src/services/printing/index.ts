import { printing } from './platform';

export { html, type Html } from './html';
export const { printHtml, shareHtmlAsPdf, canChoosePrinter, choosePrinter } = printing;
