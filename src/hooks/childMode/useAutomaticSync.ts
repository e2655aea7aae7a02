import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { ChildModeStore } from '../../stores/childMode/childModeStore';
import { useIsOffline } from '../useIsOffline';

const RETRY_INTERVAL_MS = 60_000;

/**
 * Syncs at launch, on reconnecting, on entering or leaving the foreground, around a parent's visit,
 * and periodically after a failure.
 */
export function useAutomaticSync({ store, actions }: ChildModeStore): void {
  const isLoaded = useStore(store, (state) => state.isLoaded);
  const hasFailed = useStore(store, ({ players }) => players.some((item) => item.syncErrorCode));
  const isParentVisiting = useStore(store, (state) => state.isParentVisiting);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isLoaded) return;
    void actions.syncAllPlayers();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') void actions.syncAllPlayers();
    });
    return () => subscription.remove();
  }, [actions, isLoaded, isOffline, isParentVisiting]);

  useEffect(() => {
    if (!hasFailed || isOffline) return;
    const timer = setInterval(actions.syncAllPlayers, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [actions, hasFailed, isOffline]);
}
