import type { Check, CheckFacts, ItemKind } from '@cashier/core';
import type { Wording, Words } from '@/components/checks/wording';

type ItemFacts = { facts: CheckFacts<'dateUnknown'> };

const ofItem: Pick<Wording<ItemFacts>, 'name' | 'fix'> = {
  name: ({ facts }: ItemFacts, { t, memberName }: Words) =>
    `${facts.number ?? t(`sync.kinds.${facts.itemKind as ItemKind}`)} · ${memberName(facts.memberId)}`,
  fix: ({ facts: { saleId } }, navigation) =>
    saleId
      ? navigation.navigate('SaleDetail', { saleId })
      : navigation.navigate('Tabs', { screen: 'Reports' }),
};

/** The things to check that syncing finds. */
export const syncCheckWordings: { [Kind in 'dateUnknown' | 'serverClock']: Wording<Check<Kind>> } =
  {
    dateUnknown: {
      ...ofItem,
      icon: 'calendar-outline',
      detail: ({ at }, { t, format }) =>
        t('checks.kinds.dateUnknown.detail', { time: format.dateTime(at) }),
    },
    serverClock: {
      icon: 'time-outline',
      name: ({ at }, { format }) => format.date(format.dayOf(at)),
      detail: ({ facts }, { t, format }) =>
        t('checks.kinds.serverClock.detail', { date: format.date(format.dayOf(facts.serverTime)) }),
      fix: (_, navigation) => navigation.navigate('SyncReview'),
    },
  };
