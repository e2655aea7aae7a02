import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createSessionStore, type SessionState, type SessionStore } from '../stores/sessionStore';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  useEffect(() => store.getState().watchAccount(), [store]);
  return <SessionContext value={store}>{children}</SessionContext>;
}

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useRequiredContext(SessionContext, 'SessionProvider'), selector);
}
