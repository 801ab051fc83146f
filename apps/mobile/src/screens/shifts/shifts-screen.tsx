import { compareText, type Shift } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { ShiftRow } from '@/components/shifts/shift-row';
import { Card, EmptyState, List } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { pagingOf, useServerList } from '@/hooks/sync/use-server';
import type { DetailProps } from '@/navigation/types';
import { useOverlay } from '@/stores/overlay';

export function ShiftsScreen({ route }: DetailProps<'Shifts'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const query = route.params ?? {};
  const { from, to, memberId, by } = query;
  const read = useServerList(['shifts', query], (api, cursor) => api.shifts({ ...query, cursor }));

  function isWanted(shift: Shift): boolean {
    const at = by === 'closing' ? shift.closedAt : shift.openedAt;
    if (!at || (memberId && shift.memberId !== memberId)) return false;
    const day = format.dayOf(at);
    return day >= (from ?? day) && day <= (to ?? day);
  }
  const shifts = useOverlay()
    .over('shifts', read.items)
    .filter(isWanted)
    .sort((a, b) => compareText(b.openedAt, a.openedAt));

  return (
    <Screen
      title={memberId ? t('shifts.list.of', { name: nameOf(memberId) }) : t('shifts.list.title')}
      subtitle={from && to ? format.period({ from, to }) : undefined}
    >
      <List
        items={shifts}
        keyOf={({ id }) => id}
        renderItem={(shift) => (
          <Card flush>
            <ShiftRow shift={shift} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="cash-outline"
            title={t('shifts.list.none')}
            message={t('shifts.list.noneHint')}
          />
        }
        {...pagingOf(read)}
      />
    </Screen>
  );
}
