import { useState } from 'react';

/**
 * An Idempotency-Key that lasts as long as a form does, so that sending again after a lost reply acts once.
 * `randomUUID` is missing from a page served over plain HTTP, as on an office network.
 */
export function useAttemptKey(): string {
  const [key] = useState(() => crypto.getRandomValues(new Uint32Array(4)).join('-'));
  return key;
}
