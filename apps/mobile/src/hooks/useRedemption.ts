import { redeemVoucher, type Voucher } from '@loyalty/contract/vouchers';
import { PIN_DIGITS } from '@loyalty/rules/redemption';
import { useEffect, useEffectEvent, useState } from 'react';
import { isRefusal, type Refusal } from '@/api/Refusal';
import { fetchVoucher, sendRedemption } from '@/src/services/vouchers';
import { keysOf } from '@/src/state/actionKeys';
import { currentOwner } from '@/src/state/session';
import { useOwnStamp } from '@/src/state/stamp';
import { dismissToast, notifyFailure } from '@/src/state/toast';
import { refetchHoldings, settleAction, useKeyedAction } from './useKeyedAction';
import { updateMe } from './useMe';
import { cacheVoucher } from './useVouchers';

/** What the last try came to. */
export type Verdict =
  | { kind: 'used' | 'usedAfterAll' | 'usedElsewhere' | 'stillUsable' | 'notReady' }
  | { kind: 'wrongPin'; attemptsLeft: number }
  /** No reply came, and the server has not yet said what it did. */
  | { kind: 'unsure'; isFromEarlierVisit: boolean };

export interface Redemption {
  verdict: Verdict | null;
  isPending: boolean;
  redeem: (storeId: string, pin: string) => Promise<void>;
  /** Forgets a verdict that has been read. An open question stays. */
  dismiss: () => void;
}

const ASK_AGAIN_MS = 3000;
// The server judges no PIN for a voucher that is already used, so the real one need not be kept.
const NO_PIN = '0'.repeat(PIN_DIGITS);

const slotOf = (voucherId: string, storeId = ''): string => `redeem:${voucherId}:${storeId}`;

const unansweredSlots = (voucherId: string): string[] =>
  Object.keys(keysOf(currentOwner())).filter((slot) => slot.startsWith(slotOf(voucherId)));

/** Only the key that used a voucher gets its reply again. */
async function wasUsedHere({ id, usedStoreId }: Voucher): Promise<boolean> {
  const key = usedStoreId && keysOf(currentOwner())[slotOf(id, usedStoreId)];
  if (!key) return false;
  try {
    await sendRedemption(id, usedStoreId, NO_PIN, key);
    return true;
  } catch (error) {
    if (isRefusal(error, 'ALREADY_USED')) return false;
    throw error;
  }
}

/** Asks what became of a try that got no reply. It can spend nothing, and throws while there is no answer. */
async function findOut(voucherId: string, isFromEarlierVisit: boolean): Promise<Verdict> {
  const voucher = await fetchVoucher(voucherId);
  const isUsed = voucher.state === 'used';
  const isOurs = isUsed && (await wasUsedHere(voucher));
  if (isOurs) await useOwnStamp.setState({ voucherId });
  // A try that has only just timed out may still arrive, so its key is kept for the next one.
  if (isUsed || isFromEarlierVisit) for (const slot of unansweredSlots(voucherId)) await settleAction(slot);
  cacheVoucher(voucher);
  void refetchHoldings();
  if (!isUsed) return { kind: 'stillUsable' };
  dismissToast();
  return { kind: isOurs ? 'usedAfterAll' : 'usedElsewhere' };
}

function verdictOn({ code, details }: Refusal): Verdict | null {
  const { lockedUntil, attemptsLeft } = details;
  if (typeof lockedUntil === 'string') updateMe(() => ({ pinLockedUntil: lockedUntil }));
  if (code === 'PIN_INCORRECT') return { kind: 'wrongPin', attemptsLeft: Number(attemptsLeft) };
  if (code === 'STORE_NOT_READY') return { kind: 'notReady' };
  if (code === 'ALREADY_USED') {
    cacheVoucher(details.voucher as Voucher);
    return { kind: 'usedElsewhere' };
  }
  // The lock and the expiry show on screen by themselves.
  if (code !== 'PIN_LOCKED' && code !== 'EXPIRED') notifyFailure();
  return null;
}

export function useRedemption(voucherId: string): Redemption {
  const [verdict, setVerdict] = useState<Verdict | null>(() =>
    unansweredSlots(voucherId).length > 0 ? { kind: 'unsure', isFromEarlierVisit: true } : null,
  );
  const { run, isPending } = useKeyedAction({
    slot: ({ storeId }: { storeId: string; pin: string }) => slotOf(voucherId, storeId),
    async send({ storeId, pin }, key) {
      const voucher = await sendRedemption(voucherId, storeId, pin, key);
      await useOwnStamp.setState({ voucherId });
      return voucher;
    },
    refusals: redeemVoucher.refusals,
  });

  const isUnsure = verdict?.kind === 'unsure';
  const ask = useEffectEvent(() => findOut(voucherId, isUnsure && verdict.isFromEarlierVisit));
  useEffect(() => {
    if (!isUnsure) return;
    let isWatching = true;
    function keepAsking(): void {
      if (isWatching) ask().then(setVerdict, () => setTimeout(keepAsking, ASK_AGAIN_MS));
    }
    keepAsking();
    return () => void (isWatching = false);
  }, [isUnsure]);

  async function redeem(storeId: string, pin: string): Promise<void> {
    setVerdict(null);
    const outcome = await run({ storeId, pin });
    if (outcome.status === 'refused') setVerdict(verdictOn(outcome.refusal));
    if (outcome.status === 'unknown') setVerdict({ kind: 'unsure', isFromEarlierVisit: false });
    if (outcome.status !== 'done') return;
    cacheVoucher(outcome.result);
    dismissToast();
    setVerdict({ kind: outcome.isRetry ? 'usedAfterAll' : 'used' });
  }

  return { verdict, isPending, redeem, dismiss: () => setVerdict(isUnsure ? verdict : null) };
}
