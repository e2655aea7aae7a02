import { useSession } from '../../context/SessionContext';

interface PlatformSignInLock {
  isLocked: boolean;
  /** Hides Apple and Google sign-in, across restarts, until a password sign-in on this device. */
  lock: () => Promise<void>;
}

export function usePlatformSignInLock(): PlatformSignInLock {
  const isLocked = useSession((state) => state.isPlatformSignInLocked);
  const lock = useSession((state) => state.lockPlatformSignIn);
  return { isLocked, lock };
}
