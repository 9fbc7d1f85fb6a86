import { MINUTE_MS } from '@loyalty/rules/jst';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { serverNow, useClock } from '@/src/state/clock';

/** The server's time, renewed on each whole `stepMs`, on resume, and when the clock is corrected. */
export function useNow(stepMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function schedule(): void {
      timer = setTimeout(tick, stepMs - (serverNow() % stepMs));
    }
    function tick(): void {
      clearTimeout(timer);
      setNow(serverNow());
      schedule();
    }
    schedule();
    const subscriptions = [useClock.subscribe(tick), focusManager.subscribe(tick)];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [stepMs]);

  return now;
}
