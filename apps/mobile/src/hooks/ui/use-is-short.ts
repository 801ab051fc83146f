import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** A small phone, on which the keypad must still fit without scrolling. */
export const useIsShort = (): boolean => useWindowDimensions().height < ROOMY_HEIGHT;
