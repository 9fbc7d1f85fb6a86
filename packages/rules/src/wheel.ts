import { SEGMENT_POINTS } from './roulette';

// Angles are degrees clockwise. Unturned, the wheel has segment 0's leading edge under the pointer, at the top.

export const SEGMENT_DEGREES = 360 / SEGMENT_POINTS.length;
export const CRUISE_DEGREES_PER_MS = 0.9;

/** How much of a segment the pointer may stop in. The rest, by the edges, would look like a near miss. */
const LANDING_SHARE = 0.6;
const SLOWING_DEGREES = 720;

const withinTurn = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Where a segment's middle is drawn on the unturned wheel. */
export const segmentMiddle = (segment: number): number => (segment + 0.5) * SEGMENT_DEGREES;

/** The rotation that puts the segment under the pointer. `spot`, from 0 to 1, is where within it. */
export const rotationFor = (segment: number, spot = 0.5): number =>
  withinTurn(-segmentMiddle(segment) + (spot - 0.5) * LANDING_SHARE * SEGMENT_DEGREES);

/**
 * How a wheel cruising through `from` comes to rest at `rotation`, always forwards. A cubic ease-out
 * starts at three times its mean speed, so over this duration it takes over with no jolt.
 */
export function slowDown(
  from: number,
  rotation: number,
  leastDegrees: number = SLOWING_DEGREES,
): { to: number; durationMs: number } {
  const distance = leastDegrees + withinTurn(rotation - from - leastDegrees);
  return { to: from + distance, durationMs: (3 * distance) / CRUISE_DEGREES_PER_MS };
}
