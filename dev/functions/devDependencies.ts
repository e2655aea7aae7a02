import type { Dependencies } from '@pagesprout/functions/dependencies';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getFakesUrl, PROJECT_ID } from '../environment';
import { createFakeAppleTokenRevoker } from '../fakes/fakeAppleTokenRevoker';
import { createFakeMediaStore, type FakeMediaStore } from '../fakes/fakeMediaStore';
import { createFakeNotifier, type FakeNotifier } from '../fakes/fakeNotifier';
import { createFakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';

export interface DevDependencies extends Dependencies {
  mediaStore: FakeMediaStore;
  notifier: FakeNotifier;
}

/** Returns the Admin SDK, which the environment points at the emulators, and the fakes. */
export function createDevDependencies(): DevDependencies {
  const app = initializeApp({ projectId: PROJECT_ID });
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mediaStore: createFakeMediaStore(getFakesUrl()),
    notifier: createFakeNotifier(getFakesUrl()),
    appleTokenRevoker: createFakeAppleTokenRevoker(),
    receiptVerifier: createFakeReceiptVerifier(),
  };
}
