import NetInfo from '@react-native-community/netinfo';
import { createStore, type StoreApi } from 'zustand';

export type Connectivity = StoreApi<{ isOffline: boolean }>;

/** Returns the operating system's network state. An unknown state counts as online. */
export function createConnectivity(): Connectivity {
  const connectivity = createStore(() => ({ isOffline: false }));
  // NetInfo otherwise probes a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    connectivity.setState({ isOffline: isConnected === false });
  });
  return connectivity;
}
