import { useWindowDimensions } from 'react-native';

const DESK_MIN_WIDTH = 900;

/** At desk width the tab bar becomes a sidebar, lists become tables and sheets become dialogs. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_MIN_WIDTH;
}
