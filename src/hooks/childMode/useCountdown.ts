import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Returns the milliseconds until `endTime`, never below 0, and updates every second until then. */
export function useCountdown(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer = setTimeout(updateTime, 0);
    function updateTime(): void {
      setNow(Date.now());
      if (Date.now() < endTime) timer = setTimeout(updateTime, SECOND_MS);
    }
    return () => clearTimeout(timer);
  }, [endTime]);
  return Math.max(0, endTime - now);
}

/** Returns `durationMs` as "8:36". */
export function formatCountdown(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
