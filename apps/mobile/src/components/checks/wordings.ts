import type { Check, CheckKind } from '@cashier/core';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui';
import type { Format } from '@/language/format';
import type { useAppNavigation } from '@/navigation/hooks';

export interface Words {
  t: TFunction;
  format: Format;
  memberName(memberId: string): string;
}

type Navigation = ReturnType<typeof useAppNavigation>;

/** How a kind of entry is shown. Its `title`, `advice` and `fix` are under `checks.kinds`. */
interface Wording<Entry> {
  icon: IconName;
  name(check: Entry, words: Words): string;
  detail(check: Entry, words: Words): string;
  /** Opens the screen on which it is put right. */
  fix(check: Entry, navigation: Navigation): void;
}

const ofSale = {
  name: ({ facts }: { facts: { number: string; memberId: string } }, { memberName }: Words) =>
    `${facts.number} · ${memberName(facts.memberId)}`,
  fix: ({ facts }: { facts: { saleId: string } }, navigation: Navigation) =>
    navigation.navigate('SaleDetail', { saleId: facts.saleId }),
};

const WORDINGS: { [Kind in CheckKind]: Wording<Check<Kind>> } = {
  saleLate: {
    ...ofSale,
    icon: 'time-outline',
    detail: ({ at, facts }, { t, format }) =>
      t('checks.kinds.saleLate.detail', {
        date: format.date(format.dayOf(at)),
        arrived: format.date(format.dayOf(facts.receivedAt)),
      }),
  },
};

export const wordingOf = (kind: CheckKind): Wording<Check> => WORDINGS[kind] as Wording<Check>;
