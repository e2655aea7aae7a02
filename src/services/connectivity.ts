import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand';

import type { FirebaseClient } from '../lib/firebaseClient';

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

/**
 * Disconnects and reconnects the client's Firestore with the network, until the returned function
 * is called. On a phone Firestore gets no network events, and would retry after up to a minute.
 */
export function followConnectivity(
  { firestore }: FirebaseClient,
  connectivity: Connectivity,
): () => void {
  if (connectivity.getState().isOffline) void disableNetwork(firestore);
  return connectivity.subscribe(({ isOffline }, previous) => {
    if (isOffline === previous.isOffline) return;
    void (isOffline ? disableNetwork(firestore) : enableNetwork(firestore));
  });
}

/** Makes the client's Firestore connect now, where it would back off for up to 90 s after an outage. */
export function restartConnection({ firestore }: FirebaseClient): void {
  void disableNetwork(firestore);
  void enableNetwork(firestore);
}
