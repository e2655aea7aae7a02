import type { ChildKey, FamilyKey } from '@pagesprout/domain/paths';

import type { FirebaseClient } from '../lib/firebaseClient';

/** A signed-in client and the family whose documents it may use. */
export interface ParentScope extends FamilyKey {
  client: FirebaseClient;
}

/** A signed-in client, the parent's or a device's, and the child whose documents it may use. */
export interface ChildScope extends ChildKey {
  client: FirebaseClient;
}
