import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 340;

/** A narrow phone, or a usual one with large text. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
