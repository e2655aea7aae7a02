import type { ErrorCode } from '@pagesprout/domain/errors';
import { createStore, type StoreApi } from 'zustand';

import { getErrorCode } from '../lib/errors';
import {
  type Account,
  type Credentials,
  ensureFamily,
  type SessionPersistence,
  signInWithPassword,
  signOutAccount,
  signUpWithPassword,
  watchAccount,
} from '../services/accounts/authService';
import type { AppServices } from '../services/appServices';
import type { ParentScope } from '../services/scopes';

export type Session =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  | { status: 'openingFamily' }
  | { status: 'familyUnavailable'; errorCode: ErrorCode }
  | { status: 'signedIn'; scope: ParentScope; email: string | null };

export interface SessionState {
  session: Session;
  /** Follows the parent's Firebase session until the returned function is called. */
  watchAccount: () => () => void;
  retryOpeningFamily: () => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials, persistence: SessionPersistence) => Promise<void>;
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({ getFirebaseClient }: AppServices): SessionStore {
  const client = getFirebaseClient('parent');

  async function openFamily(account: Account): Promise<Session> {
    try {
      const familyId = await ensureFamily(client, account);
      return { status: 'signedIn', scope: { client, familyId }, email: account.email };
    } catch (error) {
      return { status: 'familyUnavailable', errorCode: getErrorCode(error) };
    }
  }

  return createStore((set) => {
    async function applyAccount(account: Account | null): Promise<void> {
      set({ session: { status: account ? 'openingFamily' : 'signedOut' } });
      if (!account) return;
      const session = await openFamily(account);
      if (client.auth.currentUser === account) set({ session });
    }

    return {
      session: { status: 'restoring' },
      watchAccount: () => watchAccount(client, applyAccount),
      retryOpeningFamily: () => applyAccount(client.auth.currentUser),
      signUp: (credentials) => signUpWithPassword(client, credentials),
      signIn: (credentials, persistence) => signInWithPassword(client, credentials, persistence),
      signOut: () => signOutAccount(client),
    };
  });
}
