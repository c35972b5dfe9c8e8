import { SECOND_MS } from '@toran/domain/time';
import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `endTime`. Mount it anew for a new `endTime`. */
export function useCountdown(endTime) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const secondCount = Math.max(0, Math.ceil((endTime - currentTime) / SECOND_MS));
  const isRunning = secondCount > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondCount;
}
