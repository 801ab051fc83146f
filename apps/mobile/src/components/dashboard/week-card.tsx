import { weekEnding } from '@cashier/core';
import type { ReactElement } from 'react';
import { TimelineCard } from '@/components/reports/timeline-card';
import { useReport } from '@/hooks/reports/use-report';
import { useToday } from '@/stores/session';

/** The last seven days, once there has been a sale in them. */
export function WeekCard(): ReactElement | null {
  const report = useReport(weekEnding(useToday()), { quiet: true }).fetched?.report;
  return report && report.count > 0 ? <TimelineCard key={report.to} report={report} /> : null;
}
