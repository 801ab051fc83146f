import { compareText } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { DrawerCard } from '@/components/shifts/drawer-card';
import { ShiftRow } from '@/components/shifts/shift-row';
import { SendBadge } from '@/components/sync/send-badge';
import { Banner, ListRow, RowGroup, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { useShifts } from '@/stores/records';
import { useBusiness, useCan } from '@/stores/session';
import { useOpenShift, useSlips } from '@/stores/shifts';
import { syncNow } from '@/stores/sync';

const LATEST_SHOWN = 5;

function Slips(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenShift();
  const slips = useSlips().slips.filter(({ shiftId }) => shiftId === open?.id);
  if (slips.length === 0) return null;
  return (
    <>
      <RowGroup title={t('shifts.drawer.slips')}>
        {slips.map(({ id, at, label, amount }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={format.time(at)}
            value={format.money(amount)}
            trailing={<SendBadge of={id} />}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="faint" className="px-1">
        {t('shifts.drawer.slipsHint')}
      </Text>
    </>
  );
}

/** Every open shift, and the last few that closed. */
function LatestShifts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shown = [...useShifts()]
    .sort((a, b) => compareText(b.openedAt, a.openedAt))
    .filter(({ closedAt }, index) => !closedAt || index < LATEST_SHOWN);
  return (
    <RowGroup title={t('shifts.list.latest')}>
      {shown.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} />
      ))}
      <ListRow
        icon="list-outline"
        title={t('shifts.list.title')}
        onPress={() => navigation.navigate('Shifts')}
      />
    </RowGroup>
  );
}

export function DrawerScreen(): ReactElement {
  const { t } = useTranslation();
  const isOn = useBusiness().useShifts;
  return (
    <ScrollScreen title={t('shifts.title')} onRefresh={syncNow}>
      {!isOn && <Banner tone="neutral" message={t('shifts.drawer.off')} />}
      <DrawerCard />
      {useCan('seeBooks') ? <LatestShifts /> : <Slips />}
    </ScrollScreen>
  );
}
