import { spinOutcome, spinRoulette, type SpinOutcome } from '@loyalty/contract/roulette';
import { jstDate, type JstDate } from '@loyalty/rules/jst';
import { spinWeekAt, type SpinWeek } from '@loyalty/rules/spinWeek';
import { t } from 'i18next';
import { sendSpin } from '@/src/services/roulette';
import { keysOf } from '@/src/state/actionKeys';
import { serverNow } from '@/src/state/clock';
import { currentOwner } from '@/src/state/session';
import { notify } from '@/src/state/toast';
import { settleAction, useKeyedAction } from './useKeyedAction';
import { updateMe, useMe } from './useMe';
import { useNow } from './useNow';

const NO_SPINS = { recentSpins: [], streak: 0 };

/** Worked out from the clock, so the spin comes back at 00:00 JST with no call to the server. */
export const useSpinWeek = (): SpinWeek => spinWeekAt(useMe().data ?? NO_SPINS, useNow());

const slotOf = (day: JstDate): string => `spin:${day}`;

function showSpin(day: JstDate, { segment, points, pointBalance }: SpinOutcome, mayBeReplay: boolean): void {
  updateMe((me) => {
    const known = spinWeekAt(me, day);
    if (known.todaysSpin) return {};
    return {
      pointBalance: mayBeReplay ? me.pointBalance + points : pointBalance,
      streak: known.streak + 1,
      recentSpins: [{ spunOn: day, segment, points }, ...me.recentSpins],
    };
  });
}

/** `spin` gives today's result, or null when there is none to show. */
export function useSpin(): { spin: () => Promise<SpinOutcome | null>; isPending: boolean } {
  const { run, isPending } = useKeyedAction({
    slot: slotOf,
    send: (_day, key) => sendSpin(key),
    refusals: spinRoulette.refusals,
  });

  async function spin(): Promise<SpinOutcome | null> {
    const day = jstDate(serverNow());
    for (const slot of Object.keys(keysOf(currentOwner()))) {
      if (slot.startsWith(slotOf('')) && slot !== slotOf(day)) void settleAction(slot);
    }
    const outcome = await run(day);
    if (outcome.status === 'done') {
      showSpin(day, outcome.result, outcome.isRetry);
      return outcome.result;
    }
    if (outcome.status !== 'refused') return null;
    const earlier = spinOutcome.parse(outcome.refusal.details);
    showSpin(day, earlier, false);
    notify(t('roulette.alreadySpun'), 'info');
    return earlier;
  }

  return { spin, isPending };
}
