import { useEffect, useState } from 'react';

interface Countdown {
  secondsLeft: number;
  restartCountdown: () => void;
}

export function useCountdown(durationSeconds: number): Countdown {
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);
  const [startCount, setStartCount] = useState(0);

  useEffect(() => {
    // Timers pause while the app is in the background, so each tick reads the clock.
    const deadline = Date.now() + durationSeconds * 1000;
    const timer = setInterval(() => {
      const remaining = Math.max(0, Math.round((deadline - Date.now()) / 1000));
      setSecondsLeft(remaining);
      if (remaining === 0) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, startCount]);

  return {
    secondsLeft,
    restartCountdown() {
      setSecondsLeft(durationSeconds);
      setStartCount((count) => count + 1);
    },
  };
}
