import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { ExportSheet } from '@/components/reports/export-sheet';
import { UnsyncedBanners } from '@/components/reports/unsynced-banners';
import { PeriodControl, periodOf, type PeriodChoice } from '@/components/reports/period-control';
import { periodName } from '@/components/reports/period-name';
import { ReportBody } from '@/components/reports/report-body';
import { ReworkBanner } from '@/components/reports/rework-banner';
import { SectionTabs, type Section } from '@/components/reports/section-tabs';
import { Banner, IconButton, LoadingState, RetryState, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useReport } from '@/hooks/reports/use-report';
import { useRework } from '@/hooks/reports/use-rework';
import { useUsesMoney } from '@/hooks/reports/use-statements';
import { describeError } from '@/language/describe-error';
import type { TabProps } from '@/navigation/types';
import { keepReport, useKeptReports } from '@/stores/reports';
import { useToday } from '@/stores/session';
import { syncNow, useSync } from '@/stores/sync';

export function ReportsScreen({ route }: TabProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [choice, setChoice] = useState<PeriodChoice>(route.params?.period ?? { kind: 'today' });
  const [section, setSection] = useState<Section>('profit');
  const hasSections = useUsesMoney();
  const [followed, setFollowed] = useState(route.params);
  if (route.params !== followed) {
    setFollowed(route.params);
    if (route.params?.period) {
      setChoice(route.params.period);
      setSection('profit');
    }
  }
  const [isExporting, setExporting] = useState(false);
  const period = periodOf(choice, useToday());
  const { fetched: asked, isOutOfDate, error, refetch } = useReport(period, { quiet: true });
  const lastKept = useKeptReports(({ readings }) => readings[0]);
  const fetched = asked ?? (error ? lastKept : undefined);
  const rework = useRework();
  const isOnline = useSync(({ online }) => online);
  const refresh = (): Promise<unknown> => syncNow().then(() => refetch());

  useEffect(() => {
    if (asked) keepReport(asked);
  }, [asked]);

  return (
    <ScrollScreen
      title={t('common.tabs.Reports')}
      subtitle={periodName(fetched?.report ?? period, format)}
      width="content"
      onRefresh={refresh}
      actions={
        <IconButton
          variant="onGradient"
          icon="share-outline"
          label={t('reports.export.title')}
          disabled={!fetched}
          onPress={() => setExporting(true)}
        />
      }
    >
      <PeriodControl choice={choice} onChange={setChoice} />
      {hasSections && <SectionTabs value={section} onChange={setSection} />}
      <ReworkBanner progress={rework} />
      {fetched && (isOutOfDate || error) && rework === undefined && (
        <Banner
          testID="kept-report"
          tone={asked ? 'primary' : 'warn'}
          icon="cloud-offline-outline"
          title={t('reports.kept.title', { time: format.dateTime(fetched.readAt) })}
          message={
            asked
              ? error
                ? describeError(error, t)
                : t(isOnline ? 'common.outOfDate' : 'reports.kept.offline')
              : t('reports.kept.otherPeriod', {
                  asked: periodName(period, format),
                  shown: periodName(fetched.report, format),
                })
          }
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
      <UnsyncedBanners fetched={fetched} />
      {fetched && (
        <>
          <ReportBody report={fetched.report} section={hasSections ? section : undefined} />
          <Text variant="caption" weight="regular" tone="faint" className="text-center">
            {t('reports.readAt', { time: format.dateTime(fetched.readAt) })}
          </Text>
          {isExporting && <ExportSheet fetched={fetched} onClose={() => setExporting(false)} />}
        </>
      )}
      {!fetched &&
        (error && rework === undefined ? (
          <RetryState error={error} onRetry={refresh} />
        ) : (
          <LoadingState />
        ))}
    </ScrollScreen>
  );
}
