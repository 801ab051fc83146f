import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { Awaited } from '@/components/reports/awaited';
import { ReceiptButtons } from '@/components/sales/receipt/receipt-buttons';
import { useReceiptContext } from '@/components/sales/receipt/use-receipt-context';
import { FloatGapBanner } from '@/components/shifts/float-gap-banner';
import { ReportCards } from '@/components/shifts/report-cards';
import { useShiftName } from '@/components/shifts/shift-row';
import { Banner } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useShiftReport } from '@/hooks/shifts/use-shift-report';
import type { DetailProps } from '@/navigation/types';
import { shiftReceipt } from '@/services/shifts/report-lines';

export function ShiftReportScreen({ route }: DetailProps<'ShiftReport'>): ReactElement {
  const { t } = useTranslation();
  const nameOf = useMemberName();
  const { shiftId, gap } = route.params;
  const { report, isFromDevice, ...read } = useShiftReport(shiftId);
  const shift = report?.shift;
  const context = useReceiptContext(shift?.memberId ?? '', null);
  return (
    <ScrollScreen
      title={t('shifts.report.title')}
      subtitle={useShiftName(shift)}
      footer={
        report && <ReceiptButtons isNew receiptWith={() => shiftReceipt(report, context, nameOf)} />
      }
      onRefresh={read.refetch}
    >
      {shift && gap && <FloatGapBanner shift={shift} gap={gap} />}
      {isFromDevice && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('shifts.report.fromDevice')}
        />
      )}
      {report ? <ReportCards report={report} /> : <Awaited read={read} />}
    </ScrollScreen>
  );
}
