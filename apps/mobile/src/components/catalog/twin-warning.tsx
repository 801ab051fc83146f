import { searchKey } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useProductListings, type ProductListing } from '@/stores/records';

interface TwinWarningProps {
  id: string;
  field: 'name' | 'sku';
  typed: string | null;
}

/** Under a field whose text another product has too. Saving it is still allowed. */
export function TwinWarning({ id, field, typed }: TwinWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const products = useProductListings();
  const others = new Map<string, ProductListing>();
  for (const other of products) {
    const key = searchKey(other[field] ?? '');
    if (key && other.id !== id && !(other.archived && others.has(key))) others.set(key, other);
  }
  const twin = others.get(searchKey(typed ?? ''));
  if (!twin) return null;
  const warning = twin.archived ? 'archived' : field;
  return <Banner tone="warn" message={t(`catalog.form.twin.${warning}`, { name: twin.name })} />;
}
