import type { ReceiptVerifier } from '@pagesprout/functions/billing/receiptVerifier';

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {};
}
