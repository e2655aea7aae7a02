import type { Auth } from 'firebase-admin/auth';

export function isUserNotFound(error: unknown): boolean {
  return (error as { code?: string }).code === 'auth/user-not-found';
}

/** Deletes the account `uid`, if it exists. `deleteUsers` allows a project one request a second. */
export async function deleteAuthAccount(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!isUserNotFound(error)) throw error;
  }
}
