import { itemsWithCode, searchShelf } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { IconButton, SearchField } from '@/components/ui';
import { currentShelf } from '@/stores/shelf';

/** A barcode alone, or a long one scanned after the words of the last search. */
const BARCODE = /^\d{8,}$|\d{12,}$/;

function codeIn(typed: string): string | undefined {
  const shelf = currentShelf();
  if (itemsWithCode(shelf, typed).length > 0) return typed;
  return searchShelf(shelf, typed).length === 0 ? BARCODE.exec(typed)?.[0] : undefined;
}

/** What is typed. In a store, so that a key draws only the field and the grid again. */
export type Search = StoreApi<string>;

interface TillSearchProps {
  search: Search;
  onCode: (code: string) => void;
  onOpenCamera: () => void;
}

export function TillSearch({ search, onCode, onOpenCamera }: TillSearchProps): ReactElement {
  const { t } = useTranslation();

  /** A scanner types into the field when that has the focus, which must stay for its next code. */
  function enter(text: string): void {
    const code = codeIn(text.trim());
    if (!code) return Keyboard.dismiss();
    search.setState('');
    onCode(code);
  }

  return (
    <SearchField
      placeholder={t('sales.search')}
      value={useStore(search)}
      onChange={(text) => search.setState(text)}
      onSubmit={enter}
      trailing={
        <IconButton
          variant="plain"
          icon="barcode-outline"
          label={t('sales.scan.open')}
          onPress={onOpenCamera}
        />
      }
    />
  );
}
