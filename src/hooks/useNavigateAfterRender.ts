import { useEffect, useState } from 'react';

interface DeferredNavigation {
  /** True from the request on, so that a `DiscardGuard` allows the navigation. */
  isLeaving: boolean;
  navigateAfterRender: (navigate: () => void) => void;
}

/** Defers navigation by one render, so that a saved form is left without a discard prompt. */
export function useNavigateAfterRender(): DeferredNavigation {
  const [request, setRequest] = useState<{ navigate: () => void } | null>(null);
  useEffect(() => {
    request?.navigate();
  }, [request]);
  return {
    isLeaving: request !== null,
    navigateAfterRender: (navigate) => setRequest({ navigate }),
  };
}
