import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { type FirebaseClient, memoizeClients } from '../lib/firebaseClient';
import type { CoreServices } from './appServices';
import { createConnectivity, followConnectivity } from './connectivity';

/** Returns the device's storage and network state, with the clients that `createClient` makes. */
export function createCoreServices(createClient: (name: string) => FirebaseClient): CoreServices {
  const connectivity = createConnectivity();
  const getFirebaseClient = memoizeClients((name) => {
    const client = createClient(name);
    followConnectivity(client, connectivity);
    return client;
  });
  return { getFirebaseClient, connectivity, storage: AsyncStorage, createId: randomUUID };
}
