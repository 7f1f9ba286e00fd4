import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 300;

/** Returns whether the text is too large for two fields or cards to stand side by side. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
