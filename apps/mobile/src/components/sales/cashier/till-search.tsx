import { barcodeEnding, searchShelf } from '@cashier/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { Box, IconButton, SearchField } from '@/components/ui';
import { currentShelf } from '@/stores/shelf';
import { useTillHabits } from '@/stores/till-habits';
import { isKnownCode, ringUpCode } from './ring-up';

/** A code alone, or a barcode scanned after the words of the last search. */
function codeIn(typed: string): string | undefined {
  if (isKnownCode(typed)) return typed;
  const isUnknownCode = /^\d{8,14}$/.test(typed) && searchShelf(currentShelf(), typed).length === 0;
  return barcodeEnding(typed, isKnownCode) ?? (isUnknownCode ? typed : undefined);
}

/** What is typed. In a store, so that a key draws only the field and the grid again. */
export type Search = StoreApi<string>;

interface TillSearchProps {
  search: Search;
  onOpenCamera: () => void;
}

function Field({ search, onOpenCamera }: TillSearchProps): ReactElement {
  const { t } = useTranslation();
  // A phone does not empty a field once the next code has begun, which then follows on the last.
  const lastEntered = useRef('');

  /** A scanner types into the field when that has the focus, which must stay for its next code. */
  function enter(text: string): void {
    const followsOn = text.startsWith(lastEntered.current) && !isKnownCode(text);
    const rest = followsOn ? text.slice(lastEntered.current.length).trim() : '';
    const code = (rest && codeIn(rest)) || codeIn(text.trim());
    lastEntered.current = code ? text : '';
    if (!code) return Keyboard.dismiss();
    search.setState('');
    ringUpCode(code);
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

export function TillSearch(props: TillSearchProps): ReactElement {
  const { t } = useTranslation();
  const isDense = useTillHabits((habits) => habits.isDense);
  return (
    <Box className="flex-row items-center gap-2">
      <Box className="flex-1">
        <Field {...props} />
      </Box>
      <IconButton
        variant="onGradient"
        icon={isDense ? 'grid-outline' : 'list-outline'}
        label={t(isDense ? 'sales.view.grid' : 'sales.view.list')}
        onPress={() => useTillHabits.setState({ isDense: !isDense })}
      />
    </Box>
  );
}
