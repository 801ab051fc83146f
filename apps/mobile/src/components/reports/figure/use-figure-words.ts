import { expenseRowName, type Figure } from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useLanguage } from '@/hooks/language/use-language';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { records } from '@/stores/records';

interface FigureWords {
  name: string;
  /** Whose figure it is, such as a cashier, an item, a category or an account. */
  scope: string | undefined;
  meaning: string;
}

const itemName = (id: string | undefined): string | undefined =>
  id && (records.products.get(id) ?? records.bundles.get(id))?.name;

export function useFigureWords(figure: Figure): FigureWords {
  const { t } = useTranslation();
  const language = useLanguage();
  const memberName = useMemberName();
  const placeName = usePlaceName();

  function scopes(): (string | undefined)[] {
    switch (figure.of) {
      case 'sales':
        return [
          itemName(figure.itemId),
          figure.memberId && memberName(figure.memberId),
          figure.paymentMethod && t(`common.paymentMethods.${figure.paymentMethod}`),
        ];
      case 'expenses':
        return [figure.row && expenseRowName(figure.row, language)];
      case 'moves':
        return [itemName(figure.productId)];
      case 'balance':
        return [figure.place && placeName(figure.place)];
      case 'change':
        return [t('reports.figure.change')];
      case 'cash':
        return [figure.source && t(`reports.names.${figure.source}Flow`)];
      default:
        return [];
    }
  }

  const explained = (figure.of === 'expenses' && figure.row?.source) || figure.term;
  return {
    name: t(`reports.names.${figure.term}`),
    scope: scopes().filter(Boolean).join(' · ') || undefined,
    meaning: t(`reports.meanings.${explained}`),
  };
}
