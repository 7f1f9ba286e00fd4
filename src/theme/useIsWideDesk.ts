import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 1200;

/** Returns whether a table has room for its optional columns beside the sidebar. */
export function useIsWideDesk(): boolean {
  return useWindowDimensions().width >= MIN_WIDTH;
}
