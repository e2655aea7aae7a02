import { useMemo, useRef } from 'react';

const DOUBLE_TAP_WINDOW_MS = 500;

interface DoubleTapGuard {
  /** Starts the window, when a tap has moved another control under the finger. */
  recordTap: () => void;
  isSecondTap: () => boolean;
}

export function useDoubleTapGuard(): DoubleTapGuard {
  const lastTapTimeRef = useRef(Number.NEGATIVE_INFINITY);
  return useMemo(
    () => ({
      recordTap: () => {
        lastTapTimeRef.current = performance.now();
      },
      isSecondTap: () => performance.now() - lastTapTimeRef.current < DOUBLE_TAP_WINDOW_MS,
    }),
    [],
  );
}
