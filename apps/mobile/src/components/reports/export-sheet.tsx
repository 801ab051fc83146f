import { EXPORT_FILES, type ExportFile } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner, ListRow, Sheet, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useUsesMoney } from '@/hooks/reports/use-statements';
import { useTheme } from '@/hooks/ui/use-theme';
import { describeError } from '@/language/describe-error';
import { shareHtmlAsPdf } from '@/services/printing';
import { downloadExport } from '@/stores/exports';
import type { FetchedReport } from '@/stores/reports';
import { useBusiness } from '@/stores/session';
import { BankRow, BankSheet } from './bank-sheet';
import { useUnsentBookCount } from './unsynced-banners';
import { reportPage } from './pdf/report-page';
import { periodName } from './period-name';

const FILES = {
  'books.xlsx': { name: 'workbook', icon: 'grid-outline' },
  'sales.csv': { name: 'sales', icon: 'receipt-outline' },
  'items.csv': { name: 'items', icon: 'pricetags-outline' },
  'expenses.csv': { name: 'expenses', icon: 'wallet-outline' },
  'stock.csv': { name: 'stock', icon: 'cube-outline' },
  'journal.csv': { name: 'journal', icon: 'book-outline' },
  'books.journal': { name: 'ledger', icon: 'code-slash-outline' },
} as const satisfies Record<ExportFile, { name: string; icon: IconName }>;

export function ExportSheet({
  fetched,
  onClose,
}: {
  fetched: FetchedReport;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const business = useBusiness();
  const nameOf = useMemberName();
  const unsentCount = useUnsentBookCount();
  const usesMoney = useUsesMoney();
  const [underWay, setUnderWay] = useState<ExportFile | 'pdf'>();
  const [failure, setFailure] = useState<string>();
  const [isForBank, setForBank] = useState(false);
  const { from, to } = fetched.report;
  if (isForBank) return <BankSheet chosen={{ from, to }} onClose={onClose} />;

  async function make(file: ExportFile | 'pdf'): Promise<void> {
    if (file !== 'pdf') return downloadExport(file, { from, to, language: format.language });
    const page = reportPage({ ...fetched, business, unsentCount, nameOf, t, format });
    return shareHtmlAsPdf(page, `${t('reports.pdf.title')} ${from} ${to}`);
  }

  const row = (
    file: ExportFile | 'pdf',
  ): Pick<Parameters<typeof ListRow>[0], 'onPress' | 'trailing'> => ({
    trailing: underWay === file && (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    ),
    onPress: () => {
      if (underWay) return;
      setUnderWay(file);
      setFailure(undefined);
      void make(file)
        .catch((error: unknown) => setFailure(describeError(error, t)))
        .finally(() => setUnderWay(undefined));
    },
  });

  return (
    <Sheet
      visible
      title={t('reports.export.title')}
      onClose={onClose}
      footer={failure && <Banner tone="bad" message={failure} />}
    >
      <Text variant="small" tone="second">
        {periodName(fetched.report, format)}
      </Text>
      <View className="-mx-4">
        <ListRow
          icon="document-text-outline"
          tone="accent"
          title={t('reports.export.pdf.name')}
          subtitle={t('reports.export.pdf.holds')}
          {...row('pdf')}
        />
        {usesMoney && <BankRow onPress={() => setForBank(true)} />}
        {EXPORT_FILES.map((file) => (
          <ListRow
            key={file}
            icon={FILES[file].icon}
            tone="good"
            title={t(`reports.export.${FILES[file].name}.name`)}
            subtitle={t(`reports.export.${FILES[file].name}.holds`)}
            {...row(file)}
          />
        ))}
      </View>
    </Sheet>
  );
}
