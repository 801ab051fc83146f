import type { Shift } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendBadge } from '@/components/sync/send-badge';
import { Badge, Box, ListRow } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import type { Format } from '@/language/format';
import { useAppNavigation } from '@/navigation/hooks';
import { differenceText } from '@/services/shifts/report-lines';

function shiftHours({ openedAt, closedAt }: Shift, format: Format): string {
  const opened = format.dateTime(openedAt, 'weekday');
  if (!closedAt) return opened;
  const isOneDay = format.dayOf(openedAt) === format.dayOf(closedAt);
  return `${opened} – ${isOneDay ? format.time(closedAt) : format.dateTime(closedAt, 'short')}`;
}

/** When it ran and whose it is, for the header of a screen about one shift. */
export function useShiftName(shift: Shift | undefined): string | undefined {
  const format = useFormat();
  const nameOf = useMemberName();
  return shift && `${shiftHours(shift, format)} · ${nameOf(shift.memberId)}`;
}

export const differenceTone = (difference: number): 'bad' | 'warn' | 'good' =>
  difference < 0 ? 'bad' : difference > 0 ? 'warn' : 'good';

export function ShiftRow({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, memberId, difference = null } = shift;
  return (
    <ListRow
      testID="shift-row"
      title={useMemberName()(memberId)}
      subtitle={shiftHours(shift, format)}
      value={
        difference === null ? (
          <Badge tone="primary" label={t('shifts.stillOpen')} />
        ) : (
          <Badge
            tone={differenceTone(difference)}
            label={differenceText(difference, { t, format })}
          />
        )
      }
      onPress={() => navigation.navigate('ShiftReport', { shiftId: id })}
    >
      <Box className="items-start">
        <SendBadge of={id} />
      </Box>
    </ListRow>
  );
}
