import type { RefusalCode } from '@loyalty/contract/refusals';
import { useRef, useState } from 'react';
import { isRefusal, type Refusal } from '@/api/Refusal';
import { dropKey, holdKey, useActionKeys } from '@/src/state/actionKeys';
import { currentOwner, useOwner } from '@/src/state/session';
import { notifyFailure } from '@/src/state/toast';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';

export type ActionOutcome<Result> =
  /** With `isRetry`, the result may be a replay, whose balance is that of the first time. */
  | { status: 'done'; result: Result; isRetry: boolean }
  | { status: 'refused'; refusal: Refusal }
  /** No answer: the server may or may not have acted. The toast has been shown. */
  | { status: 'unknown' }
  /** A second tap while the first was under way. Nothing was sent. */
  | { status: 'ignored' };

interface KeyedAction<Input, Result> {
  /** Names what the key is bound to, such as `claim:<quest id>`. It is saved, so it holds no PIN. */
  slot: (input: Input) => string;
  send: (input: Input, key: string) => Promise<Result>;
  /** The refusals that settle the action, which the screen explains itself. */
  refusals: readonly RefusalCode[];
}

/** Refetches what the current owner has on screen, and marks the rest of theirs stale. */
export async function refetchHoldings(): Promise<void> {
  const holdings = { queryKey: cacheKeys.owner(currentOwner()) };
  // A first load that is still under way would be kept, though it may have been answered before the change.
  await queryClient.cancelQueries(holdings);
  await queryClient.invalidateQueries(holdings);
}

async function attempt<Input, Result>(
  action: KeyedAction<Input, Result>,
  input: Input,
): Promise<ActionOutcome<Result>> {
  const owner = currentOwner();
  const slot = action.slot(input);
  try {
    const { key, isRetry } = await holdKey(owner, slot);
    const result = await action.send(input, key);
    await dropKey(owner, slot);
    return { status: 'done', result, isRetry };
  } catch (error) {
    // Other refusals, such as a rate limit, say nothing of an earlier try, so its key stays.
    if (isRefusal(error, 'KEY_REUSED', ...action.refusals)) {
      await dropKey(owner, slot);
      if (error.code !== 'KEY_REUSED') return { status: 'refused', refusal: error };
    }
    notifyFailure();
    return { status: 'unknown' };
  }
}

/**
 * An action that moves points or vouchers. Its key is saved before it is sent and reused until the
 * outcome is known, so trying again, even after a restart, never acts twice.
 */
export function useKeyedAction<Input, Result>(
  action: KeyedAction<Input, Result>,
): { run: (input: Input) => Promise<ActionOutcome<Result>>; isPending: boolean } {
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function run(input: Input): Promise<ActionOutcome<Result>> {
    if (isRunning.current) return { status: 'ignored' };
    isRunning.current = true;
    setIsPending(true);
    const outcome = await attempt(action, input).finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
    void refetchHoldings();
    return outcome;
  }

  return { run, isPending };
}

/** Whether the slot's last try is still without an answer. */
export function useIsUnanswered(slot: string): boolean {
  const owner = useOwner();
  return useActionKeys(({ byOwner }) => byOwner[owner]?.[slot] !== undefined);
}

/** Call it when a refetch has shown how an unanswered action ended. */
export const settleAction = (slot: string): Promise<void> => dropKey(currentOwner(), slot);
