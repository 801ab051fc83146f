import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/ui';
import { MAX_WIDTHS, type MaxWidth } from '@/constants/theme';

/** The bar at the foot of a screen. It rises with the keyboard. */
export function ActionBar({
  width,
  children,
}: {
  width: MaxWidth;
  children: ReactNode;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Box className="border-t border-line/70 bg-card" style={{ paddingBottom: bottom }}>
        <Box className={clsx('w-full gap-2 self-center px-4 py-3', MAX_WIDTHS[width])}>
          {children}
        </Box>
      </Box>
    </KeyboardStickyView>
  );
}
