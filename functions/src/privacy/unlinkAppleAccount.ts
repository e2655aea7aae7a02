import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { readOptionalEntity } from '../lib/documents';
import type { AppleIdClient } from './appleIdClient';

/** What a deletion job has left to do at Apple. Each field is null once its step has succeeded. */
export interface AppleCredentials {
  /** Works once, within 5 minutes of the sign-in. */
  appleAuthorizationCode: string | null;
  appleRefreshToken: string | null;
}

async function exchangeCode(
  client: AppleIdClient,
  jobReference: DocumentReference,
  authorizationCode: string,
): Promise<string | null> {
  const appleRefreshToken = await client.exchangeCode(authorizationCode);
  if (appleRefreshToken === null) {
    logger.error(`Apple refused the appleAuthorizationCode of ${jobReference.path}`);
    // A duplicate event may have used the code, so `appleRefreshToken` is not overwritten.
    await jobReference.update({ appleAuthorizationCode: null });
    return null;
  }
  await jobReference.update({ appleAuthorizationCode: null, appleRefreshToken });
  return appleRefreshToken;
}

/** Revokes the job's Sign in with Apple token, if it has one. A repeat resumes after a failure. */
export async function unlinkAppleAccount(
  client: AppleIdClient,
  jobReference: DocumentReference,
): Promise<void> {
  const credentials = readOptionalEntity<AppleCredentials>(await jobReference.get());
  const refreshToken = credentials?.appleAuthorizationCode
    ? await exchangeCode(client, jobReference, credentials.appleAuthorizationCode)
    : credentials?.appleRefreshToken;
  if (!refreshToken) return;
  await client.revoke(refreshToken);
  await jobReference.update({ appleRefreshToken: null });
}
