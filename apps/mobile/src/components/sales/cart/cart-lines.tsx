import { keyOfLine } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useShownHeight } from '@/hooks/ui/use-shown-height';
import { useOpenBill } from '@/stores/cart';
import type { CartEdit } from './cart-dialog';
import { CartRow } from './cart-row';
import { ShortageWarning } from './shortage-warning';

const LEAST_ROW_HEIGHT = 80;
const WIDTH_FOR_PICTURES = 360;
/** Drawn past the place scrolled to, so that a flick does not run out of rows. */
const SCREENS_AHEAD = 3;

interface CartLinesProps {
  onEdit: (edit: CartEdit) => void;
}

function NewestLines({ count, onEdit }: CartLinesProps & { count: number }): ReactElement {
  const t = useQuickTranslation();
  const { lines, sold } = useOpenBill();
  const hasPictures = useWindowDimensions().width >= WIDTH_FOR_PICTURES;
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="cart-outline"
        title={t('sales.cart.empty')}
        message={t('sales.cart.emptyHint')}
      />
    );
  }
  return (
    <>
      {lines
        .slice(-count)
        .reverse()
        .map((line) => (
          <CartRow key={keyOfLine(line)} {...line} hasPicture={hasPictures} onEdit={onEdit} />
        ))}
      {lines.length <= count && <ShortageWarning lines={sold} className="mx-4 my-3" />}
    </>
  );
}

/**
 * The newest line is at the top, where it is in view however long the cart is. Older ones are drawn
 * as far as it is scrolled. A `FlatList` would draw every row again for each line put before them.
 */
export function CartLines({ onEdit }: CartLinesProps): ReactElement {
  const [height, onLayout] = useShownHeight();
  const [screens, setScreens] = useState(1);
  const count = Math.floor((screens * height) / LEAST_ROW_HEIGHT) + 1;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={onLayout}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        setScreens(contentOffset.y > 0 ? Math.ceil(contentOffset.y / height) + SCREENS_AHEAD : 1)
      }
    >
      <NewestLines count={count} onEdit={onEdit} />
    </ScrollView>
  );
}
