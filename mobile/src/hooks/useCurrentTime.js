import { MINUTE_MS } from '@toran/domain/time';
import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, updated every `intervalMs`. */
export function useCurrentTime(intervalMs = MINUTE_MS) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return currentTime;
}
