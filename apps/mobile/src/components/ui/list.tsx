import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ABOVE_ACTION_BAR, MAX_WIDTHS, type MaxWidth } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/ui/use-pull-to-refresh';
import { LoadingState, RetryState } from './states';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** A spinner under the rows so far, for the first page or a later one. */
  loading?: boolean;
  /** A retry state under the rows so far. */
  error?: unknown;
  onRetry?: () => void;
  /** Asks for the next page. */
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
  width?: MaxWidth;
  /** Keeps the row that is being typed in above the keyboard. */
  hasInputs?: boolean;
}

const aboveKeyboard = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <KeyboardAwareScrollView
    {...props}
    keyboardShouldPersistTaps="handled"
    bottomOffset={ABOVE_ACTION_BAR}
  />
);

/** A virtualised column of cards, with its loading, empty and retry states. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  loading,
  error,
  onRetry,
  onEndReached,
  onRefresh,
  width = 'form',
  hasInputs,
}: ListProps<Item>): ReactElement {
  const refresh = usePullToRefresh(onRefresh);
  const isSettled = !loading && !error;
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View className="pb-2">{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={
        <View>
          {loading && <LoadingState compact={items.length > 0} />}
          {!loading && Boolean(error) && onRetry && (
            <RetryState compact={items.length > 0} error={error} onRetry={onRetry} />
          )}
          {isSettled && items.length === 0 && empty}
          {footer}
        </View>
      }
      onEndReached={isSettled ? () => onEndReached?.() : undefined}
      onEndReachedThreshold={1}
      initialNumToRender={14}
      windowSize={9}
      refreshControl={refresh}
      renderScrollComponent={hasInputs ? aboveKeyboard : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx('w-full self-center p-4', MAX_WIDTHS[width])}
    />
  );
}
