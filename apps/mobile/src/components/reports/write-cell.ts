import type { Cell } from '@cashier/core';
import type { Format } from '@/language/format';

export function writeCell(cell: Cell, format: Format): string {
  if (cell.value === null) return '';
  switch (cell.kind) {
    case 'text':
      return cell.value;
    case 'date':
      return format.date(cell.value);
    case 'count':
      return format.count(cell.value);
    case 'quantity':
      return format.quantity(cell.value);
    case 'money':
      return format.money(cell.value);
    case 'percent':
      return format.percent(cell.value);
  }
}
