import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, refreshed every `intervalMs` while the screen is focused. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock } = useServices().platform;
  const [nowMs, setNowMs] = useState(() => clock.now());
  useFocusEffect(
    useCallback(() => {
      setNowMs(clock.now());
      // eslint-disable-next-line no-restricted-globals -- This timer should pause in the background, and `clock`'s would not.
      const timerId = setInterval(() => setNowMs(clock.now()), intervalMs);
      return () => clearInterval(timerId);
    }, [clock, intervalMs]),
  );
  return nowMs;
}
