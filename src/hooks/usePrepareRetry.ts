import type { ErrorCode } from '@pagesprout/domain/errors';

import { useServices } from '../context/ServicesContext';
import { restartConnection } from '../services/connectivity';

/** Returns a function that reconnects the parent's Firestore if it caused `previousErrorCode`. */
export function usePrepareRetry(): (previousErrorCode: ErrorCode | null) => void {
  const { connectivity, getFirebaseClient } = useServices();
  return (previousErrorCode) => {
    if (previousErrorCode !== 'offline' || connectivity.getState().isOffline) return;
    restartConnection(getFirebaseClient('parent'));
  };
}
