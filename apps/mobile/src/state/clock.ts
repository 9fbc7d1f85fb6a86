import { toMs, type Instant } from '@loyalty/rules/jst';
import { createSavedState } from './savedState';

export const useClock = createSavedState('clock', { serverAheadMs: 0 });

/** The time by the server's clock, however the phone's is set. */
export const serverNow = (): number => Date.now() + useClock.getState().serverAheadMs;

export function correctClock(serverTime: Instant): void {
  void useClock.setState({ serverAheadMs: toMs(serverTime) - Date.now() });
}
