export const EXPORT_FILES = [
  'sales.csv',
  'items.csv',
  'expenses.csv',
  'stock.csv',
  'journal.csv',
  'books.journal',
] as const;

export type ExportFile = (typeof EXPORT_FILES)[number];
