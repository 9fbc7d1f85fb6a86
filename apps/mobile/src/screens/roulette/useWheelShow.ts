import type { SpinResult } from '@loyalty/rules/roulette';
import type { SpinWeek } from '@loyalty/rules/spinWeek';
import { CRUISE_DEGREES_PER_MS, rotationFor, slowDown } from '@loyalty/rules/wheel';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { WheelMotion } from '@/components/organisms/Wheel/Wheel';
import { announce } from '@/lib/announce';
import { haptics } from '@/lib/haptics';
import { wantsShow } from '@/lib/motion';
import { wait } from '@/lib/wait';
import { useMe } from '@/src/hooks/useMe';
import { useSpin, useSpinWeek } from '@/src/hooks/useRoulette';

/** Longer than a call can take. */
const CRUISE_MS = 20_000;

interface Figures {
  week: SpinWeek;
  balance: number | undefined;
}

interface WheelShow extends Figures {
  motion: WheelMotion;
  isTurning: boolean;
  won: SpinResult | undefined;
  /** The wheel has just stopped on a win, with motion welcome. */
  celebrates: boolean;
  start: () => Promise<void>;
}

/** The cache takes the result as soon as it comes. The screen keeps the old figures until the wheel rests. */
export function useWheelShow(): WheelShow {
  const { spin } = useSpin();
  const live: Figures = { week: useSpinWeek(), balance: useMe().data?.pointBalance };
  const [turning, setTurning] = useState<{ held: Figures; motion: WheelMotion } | null>(null);
  // Kept apart from the week, so that a spin which ends just after midnight still shows what it won.
  const [landed, setLanded] = useState<{ result: SpinResult; spot: number; withShow: boolean } | null>(null);
  const isRunning = useRef(false);

  // A result can also come without a show: by a refetch after a lost reply, or from another device.
  const won = live.week.todaysSpin ?? landed?.result;
  const resting = won ? rotationFor(won.segment, landed?.spot) : 0;

  async function turnUntilResult(spot: number): Promise<SpinResult | null> {
    const move = (motion: WheelMotion): void => setTurning({ held: live, motion });
    const startedAt = performance.now();
    move({ to: resting + CRUISE_DEGREES_PER_MS * CRUISE_MS, durationMs: CRUISE_MS });
    const result = await spin();
    const from = resting + CRUISE_DEGREES_PER_MS * (performance.now() - startedAt);
    // With no result it stops on the line between two segments, so that it seems to award nothing.
    const slowing = result ? slowDown(from, rotationFor(result.segment, spot)) : slowDown(from, 0, 0);
    move({ ...slowing, isSlowing: true });
    await wait(slowing.durationMs);
    return result;
  }

  async function start(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    haptics.tap();
    const withShow = await wantsShow();
    const spot = Math.random();
    if (!withShow) setTurning({ held: live, motion: { to: resting, durationMs: 0 } });
    const result = await (withShow ? turnUntilResult(spot) : spin());
    isRunning.current = false;
    setTurning(null);
    setLanded(result && { result, spot, withShow });
    if (!result) return;
    haptics.success();
    announce(t('roulette.won', { count: result.points }));
  }

  if (turning) {
    return {
      ...turning.held,
      motion: turning.motion,
      isTurning: true,
      won: undefined,
      celebrates: false,
      start,
    };
  }
  const motion = { to: resting, durationMs: 0 };
  return { ...live, motion, isTurning: false, won, celebrates: landed?.withShow ?? false, start };
}
