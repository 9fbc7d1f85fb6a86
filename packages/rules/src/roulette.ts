import { pickWeighted, type Chance } from './chance';

/** The points of each segment, clockwise. A spin's `segment` is an index into this list. */
export const SEGMENT_POINTS: readonly number[] = [1, 1, 2, 2, 3, 5, 5, 10];

export interface SpinResult {
  segment: number;
  points: number;
}

const segments = SEGMENT_POINTS.map((points, segment): SpinResult => ({ segment, points }));

export const spinWheel = (chance: Chance): SpinResult => pickWeighted(segments, () => 1, chance);
