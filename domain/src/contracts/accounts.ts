import { z } from 'zod';

import { receiptSchema } from '../entitlement';
import { idSchema } from '../entity';
import type { Tier } from '../family';
import { defineCallable } from './callable';

export type AccountErrorCode =
  | 'invalid_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'account_mismatch'
  | 'platform_sign_in_failed'
  | 'recent_sign_in_required'
  | 'store_unavailable'
  | 'purchase_refused'
  | 'purchase_unconfirmed'
  | 'receipt_invalid'
  | 'receipt_in_use'
  | 'subscription_inactive'
  | 'export_limit_reached'
  | 'download_failed';

/** Export and deletion need a credential to have been entered within this time. */
export const RECENT_SIGN_IN_MS = 5 * 60 * 1000;

export const DELETION_CONFIRMATION = 'DELETE';

/** The output is the family's tier once the receipt has been applied. */
export const redeemReceiptContract = defineCallable<{ tier: Tier }>(
  'billing-redeemReceipt',
).withInput(receiptSchema);

export const registerInstallationContract = defineCallable(
  'notifications-registerInstallation',
).withInput(z.object({ installationId: idSchema }));

export const requestExportContract = defineCallable<{ exportJobId: string }>(
  'privacy-requestExport',
).withInput(z.object({}));

export const deleteChildContract = defineCallable('privacy-deleteChild').withInput(
  z.object({ childId: idSchema }),
);

export const deleteFamilyContract = defineCallable('privacy-deleteFamily').withInput(
  z.object({
    confirmation: z.literal(DELETION_CONFIRMATION),
    /** From a Sign in with Apple made for this request, so that its token can be revoked. */
    appleAuthorizationCode: z.string().min(1).max(1000).nullable(),
  }),
);
