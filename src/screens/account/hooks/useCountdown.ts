import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `endTime` (epoch milliseconds), and renders each second. */
export function useCountdown(endTime: number): number {
  const [tickCount, setTickCount] = useState(0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((endTime - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setTimeout(() => setTickCount(tickCount + 1), 1000);
    return () => clearTimeout(timer);
  }, [isRunning, tickCount]);

  return remainingSeconds;
}
