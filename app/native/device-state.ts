import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { ObservableValue } from '../src/ports';

export const isForeground: ObservableValue<boolean> = {
  getValue: () => AppState.currentState === 'active',
  subscribe(handleChange) {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  },
};

// An unknown state counts as online, so that the offline bar does not flash at launch.
const isOnlineStore = createStore<boolean>(() => true);

// The reachability probe would poll a Google URL. A failed request shows its own retry instead.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
// iOS does not report a network change that happens while the app is suspended.
isForeground.subscribe(() => void NetInfo.refresh());

export const isOnline: ObservableValue<boolean> = {
  getValue: isOnlineStore.getState,
  subscribe: isOnlineStore.subscribe,
};
