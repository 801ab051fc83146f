import {
  actOf,
  expenseCategoryName,
  isContactKind,
  placeKindOf,
  type MoneyMove,
  type Place,
} from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { categoryIcon } from '@/components/expenses/category-icon';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useLanguage } from '@/hooks/language/use-language';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useAppNavigation } from '@/navigation/hooks';
import type { Entry } from '@/services/money/entries';
import { ACT_LOOKS, type Look } from './act-looks';

interface About extends Look {
  title: string;
  note?: string;
  open?: () => void;
}

type Described = Pick<Entry, 'kind' | 'recordId' | 'sale' | 'expense' | 'move' | 'count' | 'shift'>;

/** Names and opens the record behind a posting. `within` is the place that needs no naming. */
export function useEntryAbout(): (entry: Described, within?: Place) => About {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const placeName = usePlaceName();
  const memberName = useMemberName();

  function partiesOf(move: MoneyMove, within?: Place): string {
    const hasName = (place: Place): boolean =>
      placeKindOf(place) === 'money' || isContactKind(placeKindOf(place));
    return [move.from, move.to]
      .filter((place) => place !== within && (hasName(place) || actOf(move) === 'other'))
      .map(placeName)
      .join(' → ');
  }

  return ({ kind, recordId, sale, expense, move, count, shift }, within) => {
    if (sale) {
      const isRefund = kind === 'sale.refund';
      return {
        icon: isRefund ? 'arrow-undo-outline' : 'receipt-outline',
        tone: isRefund ? 'bad' : 'primary',
        title: t(isRefund ? 'money.entries.refund' : 'money.entries.sale'),
        note: sale.number,
        open: () => navigation.navigate('SaleDetail', { saleId: sale.id }),
      };
    }
    if (expense) {
      return {
        icon: categoryIcon(expense.category),
        tone: 'warn',
        title: expenseCategoryName(expense.category, language),
        note: expense.note,
        open: () => navigation.navigate('ExpenseForm', { expense }),
      };
    }
    if (move) {
      return {
        ...ACT_LOOKS[actOf(move)],
        title: t(`money.acts.${actOf(move)}.name`),
        note: [partiesOf(move, within), move.note].filter(Boolean).join(' · '),
        open: () => navigation.navigate('MoneyRecord', { move }),
      };
    }
    if (shift) {
      return {
        icon: 'lock-closed-outline',
        tone: 'warn',
        title: t('shifts.entry'),
        note: memberName(shift.memberId),
        open: () => navigation.navigate('ShiftReport', { shiftId: shift.id }),
      };
    }
    if (count) {
      return {
        ...ACT_LOOKS.count,
        title: t('money.acts.count.name'),
        note: within ? undefined : placeName(count.accountId),
        open: () => navigation.navigate('MoneyRecord', { count }),
      };
    }
    return {
      icon: 'cube-outline',
      tone: 'accent',
      title: t('money.entries.stock'),
      open: () => navigation.navigate('StockRecord', { id: recordId }),
    };
  };
}
