import type { Period } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui';
import { useLanguage } from '@/hooks/language/use-language';
import { useAction } from '@/hooks/ui/use-action';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppNavigation } from '@/navigation/hooks';
import { downloadExport } from '@/stores/exports';
import { useToday } from '@/stores/session';
import { BalanceCard } from './balance-card';
import { BankRow, BankSheet } from './bank-sheet';
import { Columns } from './columns';

export function StatementsSection({ period: { from, to } }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const today = useToday();
  const [isForBank, setForBank] = useState(false);
  const language = useLanguage();
  const workbook = useAction();
  const lastDay = to < today ? to : today;
  return (
    <Columns
      left={
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title={t('reports.months.title')}
            subtitle={t('reports.months.hint')}
            onPress={() => navigation.navigate('Months', { to: lastDay })}
          />
          <ListRow
            icon="receipt-outline"
            tone="warn"
            title={t('reports.tax.title')}
            subtitle={t('reports.tax.hint')}
            onPress={() => navigation.navigate('Tax', { year: Number(lastDay.slice(0, 4)) })}
          />
          <BankRow onPress={() => setForBank(true)} />
          <ListRow
            icon="grid-outline"
            tone="good"
            title={t('reports.export.workbook.name')}
            subtitle={t('reports.export.workbook.holds')}
            trailing={
              workbook.busy && (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
              )
            }
            onPress={() => workbook.run(() => downloadExport('books.xlsx', { from, to, language }))}
          />
        </RowGroup>
      }
      right={
        <>
          <BalanceCard on={lastDay} />
          {isForBank && <BankSheet chosen={{ from, to }} onClose={() => setForBank(false)} />}
        </>
      }
    />
  );
}
