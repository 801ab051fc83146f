import type { Html } from './html';
import type { Paper, Printing } from './printing';

const FRAME_ID = 'print-frame';
const MM_PER_PIXEL = 25.4 / 96;

// On the web expo-print prints the app itself, so the page is printed from a frame of its own.
async function printInFrame(page: Html, { paperWidthMm }: Paper): Promise<void> {
  // The last frame stays until now, since some browsers return from `print` with it still in use.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = `position:fixed;top:0;visibility:hidden;border:0;height:0;width:${paperWidthMm ?? 210}mm`;
  frame.srcdoc = page.source;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const { contentDocument, contentWindow } = frame;
  if (!contentDocument || !contentWindow) throw new Error('The page to print did not open.');
  await contentDocument.fonts.ready;
  if (paperWidthMm) {
    const heightMm = Math.ceil(contentDocument.documentElement.scrollHeight * MM_PER_PIXEL) + 2;
    const roll = contentDocument.createElement('style');
    roll.textContent = `@page { size: ${paperWidthMm}mm ${heightMm}mm; margin: 0 }`;
    contentDocument.body.append(roll);
  }
  contentWindow.print();
}

/** The browser's print dialog both prints and saves a PDF, which it names by the page's title. */
export const printing: Printing = {
  printHtml: (page, paper = {}) => printInFrame(page, paper).then(() => 'printed'),
  shareHtmlAsPdf: (page, _fileName, paper = {}) => printInFrame(page, paper),
  canChoosePrinter: false,
  choosePrinter: () => Promise.reject(new Error('A browser asks for the printer each time.')),
};
