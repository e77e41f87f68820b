import { useEffect, useState } from 'react';

import { SECOND_MS } from '@utils/time';

/** Returns the current epoch milliseconds, refreshed every intervalMs. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
