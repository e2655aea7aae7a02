import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { FirebaseClient } from '../lib/firebaseClient';
import type { AccountServices } from './accounts/accountServices';
import type { ChildModeServices } from './childMode/childModeServices';
import type { Connectivity } from './connectivity';
import type { MaterialServices } from './materials/materialServices';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export interface CoreServices {
  /** Returns the client called `name`: `parent`, or one for each pairing. */
  getFirebaseClient: (name: string) => FirebaseClient;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  /** Returns a random UUID from a secure source. */
  createId: () => string;
}

/** Everything outside JavaScript that the app uses. An entry point hands it to `App`. */
export type AppServices = CoreServices & AccountServices & ChildModeServices & MaterialServices;
