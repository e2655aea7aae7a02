import type { ReactNode } from 'react';

export function ChildModeProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** `active` shows the child navigator, whether or not a parent is signed in. */
export function useChildModeStatus(): 'loading' | 'active' | 'inactive' {
  return 'inactive';
}
