import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Starts on mount. It reads the clock, because timers pause while another app is open. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.floor((nowMs - startedAtMs) / MS_PER_SECOND);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    const restartedAtMs = Date.now();
    setStartedAtMs(restartedAtMs);
    setNowMs(restartedAtMs);
  }

  return { remainingSeconds, restartCountdown };
}
