import type { defineSecret } from 'firebase-functions/params';

export const BUNDLE_ID = 'app.pagesprout';

/** The timeout of a request to Apple or Google. */
export const VENDOR_TIMEOUT_MS = 15_000;

export interface SecretConsumer {
  /** The secrets that a function must declare in order to use this dependency. */
  secrets: ReturnType<typeof defineSecret>[];
}

/** Returns the value of a deployment parameter or secret. Throws an error naming an empty one. */
export function requireSetting(parameter: { name: string; value: () => string }): string {
  const value = parameter.value().trim();
  if (value === '') throw new Error(`${parameter.name} is not set. See functions/.env.example.`);
  return value;
}
