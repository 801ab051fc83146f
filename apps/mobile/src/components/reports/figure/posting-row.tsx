import { expenseCategoryName, type ListedPosting, type Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';

interface About {
  title: string;
  note?: string;
  onPress?: () => void;
}

export function PostingRow({
  posting,
  part,
}: {
  posting: ListedPosting;
  part: Money;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const placeName = usePlaceName();
  const { kind, recordId, sale, expense, move, count, at } = posting;

  function about(): About {
    if (sale) {
      const title = t(kind === 'sale.refund' ? 'reports.posting.refund' : 'reports.posting.sale', {
        number: sale.number,
      });
      return { title, onPress: () => navigation.navigate('SaleDetail', { saleId: sale.id }) };
    }
    if (expense) {
      const title = expenseCategoryName(expense.category, format.language);
      return {
        title,
        note: expense.note,
        onPress: () => navigation.navigate('ExpenseForm', { expense }),
      };
    }
    if (move) return { title: `${placeName(move.from)} → ${placeName(move.to)}`, note: move.note };
    if (count)
      return { title: t('reports.posting.count', { account: placeName(count.accountId) }) };
    if (kind !== 'day') return { title: t('reports.posting.stock') };
    const period = { from: recordId, to: recordId };
    return {
      title: t('reports.posting.day'),
      onPress: () => openTab('Reports', { period: { kind: 'custom', period } }),
    };
  }

  const { title, note, onPress } = about();
  return (
    <ListRow
      chevron={Boolean(onPress)}
      title={title}
      subtitle={[format.date(format.dayOf(at)), note].filter(Boolean).join(' · ')}
      value={format.money(part)}
      onPress={onPress}
    />
  );
}
