import { CommonActions, useNavigation } from '@react-navigation/native';

import type { DestinationName } from './destinations';

/** Replaces the stack above Home, so that Back from any top-level screen leads to Home. */
export function useOpenDestination(): (name: DestinationName) => void {
  const navigation = useNavigation();
  return name =>
    navigation.dispatch(state => {
      // Keeping its key keeps Home mounted.
      const homeRoute = {
        name: 'Home',
        key: state.routes.find(route => route.name === 'Home')?.key,
      };
      const routes = name === 'Home' ? [homeRoute] : [homeRoute, { name }];
      return CommonActions.reset({ index: routes.length - 1, routes });
    });
}
