import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ReceiptVerifier } from './billing/receiptVerifier';
import type { MediaStore } from './media/mediaStore';
import type { Notifier } from './notifications/notifier';
import type { AppleTokenRevoker } from './privacy/appleTokenRevoker';

/** What an entry point hands to the functions. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  mediaStore: MediaStore;
  notifier: Notifier;
  receiptVerifier: ReceiptVerifier;
  appleTokenRevoker: AppleTokenRevoker;
}
