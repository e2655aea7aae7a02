import type { ErrorCode } from '@pagesprout/domain/errors';
import { useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { getErrorCode } from '../lib/errors';
import { usePrepareRetry } from './usePrepareRetry';

export type ActionOutcome<Result> =
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'ignored' };

export interface Action<Arguments extends unknown[], Result = void> {
  /** Never rejects. A call made while another is running is ignored. */
  run: (...args: Arguments) => Promise<ActionOutcome<Result>>;
  isRunning: boolean;
  errorCode: ErrorCode | null;
  clearError: () => void;
}

/** Tracks an operation that needs a connection. Offline, it fails without being started. */
export function useAction<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
): Action<Arguments, Result> {
  const { connectivity } = useServices();
  const prepareRetry = usePrepareRetry();
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // State alone would miss a second tap in the same frame.
  const isRunningRef = useRef(false);

  function reportFailure(code: ErrorCode): ActionOutcome<Result> {
    setErrorCode(code);
    return { status: 'failed', errorCode: code };
  }

  async function run(...args: Arguments): Promise<ActionOutcome<Result>> {
    if (isRunningRef.current) return { status: 'ignored' };
    if (connectivity.getState().isOffline) return reportFailure('offline');

    prepareRetry(errorCode);
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorCode(null);
    try {
      return { status: 'succeeded', result: await operation(...args) };
    } catch (error) {
      return reportFailure(connectivity.getState().isOffline ? 'offline' : getErrorCode(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorCode, clearError: () => setErrorCode(null) };
}
