import type { Credentials } from '@pagesprout/domain/credentials';
import type { ErrorCode } from '@pagesprout/domain/errors';
import { createStore, type StoreApi } from 'zustand';

import { getErrorCode } from '../lib/errors';
import {
  type Account,
  getSignInMethods,
  requireAccount,
  type SessionPersistence,
  setAccountPassword,
  type SignInMethod,
  signInWithPassword,
  signOutAccount,
  signUpWithPassword,
  watchAccount,
} from '../services/accounts/authService';
import {
  ensureFamily,
  readStoredFamilyId,
  removeStoredFamilyIds,
  storeFamilyId,
} from '../services/accounts/familyLink';
import { registerInstallation } from '../services/accounts/notificationService';
import {
  readPlatformSignInLock,
  writePlatformSignInLock,
} from '../services/accounts/platformSignInLock';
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
  signInMethods: SignInMethod[];
  /** Apple and Google sign-in may need no secret, so child mode hides them. */
  isPlatformSignInLocked: boolean;
  /** True from the deletion of a family until the next sign-in. */
  wasFamilyDeleted: boolean;
  /** Follows the parent's Firebase session until the returned function is called. */
  watchAccount: () => () => void;
  retryOpeningFamily: () => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials, persistence: SessionPersistence) => Promise<void>;
  signOut: () => Promise<void>;
  signOutAfterDeletion: () => Promise<void>;
  setPassword: (password: string) => Promise<void>;
  lockPlatformSignIn: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: AppServices): SessionStore {
  const { storage, fileSharer } = services;
  const client = services.getFirebaseClient('parent');

  return createStore((set) => {
    /** Ignores a result that arrives after `account` has been replaced. */
    function setSession(account: Account | null, session: Session): void {
      if (client.auth.currentUser?.uid === account?.uid) set({ session });
    }

    async function setPlatformSignInLock(isLocked: boolean): Promise<void> {
      set({ isPlatformSignInLocked: isLocked });
      await writePlatformSignInLock(storage, isLocked);
    }

    async function resolveFamilyId(account: Account): Promise<string> {
      const storedFamilyId = await readStoredFamilyId(storage, account);
      if (storedFamilyId) return storedFamilyId;

      setSession(account, { status: 'openingFamily' });
      const familyId = await ensureFamily(client, account);
      await storeFamilyId(storage, account, familyId);
      return familyId;
    }

    async function openFamily(account: Account): Promise<void> {
      set({ signInMethods: getSignInMethods(account), wasFamilyDeleted: false });
      try {
        const scope = { client, familyId: await resolveFamilyId(account) };
        setSession(account, { status: 'signedIn', scope, email: account.email });
        // A failed registration is repeated at the next launch.
        registerInstallation(client, services).catch(() => undefined);
      } catch (error) {
        setSession(account, { status: 'familyUnavailable', errorCode: getErrorCode(error) });
      }
    }

    async function closeFamily(): Promise<void> {
      set({ session: { status: 'signedOut' }, signInMethods: [] });
      fileSharer.clearDownloads();
      await removeStoredFamilyIds(storage);
    }

    function applyAccount(account: Account | null): Promise<void> {
      return account ? openFamily(account) : closeFamily();
    }

    return {
      session: { status: 'restoring' },
      signInMethods: [],
      isPlatformSignInLocked: true,
      wasFamilyDeleted: false,
      watchAccount() {
        void readPlatformSignInLock(storage).then((isPlatformSignInLocked) =>
          set({ isPlatformSignInLocked }),
        );
        return watchAccount(client, applyAccount);
      },
      retryOpeningFamily: () => applyAccount(client.auth.currentUser),
      signUp: (credentials) => signUpWithPassword(client, credentials),
      async signIn(credentials, persistence) {
        await signInWithPassword(client, credentials, persistence);
        // A session in memory is on a device that returns to child mode.
        if (persistence === 'device') await setPlatformSignInLock(false);
      },
      signOut: () => signOutAccount(client),
      signOutAfterDeletion() {
        set({ wasFamilyDeleted: true });
        return signOutAccount(client);
      },
      async setPassword(password) {
        await setAccountPassword(client, password);
        set({ signInMethods: getSignInMethods(requireAccount(client)) });
      },
      lockPlatformSignIn: () => setPlatformSignInLock(true),
    };
  });
}
