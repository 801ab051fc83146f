import { RuleError } from '../input/problems';
import { currencyDigits, currencySymbol } from '../numbers/currency';
import { toMajorUnits } from '../numbers/number-format';
import { GROUPED_NUMBER, parseMoney, PLAIN_NUMBER, readsTwoWays } from '../numbers/number-input';
import type { SheetCell } from './columns';
import type { DecimalMark } from './schemas';

// A form knows its user's language. A file has only its other cells to say what a dot means.

const otherMark = (mark: string): DecimalMark => (mark === '.' ? ',' : '.');

const MILLIONTHS = 6;

function toMillionths(whole = '', decimals = ''): bigint {
  const kept = BigInt(whole + decimals.slice(0, MILLIONTHS).padEnd(MILLIONTHS, '0'));
  return kept + BigInt(decimals.charAt(MILLIONTHS) >= '5');
}

export interface FigureCell {
  row: number;
  cell: SheetCell;
  isMoney: boolean;
}

export interface FigureReader {
  /** Notes what a cell shows of the file's decimal mark. Every cell is shown before one is read. */
  learn(figure: FigureCell): void;
  /** In millionths of a major unit, or undefined for what is no number. */
  read(figure: FigureCell): bigint | undefined;
}

export function createFigureReader(
  currency: string,
  givenMark: DecimalMark | undefined,
): FigureReader {
  const symbol = currencySymbol(currency).replace(/\W/g, '\\$&');
  const isWhole = currencyDigits(currency) === 0;
  const label = new RegExp(`(${currency}|${symbol})${isWhole ? '\\.?' : ''}|[.,]-+$|\\s|^'`, 'gi');
  const marks = new Set<DecimalMark>();

  function partsOf(text: string): { sign: bigint; digits: string } {
    const bare = text.slice(0, 100).normalize('NFKC').replace(label, '');
    const digits = bare.replace(/^[-−+]|^\((.*)\)$/, '$1');
    return { sign: /^[-−(]/.test(bare) ? -1n : 1n, digits };
  }

  function decimalMarkIn(digits: string, { row, cell, isMoney }: FigureCell): DecimalMark {
    // In rupiah, three digits after a mark are thousands.
    if (isMoney && isWhole) return otherMark(digits.charAt(digits.length - 4));
    const [only] = marks;
    const mark = givenMark ?? (marks.size === 1 ? only : undefined);
    if (mark) return mark;
    throw new RuleError('decimal_mark_needed', 'decimalMark', {
      row: String(row),
      text: String(cell),
    });
  }

  return {
    learn({ cell, isMoney }) {
      if (typeof cell === 'number') return;
      const { digits } = partsOf(cell);
      if (readsTwoWays(digits) && !(isMoney && isWhole)) return;
      const grouping = GROUPED_NUMBER.exec(digits)?.[2];
      const mark = grouping ? otherMark(grouping) : PLAIN_NUMBER.exec(digits)?.[2];
      if (mark) marks.add(mark as DecimalMark);
    },

    read(figure) {
      const { cell, isMoney } = figure;
      if (typeof cell === 'number') {
        return Math.abs(cell) < 1e21
          ? BigInt(cell.toFixed(MILLIONTHS).replace('.', ''))
          : undefined;
      }
      const { sign, digits } = partsOf(cell);
      if (!/\d/.test(digits)) return undefined;
      const isDecimal = readsTwoWays(digits) && digits.includes(decimalMarkIn(digits, figure));
      const grouped = isDecimal ? null : GROUPED_NUMBER.exec(digits);
      const match = grouped ?? PLAIN_NUMBER.exec(digits);
      if (match) return sign * toMillionths(match[1]?.replace(/\D/g, ''), match[3]);
      const shorthand = isMoney ? parseMoney(cell, currency, 'id') : undefined;
      return shorthand?.ok
        ? toMillionths(...toMajorUnits(shorthand.value, currency).split('.'))
        : undefined;
    },
  };
}
