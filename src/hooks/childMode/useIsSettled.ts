import { useEffect, useState } from 'react';

const SETTLE_DURATION_MS = 350;

/**
 * Returns false for a moment after the component mounts. A control that appears under the finger
 * stays disabled until then, so that the second tap of a double tap does not press it.
 */
export function useIsSettled(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
