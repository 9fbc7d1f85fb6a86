import { HOLD_MS } from './limits';

export interface Hold {
  startsAt: number;
  party: number;
}

/** The seats that stay free for the whole of a stay from `startsAt`. Negative once seats have been taken away. */
export function freeSeats(seats: number, holds: readonly Hold[], startsAt: number): number {
  const overlapping = holds.filter((hold) => Math.abs(hold.startsAt - startsAt) < HOLD_MS);
  const takenAt = (moment: number): number =>
    overlapping.reduce(
      (sum, hold) => (hold.startsAt <= moment && moment < hold.startsAt + HOLD_MS ? sum + hold.party : sum),
      0,
    );
  // The room is fullest as this party arrives or as a later one does.
  const laterArrivals = overlapping.map((hold) => hold.startsAt).filter((time) => time > startsAt);
  return seats - Math.max(takenAt(startsAt), ...[...new Set(laterArrivals)].map(takenAt));
}

/** Up to `count` of the free times nearest to a full one, earliest first. */
export function nearestTimes(free: readonly number[], wanted: number, count: number): number[] {
  return [...free]
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted))
    .slice(0, count)
    .sort((a, b) => a - b);
}
