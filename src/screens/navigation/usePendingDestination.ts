import {
  CommonActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Destination } from '../../core/core';
import { useCore } from '../../core/CoreProvider';
import type { StackRoutes, TabRoutes } from './routes';

const TARGETS: Record<
  Destination,
  { tab: keyof TabRoutes; screen?: keyof StackRoutes }
> = {
  signIn: { tab: 'Account' },
  verify: { tab: 'Account' },
  upgrade: { tab: 'Account', screen: 'Plans' },
  settings: { tab: 'Settings' },
};

/** Opens the screen that the keyboard linked to, once the navigator and the account are ready. */
export function usePendingDestination(
  navigation: NavigationContainerRef<StackRoutes>,
  isNavigationReady: boolean,
): void {
  const core = useCore();
  const destination = useStore(core.pendingDestination);
  const isLoading = useStore(core.account.state, state => state.isLoading);
  const isVerified = useStore(
    core.account.state,
    state => state.account?.verified,
  );

  useEffect(() => {
    if (destination === null || !isNavigationReady || isLoading) {
      return;
    }
    // Only a verified account can subscribe; the Account tab leads there.
    const { tab, screen } =
      TARGETS[
        destination === 'upgrade' && !isVerified ? 'signIn' : destination
      ];
    navigation.navigate('Tabs', { screen: tab }, { pop: true });
    if (screen !== undefined) {
      navigation.dispatch(CommonActions.navigate(screen));
    }
    core.pendingDestination.setState(null);
  }, [core, navigation, destination, isNavigationReady, isLoading, isVerified]);
}
