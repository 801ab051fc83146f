import { sumFigures, type Check } from '@cashier/core';
import type { Wording, Words } from '@/components/checks/wording';

type ShiftCheckKind = 'oddFloat' | 'ownerTook';

const name = ({ at, facts }: Check<ShiftCheckKind>, { format, memberName }: Words): string =>
  `${memberName(facts.memberId)} · ${format.dateTime(at, 'short')}`;

export const shiftCheckWordings: { [Kind in ShiftCheckKind]: Wording<Check<Kind>> } = {
  oddFloat: {
    icon: 'cash-outline',
    name,
    detail: ({ facts }, { t, format }) =>
      t('checks.kinds.oddFloat.detail', {
        float: format.money(facts.float),
        left: format.money(sumFigures(facts.counted, facts.moved)),
      }),
    fix: ({ facts }, navigation) =>
      navigation.navigate('ShiftReport', { shiftId: facts.shiftId, gap: facts }),
  },
  ownerTook: {
    icon: 'hand-left-outline',
    name,
    detail: ({ facts }, { t }) => facts.note || t('checks.kinds.ownerTook.detail'),
    fix: ({ facts: { shiftId } }, navigation) =>
      navigation.navigate('ShiftEntries', { shiftId, term: 'cashOut' }),
  },
};
