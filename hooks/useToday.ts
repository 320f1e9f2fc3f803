import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getToday } from '@/lib/dates/berlin';

const CHECK_INTERVAL_MS = 60_000;

/** Today's ISO date in Berlin. It changes at midnight, and when the app returns to the foreground. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const interval = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateToday);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, []);

  return today;
}
