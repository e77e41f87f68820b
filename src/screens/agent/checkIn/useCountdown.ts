import { useEffect, useState } from 'react';

import { SECOND_MS } from '@utils/time';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down to zero while isRunning, and resets when it stops running. */
export function useCountdown(totalSeconds: number, isRunning: boolean): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(totalSeconds);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(
      () => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)),
      SECOND_MS,
    );
    return () => {
      clearInterval(interval);
      setRemainingSeconds(totalSeconds);
    };
  }, [isRunning, totalSeconds]);
  return { remainingSeconds, restart: () => setRemainingSeconds(totalSeconds) };
}
