import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current time, renewed twice a minute and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return now;
}
