import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/**
 * A view's height when it was last shown, and the window's until then. Behind another screen a
 * browser measures it as nothing.
 */
export function useShownHeight(): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(useWindowDimensions().height);
  return [height, ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)];
}
