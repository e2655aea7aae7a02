import { importPKCS8, type JWTPayload, SignJWT } from 'jose';

export interface AppleKey {
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

/** Returns a short-lived token that authenticates this server to one of Apple's APIs. */
export async function signAppleJwt(key: AppleKey, claims: JWTPayload): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId, typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(key.privateKey, 'ES256'));
}
