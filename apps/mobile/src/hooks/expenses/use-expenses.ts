import {
  compareText,
  expenseCategoryKey,
  expenseCategoryName,
  monthOf,
  READY_CATEGORIES,
  type Expense,
  type Period,
} from '@cashier/core';
import { useOverlay } from '@/stores/overlay';
import { useExpenses } from '@/stores/records';
import { readAllPages } from '@/services/api/pages';
import { useToday } from '@/stores/session';
import { useLanguage } from '@/hooks/language/use-language';
import { useReport } from '@/hooks/reports/use-report';
import { useServerRead } from '@/hooks/sync/use-server';

interface MonthExpenses {
  expenses: Expense[];
  isPending: boolean;
  /** The server's list could not be read, so there is only what this device holds. */
  isPartial: boolean;
  refetch: () => Promise<unknown>;
}

/** The server's list for a month with this device's own changes on top, newest first. */
export function useMonthExpenses({ from, to }: Period): MonthExpenses {
  const { data, isPending, refetch } = useServerRead(['month-expenses', from], (api) =>
    readAllPages((cursor) => api.expenses({ from, to, cursor })),
  );
  const expenses = useOverlay()
    .over('expenses', data ?? [])
    .filter(({ date }) => date >= from && date <= to)
    .sort((a, b) => compareText(b.date, a.date));
  return { expenses, isPending, isPartial: !data && !isPending, refetch };
}

/** The ready categories, then the shop's own of the last twelve months, each once. */
export function useExpenseCategories(alsoOffered: string): string[] {
  const language = useLanguage();
  const today = useToday();
  const { fetched } = useReport(
    { from: monthOf(today, -12).from, to: monthOf(today).to },
    { quiet: true },
  );
  const reported = fetched?.report.expenseBreakdown.filter(({ source }) => !source) ?? [];
  const used = [...useExpenses(), ...reported].map(({ category }) => category);
  const all = [
    ...Object.values(READY_CATEGORIES).map(({ en }) => en),
    ...[...used, alsoOffered].filter(Boolean).sort(),
  ];
  const byKey = new Map(
    all.map((category) => [expenseCategoryKey(category), expenseCategoryName(category, language)]),
  );
  return [...byKey.values()];
}
