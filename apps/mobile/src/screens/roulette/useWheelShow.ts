import type { SpinResult } from '@loyalty/rules/roulette';
import type { SpinWeek } from '@loyalty/rules/spinWeek';
import { CRUISE_DEGREES_PER_MS, rotationFor, slowDown } from '@loyalty/rules/wheel';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { announce } from '@/lib/announce';
import { haptics } from '@/lib/haptics';
import { wantsShow } from '@/lib/motion';
import { useMe } from '@/src/hooks/useMe';
import { useSpin, useSpinWeek } from '@/src/hooks/useRoulette';

/** Longer than a call can take. */
const CRUISE_MS = 20_000;

interface Shown {
  week: SpinWeek;
  balance: number | undefined;
}

interface WheelShow extends Shown {
  rotation: SharedValue<number>;
  isTurning: boolean;
  won: SpinResult | undefined;
  /** The wheel has just stopped on a win, with motion welcome. */
  celebrates: boolean;
  start: () => Promise<void>;
}

/** The cache takes the result as soon as it comes. The screen keeps the old figures until the wheel rests. */
export function useWheelShow(): WheelShow {
  const { spin } = useSpin();
  const live: Shown = { week: useSpinWeek(), balance: useMe().data?.pointBalance };
  const [held, setHeld] = useState<Shown | null>(null);
  const [celebrates, setCelebrates] = useState(false);
  // Kept apart from the week, so that a spin which ends just after midnight still shows what it won.
  const [justWon, setJustWon] = useState<SpinResult | null>(null);
  const won = held ? undefined : (live.week.todaysSpin ?? justWon ?? undefined);
  const segment = won?.segment;
  const rotation = useSharedValue(segment === undefined ? 0 : rotationFor(segment));
  const landedOn = useRef(segment);
  const isRunning = useRef(false);

  // A result can also come without a show: by a refetch after a lost reply, or from another device.
  useEffect(() => {
    if (held || landedOn.current === segment) return;
    landedOn.current = segment;
    rotation.set(segment === undefined ? 0 : rotationFor(segment));
  }, [held, segment, rotation]);

  async function start(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    haptics.tap();
    setHeld(live);
    setCelebrates(false);
    const withShow = await wantsShow();
    if (withShow) {
      const far = rotation.get() + CRUISE_DEGREES_PER_MS * CRUISE_MS;
      rotation.set(withTiming(far, { duration: CRUISE_MS, easing: Easing.linear }));
    }
    const result = await spin();
    if (withShow) {
      // With no result it stops on the line between two segments, so that it seems to award nothing.
      const { to, durationMs } = result
        ? slowDown(rotation.get(), rotationFor(result.segment, Math.random()))
        : slowDown(rotation.get(), 0, 0);
      rotation.set(withTiming(to, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      landedOn.current = result?.segment;
    }
    isRunning.current = false;
    setHeld(null);
    setJustWon(result);
    if (!result) return;
    setCelebrates(withShow);
    haptics.success();
    announce(t('roulette.won', { count: result.points }));
  }

  return { ...(held ?? live), won, rotation, isTurning: held !== null, celebrates, start };
}
