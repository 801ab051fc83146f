import { printing } from './platform';

export { html, type Html, type HtmlValue } from './html';
export const { printHtml, shareHtmlAsPdf, canChoosePrinter, choosePrinter } = printing;
