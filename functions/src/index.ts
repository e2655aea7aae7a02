import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createStoreReceiptVerifier } from './billing/storeReceiptVerifier';
import { createFunctions } from './createFunctions';
import { createDownloadFunction, getDownloadUrl } from './media/downloadFile';
import { createFirestoreMediaStore } from './media/firestoreMediaStore';
import { createNoDeliveryNotifier } from './notifications/noDeliveryNotifier';
import { createAppleTokenRevoker } from './privacy/appleTokenRevoker';

const app = initializeApp();
const firestore = getFirestore(app);
const mediaStore = createFirestoreMediaStore(firestore, getDownloadUrl);

export const { billing, families, materials, notifications, pairing, privacy, progress, review } =
  createFunctions({
    firestore,
    auth: getAuth(app),
    mediaStore,
    notifier: createNoDeliveryNotifier(),
    receiptVerifier: createStoreReceiptVerifier(),
    appleTokenRevoker: createAppleTokenRevoker(),
  });

// Defined after `createFunctions`, which sets the region.
export const media = { downloadFile: createDownloadFunction(mediaStore) };
