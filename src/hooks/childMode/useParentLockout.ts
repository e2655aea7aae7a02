import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { ChildModeStore } from '../../stores/childMode/childModeStore';
import { getChildModeStatus } from '../../stores/childMode/state';
import { usePlatformSignInLock } from '../accounts/usePlatformSignInLock';

const MAX_BACKGROUND_DURATION_MS = 5 * 60 * 1000;

/** Signs the parent out whenever child mode starts, and ends a parent's visit to a child's device. */
export function useParentLockout({ store, actions }: ChildModeStore): void {
  const { crashReporter } = useServices();
  const isActive = useStore(store, getChildModeStatus) === 'active';
  const isParentVisiting = useStore(store, (state) => state.isParentVisiting);
  const isSignedOut = useSession(({ session }) => session.status === 'signedOut');
  const signOut = useSession((state) => state.signOut);
  const { lock } = usePlatformSignInLock();

  useEffect(() => {
    if (!isActive) return;
    Promise.all([lock(), signOut()]).catch((error) => crashReporter.reportError(error));
  }, [isActive, lock, signOut, crashReporter]);

  useEffect(() => {
    if (isSignedOut) actions.endParentVisit();
  }, [isSignedOut, actions]);

  useEffect(() => {
    if (!isParentVisiting) return;
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundedAt ??= Date.now();
      if (appState !== 'active' || backgroundedAt === null) return;
      // A negative duration means that the clock was set back.
      const durationMs = Date.now() - backgroundedAt;
      backgroundedAt = null;
      if (durationMs < 0 || durationMs >= MAX_BACKGROUND_DURATION_MS) actions.endParentVisit();
    });
    return () => subscription.remove();
  }, [isParentVisiting, actions]);
}
