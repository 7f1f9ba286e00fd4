import type { InitialState } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { Linking } from 'react-native';

import type { RouteName } from './routes';

/** The screens that redeem an emailed code. */
const CODE_ROUTE_NAMES = ['AcceptInvite', 'ResetPassword'];

interface VisitedRoute {
  name: string;
  params?: object;
}

/** The state that outlives a navigator, which is replaced when the user or the company changes. */
export class NavigatorHandover {
  /** A phone's link that no navigator has opened. `undefined` until the launch URL is read. */
  private pendingUrl: string | null | undefined;
  private lastRoute: VisitedRoute | undefined;

  /** Resolves to the pending link and clears it, unless `shouldDefer` leaves it pending. */
  async takePendingUrl(shouldDefer: (url: string) => boolean): Promise<string | null> {
    const url = this.pendingUrl === undefined ? await Linking.getInitialURL() : this.pendingUrl;
    this.pendingUrl = url && shouldDefer(url) ? url : null;
    return this.pendingUrl === null ? url : null;
  }

  deferUrl(url: string): void {
    this.pendingUrl = url;
  }

  recordRoute(route: VisitedRoute | undefined): void {
    this.lastRoute = route;
  }

  /**
   * A code's screen stays open after a sign-out, and closes once the code has signed the user in.
   * After any other screen this returns `undefined`, so that the link or the browser's URL decides.
   */
  getInitialState(initialRouteName: RouteName): InitialState | undefined {
    if (!this.lastRoute || !CODE_ROUTE_NAMES.includes(this.lastRoute.name)) {
      return undefined;
    }
    const { name, params } = this.lastRoute;
    const codeRoutes = initialRouteName === 'SignIn' ? [{ name, params }] : [];
    return { routes: [{ name: initialRouteName }, ...codeRoutes] };
  }
}

export const NavigatorHandoverContext = createContext<NavigatorHandover | null>(null);

export function useNavigatorHandover(): NavigatorHandover {
  const handover = useContext(NavigatorHandoverContext);
  if (handover === null) {
    throw new Error('useNavigatorHandover requires a NavigatorHandoverContext ancestor');
  }
  return handover;
}
