import { createHash } from 'node:crypto';

import { Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

import { INTERMEDIATE_AUTHORITY_OID, RECEIPT_SIGNING_OID } from '../signedTransaction';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate(name, issuer, oid) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: oid ? [new Extension(oid, false, ASN1_NULL)] : [],
  });
  return { keys, certificate };
}

/** Returns a signer with a certificate chain of its own, shaped like the App Store's. */
export async function createTransactionSigner({ leafOid = RECEIPT_SIGNING_OID } = {}) {
  const root = await issueCertificate('Root');
  const intermediate = await issueCertificate('Intermediate', root, INTERMEDIATE_AUTHORITY_OID);
  const leaf = await issueCertificate('Leaf', intermediate, leafOid);
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    chain,
    rootFingerprint: createHash('sha256').update(chain[2], 'base64').digest('hex'),
    sign: (payload, x5c = chain) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
