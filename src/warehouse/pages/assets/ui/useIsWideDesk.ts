import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 1200;

/** Returns whether every column and header button fits beside the sidebar and the folder panel. */
export function useIsWideDesk(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH;
}
