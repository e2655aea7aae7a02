import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the milliseconds until `endTime`, never below 0, and updates every second until then. */
export function useCountdown(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer = setTimeout(updateTime, 0);
    function updateTime(): void {
      setNow(Date.now());
      if (Date.now() < endTime) timer = setTimeout(updateTime, millisecondsInSecond);
    }
    return () => clearTimeout(timer);
  }, [endTime]);
  return Math.max(0, endTime - now);
}
