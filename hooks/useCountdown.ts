import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 1000;

/** Calls `onFinish` at zero. Unmounting, or the app leaving the foreground, cancels it. */
export function useCountdown(onFinish: () => void) {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);

  const finishCountdown = useEffectEvent(() => {
    setRemainingSeconds(null);
    onFinish();
  });

  useEffect(() => {
    if (remainingSeconds === null) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => (remainingSeconds > 1 ? setRemainingSeconds(remainingSeconds - 1) : finishCountdown()),
      TICK_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', () => setRemainingSeconds(null));
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startCountdown: (seconds: number) => setRemainingSeconds(seconds),
    cancelCountdown: () => setRemainingSeconds(null),
  };
}
