import { expect, test } from 'vitest';
import { barcodeEnding, matchesBarcode } from './barcodes';

test.each([
  ['041234567891', '0041234567891', true],
  ['0041234567891', ' 041234 567891', true],
  ['4006381333931', '04006381333931', true],
  ['4006381333931', '14006381333938', false],
  ['04252614', '042100005264', true],
  ['01234531', '0012300000451', true],
  ['01234543', '00012340000053', true],
  ['01234565', '012345000065', true],
  ['96385074', '00000096385074', true],
  ['abc-1', 'ABC-1', true],
  ['0123', '123', false],
  [null, '', false],
])('the barcode %s scanned as "%s" matches: %s', (saved, scanned, matches) => {
  expect(matchesBarcode(saved, scanned)).toBe(matches);
});

test.each([
  ['aqua 60089912345', '89912345'],
  ['500004006381333931', '4006381333931'],
  ['400638133393189912345', '89912345'],
  ['96385074', undefined],
  ['50000', undefined],
])('the text %s ends in the barcode %s', (text, code) => {
  expect(barcodeEnding(text, (each) => each === '89912345')).toBe(code);
});
