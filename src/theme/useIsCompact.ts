import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Returns whether the phone is too narrow, or its text too large, for optional icons and details. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
