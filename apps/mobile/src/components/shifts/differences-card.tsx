import type { Period } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/reports/awaited';
import { Box, Card, FigureRow, Text } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { useServerRead } from '@/hooks/sync/use-server';
import { useAppNavigation } from '@/navigation/hooks';
import { differenceText } from '@/services/shifts/report-lines';
import { useBusiness } from '@/stores/session';
import { differenceTone } from './shift-row';

/** In Reports. Once shifts are off, it shows only for a period that had some. */
export function DifferencesCard({ period: { from, to } }: { period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const nameOf = useMemberName();
  const isOn = useBusiness().useShifts;
  const read = useServerRead(
    ['cashier-differences', from, to],
    (api) => api.cashierDifferences({ from, to }),
    { quiet: true },
  );
  const cashiers = read.data?.items;
  if (!isOn && !cashiers?.length) return null;
  if (!cashiers) return <Awaited read={read} />;

  const words = { t, format };
  return (
    <Card
      testID="differences"
      title={t('shifts.byCashier.title')}
      icon="cash-outline"
      iconTone="warn"
    >
      <Box>
        {cashiers.map(({ memberId, count, short, over, difference }) => {
          const sides =
            short && over ? [short, over].map((side) => differenceText(side, words)) : [];
          return (
            <FigureRow
              key={memberId}
              label={nameOf(memberId)}
              note={[t('shifts.byCashier.count', { count }), ...sides].join(' · ')}
              value={differenceText(difference, words)}
              tone={differenceTone(difference)}
              onPress={() => navigation.navigate('Shifts', { from, to, memberId, by: 'closing' })}
            />
          );
        })}
        {cashiers.length === 0 && (
          <Text variant="small" tone="faint">
            {t('shifts.byCashier.none')}
          </Text>
        )}
      </Box>
    </Card>
  );
}
