import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAutomaticSync } from '../hooks/childMode/useAutomaticSync';
import { useParentLockout } from '../hooks/childMode/useParentLockout';
import { createDeviceGateway } from '../services/childMode/deviceGateway';
import {
  type ChildModeActions,
  type ChildModeStore,
  createChildModeStore,
} from '../stores/childMode/childModeStore';
import { type ChildModeState, getChildModeStatus, type Player } from '../stores/childMode/state';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const ChildModeContext = createContext<ChildModeStore | null>(null);

/** Provided around the screens of the child who is playing. */
export const PlayerContext = createContext<Player | null>(null);

export function ChildModeProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [childMode] = useState(() =>
    createChildModeStore({
      ...services,
      gateway: createDeviceGateway(services.getFirebaseClient),
      reportError: (error) => services.crashReporter.reportError(error),
    }),
  );
  // Unreadable storage goes to the crash screen, since it may hold a device's lock into child mode.
  const [loadError, setLoadError] = useState<unknown>(null);
  useEffect(() => void childMode.actions.loadState().catch(setLoadError), [childMode]);
  useAutomaticSync(childMode);
  useParentLockout(childMode);
  if (loadError) throw loadError;

  return <ChildModeContext value={childMode}>{children}</ChildModeContext>;
}

export function useChildMode<Selection>(selector: (state: ChildModeState) => Selection): Selection {
  return useStore(useRequiredContext(ChildModeContext, 'ChildModeProvider').store, selector);
}

export function useChildModeActions(): ChildModeActions {
  return useRequiredContext(ChildModeContext, 'ChildModeProvider').actions;
}

/** `active` shows the child navigator, whether or not a parent is signed in. */
export function useChildModeStatus(): ReturnType<typeof getChildModeStatus> {
  return useChildMode(getChildModeStatus);
}

export function usePlayer(): Player {
  return useRequiredContext(PlayerContext, 'PlayerContext');
}
