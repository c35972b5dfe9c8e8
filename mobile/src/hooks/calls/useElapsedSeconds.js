import { SECOND_MS } from '@toran/domain/time';
import { useEffect, useState } from 'react';

/** Returns the whole seconds since `startTime`, and re-renders every second. */
export function useElapsedSeconds(startTime) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.floor((currentTime - startTime) / SECOND_MS));
}
