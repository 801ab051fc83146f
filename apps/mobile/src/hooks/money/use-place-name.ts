import {
  isContactKind,
  moneyAccountName,
  placeKindOf,
  recordOfPlace,
  type Place,
} from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/language/use-language';
import { records } from '@/stores/records';

/** Names a money account, a person or another place as a shopkeeper would. */
export function usePlaceName(): (place: Place) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (place) => {
    const kind = placeKindOf(place);
    if (isContactKind(kind)) return records.contacts.get(recordOfPlace(place) ?? '')?.name ?? '';
    if (kind !== 'money') return t(`money.places.${kind}`);
    return moneyAccountName(records.accounts.get(place) ?? { id: place, name: '' }, language);
  };
}
