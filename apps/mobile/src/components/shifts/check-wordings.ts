import type { Check, Money } from '@cashier/core';
import type { Navigation, Wording, Words } from '@/components/checks/wording';

type ShiftCheckKind = 'oddFloat' | 'ownerTook';

const ofShift = {
  name: ({ at, facts }: Check<ShiftCheckKind>, { format, memberName }: Words) =>
    `${memberName(facts.memberId)} · ${format.dateTime(at, 'short')}`,
  fix: ({ facts }: Check<ShiftCheckKind>, navigation: Navigation) => void [facts, navigation],
};

export const shiftCheckWordings: { [Kind in ShiftCheckKind]: Wording<Check<Kind>> } = {
  oddFloat: {
    ...ofShift,
    icon: 'cash-outline',
    detail: ({ facts }, { t, format }) =>
      t('checks.kinds.oddFloat.detail', {
        float: format.money(facts.float),
        left: format.money((facts.counted + facts.moved) as Money),
      }),
  },
  ownerTook: {
    ...ofShift,
    icon: 'hand-left-outline',
    detail: ({ facts }, { t }) => facts.note || t('checks.kinds.ownerTook.detail'),
  },
};
