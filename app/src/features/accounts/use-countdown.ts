import { SECOND_MS } from '@quadlet/core/dates';
import { useEffect, useState } from 'react';

function getSecondsUntil(endTime: number): number {
  return Math.max(0, Math.ceil((endTime - Date.now()) / SECOND_MS));
}

/** Counts toward a fixed end time, so it stays right after the app was suspended. */
export function useCountdown(getInitialEndTime: () => number) {
  const [endTime, setEndTime] = useState(getInitialEndTime);
  const [remainingSeconds, setRemainingSeconds] = useState(() => getSecondsUntil(endTime));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setRemainingSeconds(getSecondsUntil(endTime)), SECOND_MS);
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  function restartCountdown(seconds: number) {
    setEndTime(Date.now() + seconds * SECOND_MS);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, restartCountdown };
}
