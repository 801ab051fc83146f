import { reportSchema, type Period, type Report } from '@cashier/core';
import { z } from 'zod';
import { createPersistedStore } from './persisted';

const KEPT_REPORTS = 4;
/** They are read at every start. The newest is kept whatever its length. */
const KEPT_LENGTH = 400_000;

/** A report, and when the server gave it. */
export interface FetchedReport {
  report: Report;
  readAt: number;
}

/** The reports last read, newest first, for when the server cannot be reached. */
export const useKeptReports = createPersistedStore<{ readings: FetchedReport[] }>({
  name: 'reports',
  schema: z.object({ readings: z.array(z.object({ report: reportSchema, readAt: z.number() })) }),
  initial: { readings: [] },
  scope: 'member',
  costs: 'dropped',
});

export function covers({ report }: FetchedReport, { from, to }: Period): boolean {
  return report.from === from && report.to === to;
}

export function keepReport(fetched: FetchedReport): void {
  const { readings } = useKeptReports.getState();
  // Two tabs that each stored theirs again would wake one another for ever.
  if (readings.some((kept) => covers(kept, fetched.report) && kept.readAt === fetched.readAt))
    return;
  const others = readings.filter((kept) => !covers(kept, fetched.report));
  const newest = [fetched, ...others].slice(0, KEPT_REPORTS);
  while (newest.length > 1 && JSON.stringify(newest).length > KEPT_LENGTH) newest.pop();
  useKeptReports.setState({ readings: newest });
}

/** Whether the shop keeps money accounts or debts, as the server last said. */
export const useMoneyUse = createPersistedStore({
  name: 'money-use',
  schema: z.object({ usesMoney: z.boolean() }),
  initial: { usesMoney: false },
  scope: 'member',
});
