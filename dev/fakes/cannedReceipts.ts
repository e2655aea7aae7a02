import type { Receipt } from '@pagesprout/domain/entitlement';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const TOKEN_PATTERN = /^canned:(?<productId>[\w.]+):(?<expiresAtMs>\d+):(?<nonce>[\w-]+)$/;

/** Returns a receipt that only the fake verifier accepts. `nonce` identifies the subscription. */
export function createCannedReceipt(
  productId: string,
  nonce: string,
  expiresAt: Date = new Date(Date.now() + MONTH_MS),
): Receipt {
  return { source: 'ios', token: `canned:${productId}:${expiresAt.getTime()}:${nonce}` };
}

export function parseCannedToken(token: string): { productId: string; expiresAt: Date } | null {
  const { productId, expiresAtMs } = TOKEN_PATTERN.exec(token)?.groups ?? {};
  return productId ? { productId, expiresAt: new Date(Number(expiresAtMs)) } : null;
}
