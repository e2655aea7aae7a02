import { createPublicKey } from 'node:crypto';

import { AppError } from '@pagesprout/domain/errors';
import { X509Certificate } from '@peculiar/x509';
import { decodeJwt, decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod';

import { getSha256 } from '../lib/hash';

// Apple issues other certificates under the same root, so these extensions identify the App Store's.
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  signedDate: z.number(),
  expiresDate: z.number(),
});

const certificateSchema = z.base64().transform((text) => new X509Certificate(text));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

export type SignedTransaction = z.infer<typeof transactionSchema>;

/** Returns the payload of `token` without checking its signature. */
export function decodeTransaction(token: string): SignedTransaction {
  return transactionSchema.parse(decodeJwt(token));
}

async function assertSignature(token: string, rootFingerprint: string, date: Date): Promise<void> {
  const [leaf, intermediate, root] = chainSchema.parse(decodeProtectedHeader(token).x5c);
  const isTrusted =
    getSha256(Buffer.from(root.rawData)) === rootFingerprint &&
    intermediate.getExtension(INTERMEDIATE_AUTHORITY_OID) !== null &&
    leaf.getExtension(RECEIPT_SIGNING_OID) !== null &&
    (await intermediate.verify({ publicKey: root.publicKey, date })) &&
    (await leaf.verify({ publicKey: intermediate.publicKey, date }));
  if (!isTrusted) throw new Error('The x5c chain does not lead to the App Store root certificate');
  await jwtVerify(token, createPublicKey(leaf.publicKey.toString('pem')), {
    algorithms: ['ES256'],
  });
}

/** Returns the payload of a client's `token`, signed under the root whose SHA-256 is given. */
export async function verifyTransaction(
  token: string,
  rootFingerprint: string,
): Promise<SignedTransaction> {
  try {
    const transaction = decodeTransaction(token);
    await assertSignature(token, rootFingerprint, new Date(transaction.signedDate));
    return transaction;
  } catch (cause) {
    throw new AppError('receipt_invalid', 'The token is not an App Store transaction', { cause });
  }
}
