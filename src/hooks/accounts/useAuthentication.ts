import type { Credentials } from '@pagesprout/domain/credentials';

import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { signInWithPlatform } from '../../services/accounts/authService';
import type { PlatformProvider } from '../../services/accounts/platformSignIn';
import { type Action, useAction } from '../useAction';
import { usePlatformSignInLock } from './usePlatformSignInLock';

export type AuthMode = 'signUp' | 'signIn';

export type AuthRequest =
  { method: AuthMode; credentials: Credentials } | { method: PlatformProvider };

/** Signs the parent up or in. One request runs at a time, whichever its method. */
export function useAuthentication(): Action<[AuthRequest]> {
  const { getFirebaseClient, platformSignIn } = useServices();
  const signUp = useSession((state) => state.signUp);
  const signIn = useSession((state) => state.signIn);
  return useAction((request: AuthRequest) => {
    switch (request.method) {
      case 'signUp':
        return signUp(request.credentials);
      case 'signIn':
        return signIn(request.credentials, 'device');
      default:
        return signInWithPlatform(getFirebaseClient('parent'), platformSignIn, request.method);
    }
  });
}

/** Returns the providers that the sign-in screen may offer. */
export function usePlatformProviders(): readonly PlatformProvider[] {
  const { providers } = useServices().platformSignIn;
  return usePlatformSignInLock().isLocked ? [] : providers;
}
